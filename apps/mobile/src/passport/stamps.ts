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

function compareNewestFirst({ visit: first }: StampedVisit, { visit: second }: StampedVisit) {
  if (first.visitedOn !== second.visitedOn) return first.visitedOn < second.visitedOn ? 1 : -1;
  return first.createdAt < second.createdAt ? 1 : -1;
}

/** Returns the member's stamps, newest first. */
export function listStamps(
  visits: ReadonlyMap<string, LocalVisit>,
  cafes: ReadonlyMap<string, LocalCafe>,
): StampedVisit[] {
  return Array.from(visits.values())
    .flatMap((visit) => {
      const cafe = cafes.get(visit.cafeId);
      return cafe ? [{ visit, cafe }] : [];
    })
    .sort(compareNewestFirst);
}

/** A café that was added offline has no city or country until it has synced. */
export function countPassport(stamps: readonly StampedVisit[]): PassportTotals {
  const countDistinct = (field: 'id' | 'cityId' | 'countryCode') =>
    new Set(stamps.map(({ cafe }) => cafe[field]).filter((value) => value !== null)).size;
  return {
    stampCount: stamps.length,
    cafeCount: countDistinct('id'),
    cityCount: countDistinct('cityId'),
    countryCount: countDistinct('countryCode'),
  };
}
