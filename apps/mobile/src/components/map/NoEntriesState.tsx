import { router } from 'expo-router';

import { OwnDataBoundary } from '@/components/offline/OwnDataBoundary';
import { EmptyState } from '@/components/ui';

export function NoEntriesState() {
  return (
    <OwnDataBoundary errorTitle="Your map didn’t load">
      <EmptyState
        icon="map-marker-plus-outline"
        title="Your map is empty."
        message="Find a café in Explore."
        action={{ label: 'Explore cafés', onPress: () => router.navigate('/explore') }}
        secondaryAction={{ label: 'Import saved places', onPress: () => router.push('/import') }}
      />
    </OwnDataBoundary>
  );
}
