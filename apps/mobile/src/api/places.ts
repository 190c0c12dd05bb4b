import { useMutation } from '@tanstack/react-query';

import type { Coordinates } from '@/device';

import { usePagedQuery } from './queries';
import type { Schemas } from './types';
import { useApi } from './useApi';

export type City = Schemas['City'];
export type Place = Schemas['Place'];

export interface PlaceFilters {
  openNow: boolean;
  recommended: boolean;
}

/** The server's limit for a café's name, and so for a search. */
export const MAX_CAFE_NAME_LENGTH = 80;

// These queries are not persisted, because their keys hold the member's position or keystrokes.
// The Explore store keeps the cafés for offline use.

export function usePlaces(origin: Coordinates, filters: PlaceFilters) {
  const query = { lat: origin.lat, lng: origin.lng, ...filters };
  return usePagedQuery('/places/search', { query }, { isPersisted: false });
}

export function usePlacesByName(q: string, origin: Coordinates | null) {
  const query = { q, lat: origin?.lat, lng: origin?.lng };
  return usePagedQuery('/places/search', { query }, { isPersisted: false, keepPreviousData: true });
}

export function useCitiesByName(q: string) {
  return usePagedQuery(
    '/geocode',
    { query: { q } },
    { isPersisted: false, keepPreviousData: true },
  );
}

export function useNearestCities({ lat, lng }: Coordinates) {
  return usePagedQuery('/places/nearest-cities', { query: { lat, lng } }, { isPersisted: false });
}

export function useFindSimilarCafes() {
  const api = useApi();
  return useMutation({
    mutationFn: (query: Coordinates & { name: string }) => api.get('/places/similar', { query }),
  });
}
