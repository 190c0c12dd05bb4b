import { useOwnData } from '@/offline/hooks';

import { listStamps, type StampedVisit } from './stamps';

/** Returns the member's stamps from local data, newest first. */
export function useStamps(): StampedVisit[] {
  const { visits, cafes } = useOwnData();
  return listStamps(visits, cafes);
}
