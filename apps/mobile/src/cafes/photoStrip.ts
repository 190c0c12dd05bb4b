import type { CafePhoto } from '@/api/cafes';
import type { ProfileSummary } from '@/api/types';
import { isPendingPhoto, type LocalPhoto, type LocalVisit } from '@/offline/types';

export type StripPhoto = LocalPhoto & Pick<CafePhoto, 'profile' | 'visitedOn'>;

/**
 * Returns the community's photos, then the member's private and pending ones. `ownVisits` decides
 * which of the member's photos exist, so that a deletion shows before it has synced.
 */
export function buildPhotoStrip(
  communityPhotos: readonly CafePhoto[],
  ownVisits: readonly LocalVisit[],
  me: ProfileSummary,
): StripPhoto[] {
  const ownPhotos = ownVisits
    .filter((visit) => !visit.hidden)
    .flatMap(({ photos, visitedOn }) =>
      photos.map((photo) => ({ ...photo, visitedOn, profile: me })),
    )
    .filter((photo) => isPendingPhoto(photo) || !photo.hidden);
  const ownIds = new Set(ownPhotos.map(({ id }) => id));
  const communityIds = new Set(communityPhotos.map(({ id }) => id));

  return [
    ...communityPhotos.filter(({ id, profile }) => profile.id !== me.id || ownIds.has(id)),
    ...ownPhotos.filter(({ id }) => !communityIds.has(id)),
  ];
}
