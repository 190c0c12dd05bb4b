import * as ImagePicker from 'expo-image-picker';

import type { CameraService } from '../types';
import { toPermissionState } from './permissions';

function getImageUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const camera: CameraService = {
  getPermission: () => ImagePicker.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => ImagePicker.requestCameraPermissionsAsync().then(toPermissionState),
  takePhoto: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).then(getImageUris),
  pickPhotos: (maxCount) =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    }).then(getImageUris),
  getPendingPhotos: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getImageUris(result) : [];
  },
};
