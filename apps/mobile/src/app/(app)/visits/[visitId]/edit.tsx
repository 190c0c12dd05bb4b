import { useLocalSearchParams } from 'expo-router';

import { OwnDataBoundary } from '@/components/offline/OwnDataBoundary';
import { CloseHeader, Screen } from '@/components/ui';
import { VisitForm } from '@/components/visits/VisitForm';
import { VisitUnavailable } from '@/components/visits/VisitUnavailable';
import { navigateBack } from '@/lib/navigation';
import { useOwnVisit } from '@/visits/useOwnVisit';

export default function EditVisitScreen() {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const ownVisit = useOwnVisit(visitId);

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
