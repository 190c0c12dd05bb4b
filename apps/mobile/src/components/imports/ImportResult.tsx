import { router } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState, useAnnouncement } from '@/components/ui';
import { formatCount } from '@/lib/plural';
import { useSyncNow } from '@/offline/hooks';
import { useImportStore } from '@/stores/importStore';

export function ImportResult({ savedCount }: { savedCount: number }) {
  const closeImport = useImportStore((state) => state.closeImport);
  const syncNow = useSyncNow();
  const title = savedCount > 0 ? `${formatCount(savedCount, 'café')} imported` : 'Nothing changed';
  useAnnouncement(title);

  useEffect(() => {
    // The socket's event starts a sync too, but the socket may be down.
    void syncNow();
  }, [syncNow]);
  useEffect(() => closeImport, [closeImport]);

  return (
    <EmptyState
      icon="map-marker-check-outline"
      title={title}
      message={
        savedCount > 0
          ? 'Your map is up to date, notes included.'
          : 'Everything you chose was already on your map.'
      }
      action={{ label: 'Show my map', onPress: () => router.dismissTo('/') }}
      secondaryAction={{ label: 'Import another file', onPress: closeImport }}
    />
  );
}
