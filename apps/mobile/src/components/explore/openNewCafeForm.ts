import { router } from 'expo-router';

import type { SearchArea } from '@/explore/searchArea';
import { formatCoordinates } from '@/map/coordinates';

/** The form starts at `area`, and reads the member's position by itself. */
export function openNewCafeForm(area: SearchArea | null, name = ''): void {
  const near = area && area.source !== 'position' ? formatCoordinates(area) : '';
  router.push({ pathname: '/cafes/new', params: { name, near } });
}
