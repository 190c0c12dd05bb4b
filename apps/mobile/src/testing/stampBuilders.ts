import type { CafeWithHours, OwnVisit } from '@/api/types';
import type { LocalCafe } from '@/offline/types';
import type { StampedVisit } from '@/passport/stamps';

import { buildCafe, buildVisit } from './builders';

const LISBON = { city: 'Lisbon', cityId: 1, countryCode: 'PT', countryName: 'Portugal' };

export const HELSINKI_CAFE: CafeWithHours = buildCafe();
export const LISBON_CAFE = buildCafe({ id: 'cafe-lisbon', name: 'Casa Alba', ...LISBON });
export const PORTO_CAFE = buildCafe({ ...LISBON, id: 'cafe-porto', city: 'Porto', cityId: 2 });
export const UNSYNCED_CAFE: LocalCafe = {
  ...buildCafe({ id: 'cafe-unsynced' }),
  city: null,
  cityId: null,
  countryCode: null,
  countryName: null,
};

export function buildStamp(cafe: LocalCafe, fields: Partial<OwnVisit> = {}): StampedVisit {
  return { cafe, visit: buildVisit({ cafeId: cafe.id, ...fields }) };
}
