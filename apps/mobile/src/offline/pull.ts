import { millisecondsInWeek } from 'date-fns/constants';

import { RequestError } from '@/api/errors';
import type { CafeWithHours, Changes } from '@/api/types';

import { createEmptyPatch, type CachedCafe } from './snapshot';
import type { SyncContext } from './syncContext';
import type { Queue } from './types';

const MAX_CAFE_AGE_MS = millisecondsInWeek;
const MAX_CAFES_PER_REQUEST = 50;

function markFetched(cafe: CafeWithHours): CachedCafe {
  return { ...cafe, fetchedAt: Date.now() };
}

async function fetchChanges({ api, localData }: SyncContext): Promise<Changes> {
  const sinceRevision = localData.store.getState().snapshot.revision;
  try {
    return await api.get('/me/changes', { query: { sinceRevision } });
  } catch (error) {
    if (!(error instanceof RequestError) || error.code !== 'revision_ahead') throw error;
    // The server was restored from a backup that is older than the snapshot.
    const changes = await api.get('/me/changes', { query: { sinceRevision: 0 } });
    localData.resetSnapshot();
    return changes;
  }
}

async function updateSnapshot(context: SyncContext): Promise<void> {
  const { localData, observer } = context;
  let changes: Changes;
  do {
    changes = await fetchChanges(context);
    const { revision, isLoaded } = localData.store.getState().snapshot;
    if (isLoaded && changes.revision === revision) return;
    localData.patchSnapshot({ ...changes, cafes: changes.cafes.map(markFetched) });
    const hasVisitChanges = changes.visits.length > 0 || changes.deletedVisitIds.length > 0;
    if (isLoaded && hasVisitChanges) observer.onVisitsChange();
  } while (changes.hasMore);
}

/** Removes `entries` only once their effect has been read back, so that no screen flickers. */
async function removeAfterRefetch(context: SyncContext, entries: Queue): Promise<void> {
  const { connectivity, localData, observer } = context;
  await observer.refetchAffected(entries.map((entry) => entry.mutation));
  if (!connectivity.getState().isOnline) return;
  const entryIds = new Set(entries.map((entry) => entry.id));
  localData.updateQueue((queue) => queue.filter((entry) => !entryIds.has(entry.id)));
}

/** Brings the snapshot up to date, and removes the entries that were accepted before it began. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { store } = context.localData;
  const acceptedEntries = store.getState().queue.filter((entry) => entry.status === 'accepted');
  try {
    await updateSnapshot(context);
  } catch (error) {
    if (error instanceof RequestError) store.setState({ pullError: error });
    throw error;
  }
  store.setState({ pullError: null });
  // A slow refetch must not delay the next pull.
  if (acceptedEntries.length > 0) void removeAfterRefetch(context, acceptedEntries);
}

/** Refetches the cafés cached more than a week ago, whose opening hours would run out. */
export async function refreshStaleCafes({ api, localData }: SyncContext): Promise<void> {
  const getSnapshot = () => localData.store.getState().snapshot;
  const staleIds = [...getSnapshot().cafes.values()]
    .filter((cafe) => Date.now() - cafe.fetchedAt > MAX_CAFE_AGE_MS)
    .map((cafe) => cafe.id);

  for (let start = 0; start < staleIds.length; start += MAX_CAFES_PER_REQUEST) {
    const ids = staleIds.slice(start, start + MAX_CAFES_PER_REQUEST).join(',');
    const { results } = await api.get('/cafes', { query: { ids } });
    const snapshot = getSnapshot();
    const cafes = results.filter((cafe) => snapshot.cafes.has(cafe.id)).map(markFetched);
    localData.patchSnapshot({ ...createEmptyPatch(snapshot), cafes });
  }
}
