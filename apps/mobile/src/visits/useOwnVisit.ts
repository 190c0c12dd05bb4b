import { useOwnData } from '@/offline/hooks';
import type { StampedVisit } from '@/passport/stamps';

/** Returns the member's visit with its café from local data, or null if it is not theirs. */
export function useOwnVisit(visitId: string): StampedVisit | null {
  const { visits, rejectedVisits, cafes } = useOwnData();
  const visit = visits.get(visitId) ?? rejectedVisits.get(visitId);
  const cafe = visit && cafes.get(visit.cafeId);
  return visit && cafe ? { visit, cafe } : null;
}
