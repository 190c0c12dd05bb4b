import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useCafeDetail } from '@/api/cafes';
import { matchPaths, queryKeys } from '@/api/queryKeys';
import type { Page } from '@/api/types';
import type { Visit } from '@/api/visits';
import { useOwnData } from '@/offline/hooks';
import { useExploreStore } from '@/stores/exploreStore';

import { isCafeSynced, listSearchableCafes, mergeCafeCopies, type KnownCafe } from './knownCafes';

/** Returns the café at once if any screen has shown it, and fetches its current details. */
export function useCafe(cafeId: string) {
  const queryClient = useQueryClient();
  const ownCafe = useOwnData().cafes.get(cafeId);
  const recentCafe = useExploreStore((state) => state.recentCafes.find(({ id }) => id === cafeId));
  const detailQuery = useCafeDetail(cafeId, !ownCafe || isCafeSynced(ownCafe));

  const copies =
    detailQuery.error?.status === 404
      ? [ownCafe]
      : [findCafeOfCachedVisit(queryClient, cafeId), recentCafe, ownCafe, detailQuery.data];
  return { cafe: mergeCafeCopies(copies), detailQuery };
}

/** Returns the cafés that can be searched without the server. */
export function useKnownCafes(): KnownCafe[] {
  const recentCafes = useExploreStore((state) => state.recentCafes);
  return listSearchableCafes(recentCafes, useOwnData().cafes);
}

function findCafeOfCachedVisit(queryClient: QueryClient, cafeId: string): KnownCafe | undefined {
  const listedVisits = queryClient
    .getQueriesData<{ pages: Page<Visit>[] }>(
      matchPaths(['/feeds', '/profiles/{profile_id}/visits']),
    )
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.results) ?? []);
  const openedVisits = queryClient
    .getQueriesData<Visit>({ queryKey: queryKeys.path('/visits/{visit_id}') })
    .flatMap(([, visit]) => visit ?? []);

  const cafe = [...openedVisits, ...listedVisits].find((visit) => visit.cafeId === cafeId)?.cafe;
  return cafe && { ...cafe, openIntervals: null, hoursValidUntil: null };
}
