import { router } from 'expo-router';

import { useAccount } from '@/auth/useAccount';
import type { MenuAction } from '@/components/ui';
import { useDevice } from '@/device';
import { formatCount } from '@/lib/plural';
import type { ChangeDescription } from '@/offline/describeChange';
import { findDependents, listPendingChanges } from '@/offline/queue';
import type { Queue, QueueEntry } from '@/offline/types';
import { getMergeMutations, type VisitCollision } from '@/offline/visitCollision';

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

  async function mergeVisits(visits: VisitCollision) {
    const isConfirmed = await confirm({
      title: 'Merge the two visits?',
      message: getMergeMessage(visits),
      confirmLabel: 'Merge',
    });
    if (isConfirmed) syncEngine.discardEntry(entry.id, getMergeMutations(visits));
  }

  async function discardChange() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: getDiscardMessage(localData.store.getState().queue, entry),
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) syncEngine.discardEntry(entry.id);
  }

  const isRejected = entry.status === 'rejected';
  const actions: MenuAction[] = [];
  if (collision) {
    actions.push({
      label: 'Merge visits',
      icon: 'merge',
      onPress: () => void mergeVisits(collision),
    });
  } else if (isRejected) {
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
  // The server may already have applied an entry that was sent and not answered.
  if (isRejected || !entry.wasSent) {
    const onPress = () => void discardChange();
    actions.push({ label: 'Discard', icon: 'delete-outline', isDestructive: true, onPress });
  }
  return actions;
}
