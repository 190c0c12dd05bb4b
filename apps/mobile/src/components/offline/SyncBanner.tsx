import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { formatCount } from '@/lib/plural';
import { useSyncStatus } from '@/offline/hooks';

function openPendingChanges() {
  router.push('/pending-changes');
}

function getOfflineMessage(waitingCount: number): string {
  return waitingCount === 0
    ? 'You’re offline. Showing what’s on your phone.'
    : `You’re offline. ${formatCount(waitingCount, 'change')} will sync later.`;
}

/** Renders nothing while the app is online and no change has been rejected. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { isOffline, waitingCount, rejectedCount } = useSyncStatus();
  if (!isOffline && rejectedCount === 0) return null;

  return (
    <View style={style}>
      {rejectedCount > 0 ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`${formatCount(rejectedCount, 'change needs', 'changes need')} your attention.`}
          onPress={openPendingChanges}
        />
      ) : (
        <Banner
          icon="cloud-off-outline"
          message={getOfflineMessage(waitingCount)}
          onPress={waitingCount > 0 ? openPendingChanges : undefined}
        />
      )}
    </View>
  );
}
