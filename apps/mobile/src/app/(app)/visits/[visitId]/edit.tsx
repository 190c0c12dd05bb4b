import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { OwnDataBoundary } from '@/components/offline/OwnDataBoundary';
import { CloseHeader, Screen } from '@/components/ui';
import { VisitForm } from '@/components/visits/VisitForm';
import { VisitUnavailable } from '@/components/visits/VisitUnavailable';
import { navigateBack } from '@/lib/navigation';
import { useOwnData } from '@/offline/hooks';
import { useVisitDraftStore } from '@/stores/visitDraftStore';
import { useOwnVisit } from '@/visits/useOwnVisit';

export default function EditVisitScreen() {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const ownVisit = useOwnVisit(visitId);
  const isDeleted = useOwnData().isLoaded && !ownVisit;
  const removeDraft = useVisitDraftStore((state) => state.removeDraft);

  useEffect(() => {
    if (isDeleted) removeDraft(`/visits/${visitId}/edit`);
  }, [isDeleted, removeDraft, visitId]);

  if (ownVisit) return <VisitForm key={visitId} {...ownVisit} onSaved={navigateBack} />;
  return (
    <Screen>
      <CloseHeader title="Edit visit" />
      <OwnDataBoundary errorTitle="The visit didn’t load">
        <VisitUnavailable />
      </OwnDataBoundary>
    </Screen>
  );
}
