import { router } from 'expo-router';

import { formatCoordinates } from '@/cafes/newCafe';
import type { SearchArea } from '@/explore/searchArea';

/** The form starts at `area`, and reads the member's position by itself. */
export function openNewCafeForm(area: SearchArea | null, name = ''): void {
  const near = area && area.source !== 'position' ? formatCoordinates(area) : '';
  router.push({ pathname: '/cafes/new', params: { name, near } });
}
