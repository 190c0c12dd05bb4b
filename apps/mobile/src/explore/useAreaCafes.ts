import { useEffect } from 'react';

import { usePlaces, type PlaceFilters } from '@/api/places';
import type { KnownCafe } from '@/cafes/knownCafes';
import { useKnownCafes } from '@/cafes/useCafe';
import { useExploreStore } from '@/stores/exploreStore';

import { applyFilters, findCafesNear } from './localSearch';
import { SEARCH_RADIUS_METERS, type SearchArea } from './searchArea';

/** Returns the server's cafés around `area`, and until it responds, those on the phone. */
export function useAreaCafes(area: SearchArea, filters: PlaceFilters, now: Date) {
  const query = usePlaces(area, filters);
  const knownCafes = useKnownCafes();
  const storePlaces = useExploreStore((state) => state.storePlaces);

  useEffect(() => {
    if (query.data) storePlaces(query.data);
  }, [query.data, storePlaces]);

  const cafes: KnownCafe[] =
    query.data ?? applyFilters(findCafesNear(knownCafes, area, SEARCH_RADIUS_METERS), filters, now);
  return { query, cafes };
}
