import type { ImageSize } from '@/device';

const MAX_SCALE = 4;
/** A swipe is judged by where its velocity would carry it in this time. */
const SWIPE_PROJECTION_SECONDS = 0.3;

/** A scale around the photo's centre, then a translation. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export interface ViewerLayout {
  viewport: ImageSize;
  photo: ImageSize;
}

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the translation, so that no edge of the photo is pulled inside the viewport. */
export function clampZoom({ scale, x, y }: Zoom, { viewport, photo }: ViewerLayout): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, photo.width * fitScale * scale - viewport.width) / 2;
  const maxY = Math.max(0, photo.height * fitScale * scale - viewport.height) / 2;
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping what is under the viewport's point `focus` there. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  layout: ViewerLayout,
): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const focusX = focus.x - layout.viewport.width / 2;
  const focusY = focus.y - layout.viewport.height / 2;
  const x = focusX - ((focusX - zoom.x) * scale) / zoom.scale;
  const y = focusY - ((focusY - zoom.y) * scale) / zoom.scale;
  return clampZoom({ scale, x, y }, layout);
}

interface Swipe {
  /** The fractional page index at which the finger lifted. */
  position: number;
  pagesPerSecond: number;
}

/** Returns the page on which a swipe that started on `index` settles. */
export function getSwipeTarget(swipe: Swipe, index: number, pageCount: number): number {
  'worklet';
  const target = Math.round(swipe.position + swipe.pagesPerSecond * SWIPE_PROJECTION_SECONDS);
  return clampNumber(target, Math.max(index - 1, 0), Math.min(index + 1, pageCount - 1));
}
