import { useCafePhotos, useCafeVisits } from '@/api/cafes';
import type { ProfileSummary } from '@/api/types';
import { useAutoPaging } from '@/api/useAutoPaging';
import { useMe } from '@/auth/useAccount';
import { useOwnData } from '@/offline/hooks';
import { usePendingRelations } from '@/offline/overlays';

import { isCafeSynced, type KnownCafe } from './knownCafes';
import { buildPhotoStrip } from './photoStrip';

/**
 * Returns a café's visits and photos with the member's unsynced changes applied.
 * The requests start before `cafe` is known, so that the page loads in one round trip.
 */
export function useCafePage(cafeId: string, cafe: KnownCafe | undefined) {
  const me = useMe();
  const { visits } = useOwnData();
  const { blocks } = usePendingRelations();
  const isOnServer = !cafe || isCafeSynced(cafe);
  const visitsQuery = useCafeVisits(cafeId, isOnServer);
  const photosQuery = useCafePhotos(cafeId, isOnServer);

  const isUnblocked = ({ profile }: { profile: ProfileSummary }) => blocks.get(profile.id) !== true;
  const ownVisits = [...visits.values()]
    .filter((visit) => visit.cafeId === cafeId)
    .sort((a, b) => b.visitedOn.localeCompare(a.visitedOn));
  const otherVisits = visitsQuery.data
    ?.filter(isUnblocked)
    .filter(({ profile }) => profile.id !== me.id);
  const photos = buildPhotoStrip(photosQuery.data?.filter(isUnblocked) ?? [], ownVisits, me);
  useAutoPaging(visitsQuery, otherVisits?.length === 0);

  return { ownVisits, otherVisits, visitsQuery, photos, photosQuery };
}
