import { pickByHash } from '@/lib/hash';

import { canDrawOnArc } from './arcLayout';

const STRAIGHT_SHAPES = ['arch', 'rectangle', 'oval'] as const;
const GLYPHS = [
  'coffee',
  'kettle-pour-over',
  'coffee-maker',
  'leaf',
  'food-croissant',
  'seed',
] as const;
const ROTATIONS_IN_DEGREES = [-8, -6, -4, -2, 3, 5, 7] as const;

export type StampShape = 'circle' | (typeof STRAIGHT_SHAPES)[number];
export type StampGlyph = (typeof GLYPHS)[number];

export interface StampCafe {
  id: string;
  name: string;
  /** Null until a café that was added offline has synced. */
  city: string | null;
}

/** Half of the names that fit on an arc take the circle, since many names do not fit. */
export function pickStampShape(cafe: Pick<StampCafe, 'id' | 'name'>): StampShape {
  const isCircle = canDrawOnArc(cafe.name) && pickByHash(`circle:${cafe.id}`, [true, false]);
  return isCircle ? 'circle' : pickByHash(`shape:${cafe.id}`, STRAIGHT_SHAPES);
}

export function pickStampGlyph(cafeId: string): StampGlyph {
  return pickByHash(`glyph:${cafeId}`, GLYPHS);
}

export function pickStampColor(cafeId: string, colors: readonly [string, ...string[]]): string {
  return pickByHash(`color:${cafeId}`, colors);
}

export function pickStampRotation(visitId: string): number {
  return pickByHash(`rotation:${visitId}`, ROTATIONS_IN_DEGREES);
}
