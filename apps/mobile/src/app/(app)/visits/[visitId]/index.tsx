import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { showToast } from '@/components/ui';
import { OwnVisitDetail } from '@/components/visits/OwnVisitDetail';
import { RemoteVisitDetail } from '@/components/visits/RemoteVisitDetail';
import { useDevice } from '@/device';
import { navigateBack } from '@/lib/navigation';
import { useEnqueue } from '@/offline/hooks';
import type { StampedVisit } from '@/passport/stamps';
import { useOwnVisit } from '@/visits/useOwnVisit';

const DELETION_DIALOG = {
  title: 'Delete this visit?',
  message:
    'Its stamp leaves your passport, and its note, photos and comments are deleted for good.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export default function VisitScreen() {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const { confirm } = useDevice();
  const enqueue = useEnqueue();
  // Keeps the content in place while the screen slides away.
  const [deletedVisit, setDeletedVisit] = useState<StampedVisit | null>(null);
  const ownVisit = useOwnVisit(visitId) ?? deletedVisit;

  async function deleteVisit() {
    if (!(await confirm(DELETION_DIALOG))) return;
    setDeletedVisit(ownVisit);
    enqueue({ type: 'deleteVisit', visitId });
    showToast('Visit deleted');
    navigateBack();
  }

  return ownVisit ? (
    <OwnVisitDetail {...ownVisit} onDelete={() => void deleteVisit()} />
  ) : (
    <RemoteVisitDetail visitId={visitId} />
  );
}
