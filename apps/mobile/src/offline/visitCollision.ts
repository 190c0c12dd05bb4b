import type { Visibility } from '@/api/types';

import { DUPLICATE_VISIT_CODE } from './queue';
import {
  isPendingPhoto,
  type LocalVisit,
  type Mutation,
  type OwnData,
  type QueueEntry,
  type VisitFields,
} from './types';

const AUDIENCE_SIZES: Record<Visibility, number> = { private: 0, followers: 1, public: 2 };

/** Two visits to one café on one date, logged on two devices. */
export interface VisitCollision {
  rejectedVisit: LocalVisit;
  storedVisit: LocalVisit;
}

export function findCollision(entry: QueueEntry, ownData: OwnData): VisitCollision | null {
  const { mutation, rejection } = entry;
  if (mutation.type !== 'createVisit' || rejection?.code !== DUPLICATE_VISIT_CODE) return null;
  const rejectedVisit = ownData.rejectedVisits.get(mutation.visitId);
  const storedVisit = [...ownData.visits.values()].find(
    ({ id, cafeId, visitedOn }) =>
      id !== mutation.visitId &&
      cafeId === mutation.cafe.id &&
      visitedOn === mutation.fields.visitedOn,
  );
  return rejectedVisit && storedVisit ? { rejectedVisit, storedVisit } : null;
}

/**
 * The mutations that add the rejected visit's note, photos and drink to the stored one. The stored
 * visit takes the narrower visibility, so that nothing reaches more people than the member chose.
 */
export function getMergeMutations({ rejectedVisit, storedVisit }: VisitCollision): Mutation[] {
  const visitId = storedVisit.id;
  const changes: Partial<VisitFields> = {};
  if (rejectedVisit.note && rejectedVisit.note !== storedVisit.note) {
    changes.note = [storedVisit.note, rejectedVisit.note].filter(Boolean).join('\n\n');
  }
  if (rejectedVisit.drink && !storedVisit.drink) changes.drink = rejectedVisit.drink;
  if (AUDIENCE_SIZES[rejectedVisit.visibility] < AUDIENCE_SIZES[storedVisit.visibility]) {
    changes.visibility = rejectedVisit.visibility;
  }

  const uploads = rejectedVisit.photos
    .filter(isPendingPhoto)
    .map((photo): Mutation => ({ type: 'addPhoto', visitId, photo }));
  if (Object.keys(changes).length === 0) return uploads;
  return [{ type: 'updateVisit', visitId, changes }, ...uploads];
}
