import { router } from 'expo-router';

import { useAccount } from '@/auth/useAccount';
import { showToast, type MenuAction } from '@/components/ui';
import { useDevice } from '@/device';
import { formatCount } from '@/lib/plural';
import type { ChangeDescription } from '@/offline/describeChange';
import { findDependents, listPendingChanges } from '@/offline/queue';
import type { Mutation, Queue, QueueEntry } from '@/offline/types';
import { getMergeMutations, type VisitCollision } from '@/offline/visitCollision';

/** The server may already have applied an entry that was sent and not rejected. */
function isDiscardable({ status, wasSent }: QueueEntry): boolean {
  return status === 'rejected' || !wasSent;
}

function getDiscardMessage(queue: Queue, { id, mutation }: QueueEntry): string {
  const loss =
    mutation.type === 'createVisit'
      ? 'This visit will be lost, with its stamp, note and photos.'
      : 'This change will be lost.';
  const dependentCount = findDependents(listPendingChanges(queue), id).length;
  if (dependentCount === 0) return loss;
  const dependents = formatCount(dependentCount, 'change that depends', 'changes that depend');
  return `${loss} So will ${dependents} on it.`;
}

function getMergeMessage({ rejectedVisit, storedVisit }: VisitCollision): string {
  const summary = 'This visit’s note and photos move to the other one, which keeps its scores.';
  return rejectedVisit.visibility === storedVisit.visibility
    ? summary
    : `${summary} The more private of the two visibility settings applies.`;
}

/** What the member can do about `entry`, with the most useful action first. */
export function useChangeActions(
  entry: QueueEntry,
  { editHref }: ChangeDescription,
  collision: VisitCollision | null,
): MenuAction[] {
  const { confirm } = useDevice();
  const { localData, syncEngine } = useAccount();

  function discardEntry(replacements?: Mutation[]) {
    // The connection can return while the confirmation is open.
    const currentEntry = localData.store.getState().queue.find(({ id }) => id === entry.id);
    if (currentEntry && isDiscardable(currentEntry))
      syncEngine.discardEntry(entry.id, replacements);
    else showToast('That change has already been sent.');
  }

  async function confirmMerge(visits: VisitCollision) {
    const isConfirmed = await confirm({
      title: 'Merge the two visits?',
      message: getMergeMessage(visits),
      confirmLabel: 'Merge',
    });
    if (isConfirmed) discardEntry(getMergeMutations(visits));
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: getDiscardMessage(localData.store.getState().queue, entry),
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardEntry();
  }

  const actions: MenuAction[] = [];
  if (collision) {
    actions.push({
      label: 'Merge visits',
      icon: 'merge',
      onPress: () => void confirmMerge(collision),
    });
  } else if (entry.status === 'rejected') {
    actions.push({
      label: 'Retry',
      icon: 'refresh',
      onPress: () => syncEngine.retryEntry(entry.id),
    });
  }
  if (editHref) {
    const label = collision ? 'Change date' : 'Edit';
    actions.push({ label, icon: 'pencil-outline', onPress: () => router.push(editHref) });
  }
  if (isDiscardable(entry)) {
    const onPress = () => void confirmDiscard();
    actions.push({ label: 'Discard', icon: 'delete-outline', isDestructive: true, onPress });
  }
  return actions;
}
