import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { deleteCachedFiles } from '../cachedFiles';
import { camera } from '../camera';
import { pickDocument } from '../documents';
import { photoFiles } from '../photoFiles';
import { shareRemoteFile, shareView } from '../sharing';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** A manipulator whose output file contains the options that it was saved with. */
function createFakeManipulator(size) {
  const saveAsync = async (options) => {
    const file = new File(Paths.cache, 'resized.jpg');
    file.write(JSON.stringify(options));
    return { uri: file.uri, ...size };
  };
  return {
    resize: createFakeManipulator,
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

describe('photo files', () => {
  beforeEach(() => {
    photoFiles.delete('photo-1.jpg');
    ImageManipulator.manipulate.mockReturnValue(
      createFakeManipulator({ width: 3024, height: 4032 }),
    );
  });

  it('resizes a photo to 1600 px on its long edge', async () => {
    const size = await photoFiles.save('file:///camera.heic', 'photo-1.jpg');

    expect(size).toEqual({ width: 1200, height: 1600 });
  });

  it('stores a JPEG at 80% in the document directory', async () => {
    await photoFiles.save('file:///camera.heic', 'photo-1.jpg');

    const file = new File(Paths.document, 'photos', 'photo-1.jpg');
    expect(JSON.parse(file.textSync())).toEqual({ format: 'jpeg', compress: 0.8 });
  });

  it('describes a stored photo as a form part', async () => {
    await photoFiles.save('file:///camera.heic', 'photo-1.jpg');

    expect(photoFiles.getFormFile('photo-1.jpg')).toEqual({
      uri: expect.stringMatching(/^file:.*\/photos\/photo-1\.jpg$/),
      name: 'photo-1.jpg',
      type: 'image/jpeg',
    });
  });

  it('has no form part for a deleted photo', async () => {
    await photoFiles.save('file:///camera.heic', 'photo-1.jpg');

    photoFiles.delete('photo-1.jpg');

    expect(photoFiles.getFormFile('photo-1.jpg')).toBeNull();
  });
});

describe('camera', () => {
  it.each([
    [{ canceled: false, assets: [{ uri: 'file:///camera.jpg' }] }, ['file:///camera.jpg']],
    [{ canceled: true, assets: null }, []],
    [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file.' }, []],
    [null, []],
  ])('reads the pending result %j', async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingPhotos()).toEqual(expectedUris);
  });
});

describe('documents', () => {
  it('gives a file of unknown type a generic one', async () => {
    const asset = { uri: 'file:///saved.geojson', name: 'saved.geojson' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect((await pickDocument()).file).toEqual({ ...asset, type: 'application/octet-stream' });
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDocument()).toBeNull();
  });
});

describe('sharing', () => {
  it('shares a captured view under the given name', async () => {
    captureRef.mockResolvedValue(btoa('image bytes'));

    await shareView({}, 'passport');

    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect([sharedFile.name, sharedFile.textSync()]).toEqual(['passport.png', 'image bytes']);
  });

  it('downloads a remote file with its headers, over an earlier copy', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue({ uri: 'file:///a' });
    const url = 'https://api.example.com/archive';
    const headers = { Authorization: 'Bearer token' };

    await shareRemoteFile({ url, headers, fileName: 'cupstamp.zip', mimeType: 'application/zip' });

    expect(download).toHaveBeenCalledWith(url, expect.any(File), { headers, idempotent: true });
  });
});

describe('cached files', () => {
  it('deletes a file that was shared', async () => {
    captureRef.mockResolvedValue(btoa('image bytes'));
    await shareView({}, 'passport');

    deleteCachedFiles();

    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  it.each(['DocumentPicker', 'ImagePicker'])('deletes the %s directory', (name) => {
    const directory = new Directory(Paths.cache, name);
    directory.create();

    deleteCachedFiles();

    expect(directory.exists).toBe(false);
  });
});
