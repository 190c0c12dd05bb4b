import { useApiQuery, usePagedQuery } from './queries';
import type { Schemas } from './types';

export type CafeDetail = Schemas['CafeDetail'];
export type CafePhoto = Schemas['CafePhoto'];
export type CafeStats = Schemas['CafeStats'];
export type Recommendation = Schemas['Recommendation'];

export function useCafeDetail(cafeId: string, enabled: boolean) {
  return useApiQuery('/cafes/{cafe_id}', { path: { cafe_id: cafeId } }, { enabled });
}

export function useCafeVisits(cafeId: string, enabled: boolean) {
  return usePagedQuery('/cafes/{cafe_id}/visits', { path: { cafe_id: cafeId } }, { enabled });
}

export function useCafePhotos(cafeId: string, enabled: boolean) {
  return usePagedQuery('/cafes/{cafe_id}/photos', { path: { cafe_id: cafeId } }, { enabled });
}
