import { useSignOut } from '@/auth/hooks';
import { useMe } from '@/auth/useAccount';
import { MenuRow } from '@/components/ui';
import { useDevice } from '@/device';
import { formatCount } from '@/lib/plural';
import { useSyncStatus } from '@/offline/hooks';

export function SignOutRow() {
  const me = useMe();
  const signOut = useSignOut();
  const { confirm } = useDevice();
  const { unsyncedCount } = useSyncStatus();

  async function confirmSignOut() {
    const hasUnsyncedChanges = unsyncedCount > 0;
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: hasUnsyncedChanges
        ? `You’ll lose ${formatCount(unsyncedCount, 'change')} that this phone hasn’t synced yet.`
        : 'Your map and passport will be here when you sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: hasUnsyncedChanges,
    });
    if (isConfirmed) signOut();
  }

  return (
    <MenuRow
      icon="logout"
      label="Sign out"
      description={me.email}
      trailingIcon={null}
      onPress={() => void confirmSignOut()}
    />
  );
}
