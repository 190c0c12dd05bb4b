import { del, entries, set } from 'idb-keyval';

import type { ImageSize, PhotoFileStore } from '@/device';
import { fitPhotoSize, PHOTO_JPEG_QUALITY, PHOTO_MIME_TYPE } from '@/device/photoFormat';

async function resizePhoto(sourceUri: string): Promise<{ blob: Blob; size: ImageSize }> {
  const image = Object.assign(new Image(), { src: sourceUri });
  await image.decode();
  const size = fitPhotoSize(image);
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: PHOTO_MIME_TYPE, quality: PHOTO_JPEG_QUALITY });
  return { blob, size };
}

/** Photos persist in IndexedDB, and are loaded up front because the store's reads are synchronous. */
export async function loadPhotoFiles(): Promise<PhotoFileStore> {
  const photos = new Map<string, { file: File; uri: string }>();
  const addPhoto = (file: File) => photos.set(file.name, { file, uri: URL.createObjectURL(file) });
  for (const [, file] of await entries<string, File>()) addPhoto(file);

  return {
    save: async (sourceUri, fileName) => {
      const { blob, size } = await resizePhoto(sourceUri);
      const file = new File([blob], fileName, { type: PHOTO_MIME_TYPE });
      await set(fileName, file);
      addPhoto(file);
      return size;
    },
    getUri: (fileName) => photos.get(fileName)?.uri ?? '',
    getFormFile: (fileName) => photos.get(fileName)?.file ?? null,
    listFileNames: () => [...photos.keys()],
    delete: (fileName) => {
      photos.delete(fileName);
      void del(fileName);
    },
  };
}
