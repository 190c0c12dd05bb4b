import { router } from 'expo-router';

import { Banner } from '@/components/ui';
import { useVisitSyncState } from '@/offline/hooks';
import type { LocalVisit } from '@/offline/types';
import { HIDDEN_VISIT_DESCRIPTION, VISIBILITY_OPTIONS } from '@/visits/labels';

/** Tells the owner who can see their visit, or why nobody else can. */
export function VisitStatus({ visit }: { visit: LocalVisit }) {
  const syncState = useVisitSyncState(visit.id);

  if (syncState === 'rejected') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message="This visit couldn’t be synced."
        actionLabel="Review"
        onPress={() => router.push('/pending-changes')}
      />
    );
  }
  if (syncState === 'waiting') {
    return <Banner icon="cloud-upload-outline" message="Saved on this phone, waiting to sync." />;
  }
  if (visit.hidden) {
    return <Banner tone="accent" icon="eye-off-outline" message={HIDDEN_VISIT_DESCRIPTION} />;
  }
  const { icon, description } = VISIBILITY_OPTIONS[visit.visibility];
  return <Banner icon={icon} message={description} />;
}
