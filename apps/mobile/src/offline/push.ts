import { RequestError } from '@/api/errors';

import { acceptEntry, discardEntry, findSendableEntry, rejectEntry, updateEntry } from './queue';
import { sendMutation } from './sendMutation';
import type { SyncContext } from './syncContext';
import type { Queue, QueueEntry } from './types';

const MAX_SERVER_ERROR_COUNT = 5;
const NOT_FOUND_MESSAGE = 'The café, visit or member is no longer available.';

/** These say nothing about the entry itself, so it is retried without limit. */
const TRANSIENT_STATUSES = [0, 401, 408, 429, 502, 503, 504];

function isUpload(entry: QueueEntry): boolean {
  return entry.mutation.type === 'addPhoto';
}

function recordFailure(queue: Queue, entry: QueueEntry, error: RequestError): Queue {
  if (TRANSIENT_STATUSES.includes(error.status)) return queue;
  // The target was deleted on another device, and a deletion wins over an edit.
  if (error.status === 410) return discardEntry(queue, entry.id);

  const serverErrorCount = entry.serverErrorCount + 1;
  if (error.status >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
    return updateEntry(queue, entry.id, { serverErrorCount });
  }
  const message = error.status === 404 ? NOT_FOUND_MESSAGE : error.message;
  return rejectEntry(queue, entry.id, { code: error.code, message });
}

/** Records the server's response in the queue. Returns the error if the entry needs another try. */
async function pushEntry(context: SyncContext, entry: QueueEntry): Promise<RequestError | null> {
  const { localData, photoFiles, observer } = context;
  // Uploads run concurrently with the other writes, and overwrite nothing.
  const api = isUpload(entry) ? context.api : context.sequencedApi;
  if (!entry.wasSent) {
    localData.updateQueue((queue) => updateEntry(queue, entry.id, { wasSent: true }));
  }
  try {
    await sendMutation(api, photoFiles, entry.mutation);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    localData.updateQueue((queue) => recordFailure(queue, entry, error));
    const failedEntry = localData.store.getState().queue.find(({ id }) => id === entry.id);
    return failedEntry?.status === 'waiting' ? error : null;
  }
  observer.onAccept(entry.mutation);
  localData.updateQueue((queue) => acceptEntry(queue, entry));
  return null;
}

/** Finds nothing while offline, which leaves entries unsent and so free to be rewritten. */
function findNextEntry(
  { connectivity, localData }: SyncContext,
  predicate: (entry: QueueEntry) => boolean,
): QueueEntry | undefined {
  if (!connectivity.getState().isOnline) return undefined;
  return findSendableEntry(localData.store.getState().queue, predicate);
}

/** Sends everything but photos, in order. Rejects at the first entry that needs another try. */
export async function pushWrites(context: SyncContext): Promise<void> {
  for (;;) {
    const entry = findNextEntry(context, (candidate) => !isUpload(candidate));
    if (!entry) return;
    const error = await pushEntry(context, entry);
    if (error) throw error;
  }
}

/** Tries each photo once, calling `onResponse` per response. Rejects if any needs another try. */
export async function pushPhotos(context: SyncContext, onResponse: () => void): Promise<void> {
  const errorsByEntryId = new Map<number, RequestError>();
  for (;;) {
    const entry = findNextEntry(
      context,
      (candidate) => isUpload(candidate) && !errorsByEntryId.has(candidate.id),
    );
    if (!entry) break;
    const error = await pushEntry(context, entry);
    if (error) errorsByEntryId.set(entry.id, error);
    else onResponse();
  }
  const [firstError] = errorsByEntryId.values();
  if (firstError) throw firstError;
}
