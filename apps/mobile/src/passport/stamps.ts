import type { LocalCafe, LocalVisit, OwnData } from '@/offline/types';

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

/** Returns the member's stamps, newest first. `visits` must be oldest first. */
export function listStamps(visits: OwnData['visits'], cafes: OwnData['cafes']): StampedVisit[] {
  const stamps: StampedVisit[] = [];
  for (const visit of visits.values()) {
    const cafe = cafes.get(visit.cafeId);
    if (cafe) stamps.push({ visit, cafe });
  }
  return stamps.reverse();
}

/** A café that was added offline has no city or country until it has synced. */
export function countPassport(stamps: readonly StampedVisit[]): PassportTotals {
  const cafeIds = new Set<string>();
  const cityIds = new Set<number>();
  const countryCodes = new Set<string>();
  for (const { cafe } of stamps) {
    cafeIds.add(cafe.id);
    if (cafe.cityId !== null) cityIds.add(cafe.cityId);
    if (cafe.countryCode !== null) countryCodes.add(cafe.countryCode);
  }
  return {
    stampCount: stamps.length,
    cafeCount: cafeIds.size,
    cityCount: cityIds.size,
    countryCount: countryCodes.size,
  };
}
