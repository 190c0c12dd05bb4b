import { router } from 'expo-router';

import { EmptyState, ErrorState, RowsSkeleton } from '@/components/ui';
import { useOwnData, useSyncNow, useSyncStatus } from '@/offline/hooks';

/** Shown while there is no saved café: the first sync is running or failed, or none is saved. */
export function NoEntriesState() {
  const { isLoaded } = useOwnData();
  const { error } = useSyncStatus();
  const syncNow = useSyncNow();

  if (!isLoaded) {
    return error ? (
      <ErrorState title="Your map didn’t load" error={error} onRetry={syncNow} />
    ) : (
      <RowsSkeleton leading="thumbnail" rowCount={2} />
    );
  }
  return (
    <EmptyState
      icon="map-marker-plus-outline"
      title="Start your map"
      message={'Your map is empty.\nFind a café in Explore.'}
      action={{ label: 'Explore cafés', onPress: () => router.navigate('/explore') }}
      secondaryAction={{ label: 'Import saved places', onPress: () => router.push('/import') }}
    />
  );
}
