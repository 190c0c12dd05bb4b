import { router } from 'expo-router';

import { ApproveFollowersRow } from '@/components/settings/ApproveFollowersRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { BackHeader, MenuRow, ScrollScreen } from '@/components/ui';
import { formatCount } from '@/lib/plural';
import { useSyncStatus } from '@/offline/hooks';

export default function SettingsScreen() {
  const { unsyncedCount } = useSyncStatus();
  return (
    <ScrollScreen header={<BackHeader title="Settings" />}>
      <SettingsSection label="Privacy">
        <ApproveFollowersRow />
        <MenuRow
          icon="account-cancel-outline"
          label="Blocked members"
          onPress={() => router.push('/settings/blocked')}
        />
      </SettingsSection>
      <SettingsSection label="Your data">
        <MenuRow
          icon="cloud-sync-outline"
          label="Pending changes"
          description={
            unsyncedCount > 0
              ? `${formatCount(unsyncedCount, 'change')} not synced yet`
              : 'Everything is synced'
          }
          onPress={() => router.push('/pending-changes')}
        />
        <MenuRow
          icon="tray-arrow-down"
          label="Import cafés"
          description="From Google Maps or a spreadsheet"
          onPress={() => router.push('/import')}
        />
        <MenuRow
          icon="tray-arrow-up"
          label="Export my data"
          description="Visits, photos and saved cafés"
          onPress={() => router.push('/export')}
        />
      </SettingsSection>
      <SettingsSection label="Cupstamp">
        <MenuRow
          icon="information-outline"
          label="About and credits"
          onPress={() => router.push('/settings/about')}
        />
      </SettingsSection>
      <SettingsSection label="Account">
        <SignOutRow />
        <MenuRow
          icon="trash-can-outline"
          label="Delete account"
          isDestructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
