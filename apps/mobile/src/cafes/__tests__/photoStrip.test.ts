import { buildMe, buildPendingPhoto, buildPhoto, buildVisit } from '@/testing/builders';
import { buildCafePhoto } from '@/testing/placeBuilders';

import { buildPhotoStrip } from '../photoStrip';

const me = buildMe();

function getPhotoIds(communityPhotos, ownVisits) {
  return buildPhotoStrip(communityPhotos, ownVisits, me).map((photo) => photo.id);
}

describe('buildPhotoStrip', () => {
  it('puts community photos before a pending one', () => {
    const ownVisit = buildVisit({ photos: [buildPendingPhoto({ id: 'pending' })] });

    expect(getPhotoIds([buildCafePhoto()], [ownVisit])).toEqual(['photo-jonas', 'pending']);
  });

  it('shows an own public photo once', () => {
    const ownVisit = buildVisit({ photos: [buildPhoto({ id: 'own' })] });

    expect(getPhotoIds([buildCafePhoto({ id: 'own', profile: me })], [ownVisit])).toEqual(['own']);
  });

  it('drops an own photo whose deletion has not synced', () => {
    expect(getPhotoIds([buildCafePhoto({ profile: me })], [])).toEqual([]);
  });

  it.each([
    ['photo', buildVisit({ photos: [buildPhoto({ hidden: true })] })],
    ['visit', buildVisit({ photos: [buildPhoto()], hidden: true })],
  ])('leaves out an own hidden %s', (_, ownVisit) => {
    expect(getPhotoIds([], [ownVisit])).toEqual([]);
  });
});
