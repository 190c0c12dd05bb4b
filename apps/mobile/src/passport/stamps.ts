import { compareKeys } from '@/lib/sortBy';
import type { LocalCafe, LocalVisit } from '@/offline/types';

/** Every visit is one stamp. */
export interface StampedVisit {
  visit: LocalVisit;
  cafe: LocalCafe;
}

export interface PassportTotals {
  stampCount: number;
  cafeCount: number;
  cityCount: number;
  countryCount: number;
}

/** The café fields whose distinct values are the passport's cafés, cities and countries. */
export type CountedField = 'id' | 'cityId' | 'countryCode';

function compareOldestFirst(
  { visit: first }: StampedVisit,
  { visit: second }: StampedVisit,
): number {
  return (
    compareKeys(first.visitedOn, second.visitedOn) || compareKeys(first.createdAt, second.createdAt)
  );
}

/** Returns the member's stamps, newest first. */
export function listStamps(
  visits: ReadonlyMap<string, LocalVisit>,
  cafes: ReadonlyMap<string, LocalCafe>,
): StampedVisit[] {
  const stamps: StampedVisit[] = [];
  for (const visit of visits.values()) {
    const cafe = cafes.get(visit.cafeId);
    if (cafe) stamps.push({ visit, cafe });
  }
  return stamps.sort(compareOldestFirst).reverse();
}

/** A café that was added offline has no city or country until it has synced. */
export function countPassport(stamps: readonly StampedVisit[]): PassportTotals {
  const countDistinct = (field: CountedField) =>
    new Set(stamps.map(({ cafe }) => cafe[field]).filter((value) => value !== null)).size;
  return {
    stampCount: stamps.length,
    cafeCount: countDistinct('id'),
    cityCount: countDistinct('cityId'),
    countryCount: countDistinct('countryCode'),
  };
}
