import { compareKeys } from '@/lib/sortBy';

import type { LocalVisit } from './types';

function compareOldestFirst(first: LocalVisit, second: LocalVisit): number {
  return (
    compareKeys(first.visitedOn, second.visitedOn) || compareKeys(first.createdAt, second.createdAt)
  );
}

function isSorted(visits: Iterable<LocalVisit>): boolean {
  let previous: LocalVisit | undefined;
  for (const visit of visits) {
    if (previous && compareOldestFirst(previous, visit) > 0) return false;
    previous = visit;
  }
  return true;
}

/** Orders `visits` by date and then by when they were logged, oldest first. */
export function sortVisits<Visit extends LocalVisit>(
  visits: ReadonlyMap<string, Visit>,
): ReadonlyMap<string, Visit> {
  // A new visit is usually the latest, and Hermes's quicksort is not linear on sorted input.
  if (isSorted(visits.values())) return visits;
  return new Map([...visits.values()].sort(compareOldestFirst).map((visit) => [visit.id, visit]));
}
