import type { Mutation, Queue, QueueEntry, Rejection } from './types';

export const DUPLICATE_VISIT_CODE = 'duplicate_visit';

const RETRY_FIELDS = { status: 'waiting', serverErrorCount: 0, rejection: null } as const;

export function getVisitId(mutation: Mutation): string | null {
  return 'visitId' in mutation ? mutation.visitId : null;
}

function getCafeId(mutation: Mutation): string | null {
  if ('cafe' in mutation) return mutation.cafe.id;
  return 'cafeId' in mutation ? mutation.cafeId : null;
}

export function isUnsynced(entry: QueueEntry): boolean {
  return entry.status !== 'accepted';
}

/** The unsynced entries as the member counts them: a new visit and its photos are one change. */
export function listPendingChanges(queue: Queue): QueueEntry[] {
  const entries = queue.filter(isUnsynced);
  const newVisitIds = new Set(
    entries.map(({ mutation }) => (mutation.type === 'createVisit' ? mutation.visitId : null)),
  );
  return entries.filter(
    ({ mutation }) => mutation.type !== 'addPhoto' || !newVisitIds.has(mutation.visitId),
  );
}

/** Whether `upload` would reach more people than the member chose if it preceded `edit`. */
function isRestrictedBy(upload: Mutation, edit: Mutation): boolean {
  if (upload.type !== 'addPhoto' || edit.type !== 'updateVisit') return false;
  const { visibility = 'public' } = edit.changes;
  return upload.visitId === edit.visitId && visibility !== 'public';
}

/** Whether `mutation` must never be sent without `earlier`. */
function dependsOn(mutation: Mutation, earlier: Mutation): boolean {
  switch (earlier.type) {
    case 'addCafe':
      return getCafeId(mutation) === earlier.cafe.id;
    case 'saveCafe':
      return mutation.type === 'setCafeNote' && mutation.cafeId === earlier.cafe.id;
    case 'createVisit':
      return getVisitId(mutation) === earlier.visitId;
    default:
      return isRestrictedBy(mutation, earlier);
  }
}

function mustWaitFor(mutation: Mutation, earlier: Mutation): boolean {
  // The deletion may bring the visit under the photo limit.
  if (mutation.type === 'addPhoto' && earlier.type === 'deletePhoto') {
    return mutation.visitId === earlier.visitId;
  }
  // The visit may be what saves the café, and only a saved café takes a note.
  if (mutation.type === 'setCafeNote' && earlier.type === 'createVisit') {
    return mutation.cafeId === earlier.cafe.id;
  }
  return dependsOn(mutation, earlier);
}

/** The first waiting entry that satisfies `predicate` and that no other entry blocks. */
export function findSendableEntry(
  queue: Queue,
  predicate: (entry: QueueEntry) => boolean,
): QueueEntry | undefined {
  const entries = queue.filter(isUnsynced);
  const isBlocked = ({ mutation }: QueueEntry, index: number) =>
    entries.slice(0, index).some((earlier) => mustWaitFor(mutation, earlier.mutation)) ||
    entries.slice(index + 1).some((later) => isRestrictedBy(mutation, later.mutation));
  return entries.find(
    (entry, index) => entry.status === 'waiting' && predicate(entry) && !isBlocked(entry, index),
  );
}

/** The later entries that depend on the entry `entryId`, directly or indirectly. */
export function findDependents(queue: Queue, entryId: number): QueueEntry[] {
  const chain: QueueEntry[] = [];
  for (const entry of queue) {
    const isDependent = chain.some((earlier) => dependsOn(entry.mutation, earlier.mutation));
    if (entry.id === entryId || isDependent) chain.push(entry);
  }
  return chain.slice(1);
}

export function updateEntry(queue: Queue, entryId: number, changes: Partial<QueueEntry>): Queue {
  return queue.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry));
}

/** A visit that is deleted or moved frees its date, so visits that collided are tried again. */
export function acceptEntry(queue: Queue, { id, mutation }: QueueEntry): Queue {
  const freesDate =
    mutation.type === 'deleteVisit' ||
    (mutation.type === 'updateVisit' && 'visitedOn' in mutation.changes);
  return updateEntry(queue, id, { status: 'accepted' }).map((entry) =>
    freesDate && entry.rejection?.code === DUPLICATE_VISIT_CODE
      ? { ...entry, ...RETRY_FIELDS }
      : entry,
  );
}

export function rejectEntry(queue: Queue, entryId: number, rejection: Rejection): Queue {
  return updateEntry(queue, entryId, { status: 'rejected', rejection });
}

export function retryEntry(queue: Queue, entryId: number): Queue {
  return updateEntry(queue, entryId, RETRY_FIELDS);
}

/** Removes the entry `entryId` with its dependents. */
export function discardEntry(queue: Queue, entryId: number): Queue {
  const dependents = findDependents(queue, entryId);
  return queue.filter((entry) => entry.id !== entryId && !dependents.includes(entry));
}
