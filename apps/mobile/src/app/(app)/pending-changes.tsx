import { PendingChangeList } from '@/components/offline/PendingChangeList';
import { BackHeader, Banner, Screen, Toolbar } from '@/components/ui';
import { useSyncNow, useSyncStatus } from '@/offline/hooks';

export default function PendingChangesScreen() {
  const { isOffline, waitingCount } = useSyncStatus();
  const syncNow = useSyncNow();

  return (
    <Screen>
      <BackHeader title="Pending changes" />
      {isOffline && waitingCount > 0 && (
        <Toolbar>
          <Banner
            icon="cloud-off-outline"
            message="You’re offline. Your changes are safe on this phone."
            actionLabel="Sync now"
            onPress={() => void syncNow()}
          />
        </Toolbar>
      )}
      <PendingChangeList />
    </Screen>
  );
}
