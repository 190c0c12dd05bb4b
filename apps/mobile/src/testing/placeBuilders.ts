import type { CafeDetail, CafePhoto } from '@/api/cafes';
import type { City, Place } from '@/api/places';
import type { Visit } from '@/api/visits';

import { buildCafe, buildPhoto, buildProfile, buildVisit, createBuilder } from './builders';

export const buildCafeDetail = createBuilder<CafeDetail>({
  ...buildCafe(),
  stats: { visitorCount: 0, goBackPct: null, avgCup: null, avgRoom: null },
  recommendation: null,
});

export const buildPlace = createBuilder<Place>({
  ...buildCafeDetail(),
  distanceMeters: 0,
  coverPhoto: null,
});

export const buildCity = createBuilder<City>({
  id: 2950159,
  name: 'Berlin',
  city: 'Berlin',
  region: 'Berlin',
  countryCode: 'DE',
  countryName: 'Germany',
  lat: 52.52,
  lng: 13.41,
  cafeCount: 117,
  address: null,
  hoursText: null,
});

export const buildCafeVisit = createBuilder<Visit>({
  ...buildVisit({ id: 'visit-jonas' }),
  cafe: buildCafe(),
  profile: buildProfile(),
});

export const buildCafePhoto = createBuilder<CafePhoto>({
  ...buildPhoto({ id: 'photo-jonas' }),
  visitId: 'visit-jonas',
  visitedOn: '2025-03-14',
  profile: buildProfile(),
});
