import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import { fitPhotoSize, PHOTO_JPEG_QUALITY, PHOTO_MIME_TYPE } from '../photoFormat';
import type { PhotoFileStore } from '../types';

/** In the document directory, because the system may clear the cache before an upload. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

async function resizePhoto(sourceUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image is upright, so its size accounts for the EXIF orientation.
  const original = await context.renderAsync();
  const resized = await context.resize(fitPhotoSize(original)).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  // A decoded camera photo holds tens of megabytes of native memory until it is released.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return result;
}

export const photoFiles: PhotoFileStore = {
  save: async (sourceUri, fileName) => {
    const { uri, width, height } = await resizePhoto(sourceUri);
    getPhotoDirectory().create({ idempotent: true });
    await new File(uri).move(getPhotoFile(fileName));
    return { width, height };
  },
  getUri: (fileName) => getPhotoFile(fileName).uri,
  getFormFile: (fileName) => {
    const file = getPhotoFile(fileName);
    return file.exists ? { uri: file.uri, name: fileName, type: PHOTO_MIME_TYPE } : null;
  },
  listFileNames: () => {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  delete: (fileName) => {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};
