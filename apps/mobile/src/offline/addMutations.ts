import { applyMutations, getStateForAnswer } from './applyMutations';
import { findDependents, getVisitId, isUnsynced } from './queue';
import type { Snapshot } from './snapshot';
import type { Mutation, MutationOf, Queue, QueueEntry } from './types';

/** Returns a waiting entry with a new id. */
export type CreateEntry = (mutation: Mutation) => QueueEntry;

/**
 * Appends `mutations`, and rewrites or removes the unsynced entries that they make obsolete, whose
 * content is then never published. A rewritten entry gets a new id, so that the response to an
 * attempt still in flight no longer applies to it.
 */
export function addMutations(
  queue: Queue,
  mutations: Mutation[],
  createEntry: CreateEntry,
  snapshot: Snapshot,
): Queue {
  return mutations.reduce((result, mutation) => {
    switch (mutation.type) {
      case 'updateVisit':
        return 'wouldGoBack' in mutation.changes
          ? addAnswerUpdate(result, mutation, createEntry, snapshot)
          : addVisitUpdate(result, mutation, createEntry);
      case 'deleteVisit':
      case 'deletePhoto':
      case 'deleteComment':
        return addDeletion(result, mutation, createEntry);
      default:
        return [...removeSuperseded(result, mutation, createEntry), createEntry(mutation)];
    }
  }, queue);
}

function addVisitUpdate(
  queue: Queue,
  update: MutationOf<'updateVisit'>,
  createEntry: CreateEntry,
): Queue {
  const visitEntries = queue.filter(
    (entry) => isUnsynced(entry) && getVisitId(entry.mutation) === update.visitId,
  );
  const rewrittenQueue = queue.map((entry) => {
    const rewritten = visitEntries.includes(entry) && mergeChanges(entry.mutation, update);
    return rewritten
      ? { ...createEntry(rewritten), queuedAt: entry.queuedAt, wasSent: entry.wasSent }
      : entry;
  });
  // The server ignores the fields of a repeated creation, so one that was sent needs the update.
  const isCovered = visitEntries.some(
    ({ mutation, wasSent }) =>
      mutation.type === 'updateVisit' || (mutation.type === 'createVisit' && !wasSent),
  );
  return isCovered ? rewrittenQueue : [...rewrittenQueue, createEntry(update)];
}

/**
 * An answer that is merged into an earlier entry sets the save state out of order. If that gives
 * another state than applying it last would, a save of the right state is appended.
 */
function addAnswerUpdate(
  queue: Queue,
  update: MutationOf<'updateVisit'>,
  createEntry: CreateEntry,
  snapshot: Snapshot,
): Queue {
  const mergedQueue = addVisitUpdate(queue, update, createEntry);
  const expected = applyMutations(snapshot, [...queue, createEntry(update)]);
  const visit = expected.visits.get(update.visitId);
  const cafe = visit && expected.cafes.get(visit.cafeId);
  if (!cafe) return mergedQueue;

  const state = expected.savedCafes.get(cafe.id)?.state;
  const mergedState = applyMutations(snapshot, mergedQueue).savedCafes.get(cafe.id)?.state;
  // The server sets no state for an answer that is changed back to the one it holds.
  const isReverted = snapshot.visits.get(visit.id)?.wouldGoBack === visit.wouldGoBack;
  if (!state || (state === mergedState && !isReverted)) return mergedQueue;
  return [...mergedQueue, createEntry({ type: 'saveCafe', cafe, state })];
}

function mergeChanges(mutation: Mutation, { changes }: MutationOf<'updateVisit'>): Mutation | null {
  switch (mutation.type) {
    case 'createVisit':
      return { ...mutation, fields: { ...mutation.fields, ...changes } };
    case 'updateVisit':
      return { ...mutation, changes: { ...mutation.changes, ...changes } };
    default:
      return null;
  }
}

type Deletion = MutationOf<'deleteVisit' | 'deletePhoto' | 'deleteComment'>;

function createsTarget(mutation: Mutation, deletion: Deletion): boolean {
  switch (deletion.type) {
    case 'deleteVisit':
      return mutation.type === 'createVisit' && mutation.visitId === deletion.visitId;
    case 'deletePhoto':
      return mutation.type === 'addPhoto' && mutation.photo.id === deletion.photoId;
    case 'deleteComment':
      return mutation.type === 'addComment' && mutation.commentId === deletion.commentId;
  }
}

function addDeletion(queue: Queue, deletion: Deletion, createEntry: CreateEntry): Queue {
  const remainingQueue = queue.flatMap((entry) => {
    const { mutation, status } = entry;
    const isObsolete =
      deletion.type === 'deleteVisit'
        ? getVisitId(mutation) === deletion.visitId
        : createsTarget(mutation, deletion);
    if (!isObsolete || status === 'accepted') return [entry];
    if (mutation.type !== 'createVisit' || status === 'rejected') return [];
    // Deleting a visit leaves the save state that logging it set.
    const state = getStateForAnswer(mutation.fields);
    return [createEntry({ type: 'saveCafe', cafe: mutation.cafe, state })];
  });
  const isUnknownToServer = queue.some(
    ({ mutation, wasSent }) => !wasSent && createsTarget(mutation, deletion),
  );
  return isUnknownToServer ? remainingQueue : [...remainingQueue, createEntry(deletion)];
}

/** Names the value that `mutation` overwrites whole, if it is such a mutation. */
function getOverwrittenKey(mutation: Mutation): string | null {
  switch (mutation.type) {
    case 'saveCafe':
      return `saveState:${mutation.cafe.id}`;
    case 'unsaveCafe':
      return `saveState:${mutation.cafeId}`;
    case 'setCafeNote':
      return `note:${mutation.cafeId}`;
    case 'setLike':
      return `like:${mutation.visitId}`;
    case 'setFollow':
    case 'setFollower':
    case 'setBlock':
      return `${mutation.type}:${mutation.profile.id}`;
    default:
      return null;
  }
}

/** A waiting entry is removed only from the end of the queue, where nothing depends on it. */
function removeSuperseded(queue: Queue, mutation: Mutation, createEntry: CreateEntry): Queue {
  const key = getOverwrittenKey(mutation);
  if (key === null) return queue;
  return queue.flatMap((entry) => {
    if (!isUnsynced(entry) || getOverwrittenKey(entry.mutation) !== key) return [entry];
    const isSameType = entry.mutation.type === mutation.type;
    if (entry.status === 'waiting') return isSameType && entry === queue.at(-1) ? [] : [entry];
    // The dependents of a rejected entry need its replacement ahead of them.
    const hasDependents = findDependents(queue, entry.id).length > 0;
    return isSameType && hasDependents ? [createEntry(mutation)] : [];
  });
}
