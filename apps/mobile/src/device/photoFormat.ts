import type { ImageSize } from './types';

const MAX_PHOTO_EDGE = 1600;

export const PHOTO_JPEG_QUALITY = 0.8;
export const PHOTO_MIME_TYPE = 'image/jpeg';

/** Scales a size down, never up, until its long edge is at most 1600 px. */
export function fitPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
