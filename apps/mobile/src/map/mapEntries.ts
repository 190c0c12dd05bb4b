import type { SaveState } from '@/api/types';
import { groupBy } from '@/lib/groupBy';
import { sortBy } from '@/lib/sortBy';
import { createWordMatcher } from '@/lib/text';
import type { LocalCafe, LocalVisit, OwnData } from '@/offline/types';

/** A saved café with everything that the Map tab shows of it. */
export interface MapEntry extends LocalCafe {
  state: SaveState;
  note: string | null;
  lastVisit: LocalVisit | null;
}

export interface CityGroup {
  key: string;
  title: string;
  entries: MapEntry[];
}

/** Returns the most recently saved or visited café first. */
export function getMapEntries({ savedCafes, cafes, visits }: OwnData): MapEntry[] {
  const lastVisits = new Map<string, LocalVisit>();
  for (const visit of visits.values()) {
    const lastVisitedOn = lastVisits.get(visit.cafeId)?.visitedOn ?? '';
    if (visit.visitedOn > lastVisitedOn) lastVisits.set(visit.cafeId, visit);
  }

  const newestFirst = sortBy(savedCafes.values(), ({ updatedAt }) => -Date.parse(updatedAt));
  return newestFirst.flatMap(({ cafeId, state, note }) => {
    const cafe = cafes.get(cafeId);
    return cafe ? { state, note, lastVisit: lastVisits.get(cafeId) ?? null, ...cafe } : [];
  });
}

export function countEntriesByState(entries: readonly MapEntry[]): Record<SaveState, number> {
  const counts = { visited: 0, want_to_try: 0, go_back: 0 };
  for (const { state } of entries) counts[state] += 1;
  return counts;
}

/** Keeps the entries whose name, address, city, country and note contain every word of `query`. */
export function searchEntries(entries: readonly MapEntry[], query: string): readonly MapEntry[] {
  if (!query) return entries;

  const matchesQuery = createWordMatcher(query);
  return entries.filter(({ name, address, city, countryName, note }) =>
    matchesQuery([name, address, city, countryName, note].join(' ')),
  );
}

export function groupEntriesByCity(entries: readonly MapEntry[]): CityGroup[] {
  return [...groupBy(entries, ({ cityId }) => cityId).values()].map((cityEntries) => {
    const [{ cityId, city, countryName }] = cityEntries;
    // A café that was added offline has no city until it is synced.
    const title = city ? [city, countryName].join(', ') : 'Just added';
    return { key: `city-${String(cityId)}`, title, entries: cityEntries };
  });
}
