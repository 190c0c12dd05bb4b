import { pickByHash } from '@/lib/hash';
import { getInitials } from '@/lib/text';

import { canDrawOnArc } from './arcLayout';

const STRAIGHT_SHAPES = ['arch', 'rectangle', 'oval'] as const;
/** The circle is listed twice, to make up for the names that cannot take it. */
const ALL_SHAPES = ['circle', 'circle', ...STRAIGHT_SHAPES] as const;
const GLYPHS = [
  'coffee',
  'kettle-pour-over',
  'coffee-maker',
  'leaf',
  'food-croissant',
  'seed',
] as const;
const ROTATIONS_IN_DEGREES = [-8, -6, -4, -2, 3, 5, 7] as const;
const GENERIC_PREFIX = /^(?:(?:the|caff?[eéè]|kaffee|coffee)\s+)+(?=\S)/i;

export type StampShape = (typeof ALL_SHAPES)[number];
export type StampGlyph = (typeof GLYPHS)[number];

export interface StampCafe {
  id: string;
  name: string;
  /** Null until a café that was added offline has synced. */
  city: string | null;
}

export function pickStampShape(cafe: Pick<StampCafe, 'id' | 'name'>): StampShape {
  return pickByHash(`shape:${cafe.id}`, canDrawOnArc(cafe.name) ? ALL_SHAPES : STRAIGHT_SHAPES);
}

export function pickStampGlyph(cafeId: string): StampGlyph {
  return pickByHash(`glyph:${cafeId}`, GLYPHS);
}

export function pickStampColor(cafeId: string, colors: readonly [string, ...string[]]): string {
  return pickByHash(`color:${cafeId}`, colors);
}

/** Skips a leading "Café", which would give most cafés in a list the same letter. */
export function getMonogram(cafeName: string): string {
  return getInitials(cafeName.replace(GENERIC_PREFIX, ''), 1);
}

export function pickStampRotation(visitId: string): number {
  return pickByHash(`rotation:${visitId}`, ROTATIONS_IN_DEGREES);
}
