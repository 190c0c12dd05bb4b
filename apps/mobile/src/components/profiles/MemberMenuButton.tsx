import type { ProfileSummary } from '@/api/types';
import { useMe } from '@/auth/useAccount';
import { IconButton, showActionMenu } from '@/components/ui';
import { openReportForm } from '@/reports/openReportForm';

import { useBlockProfile } from './useBlockProfile';

export function MemberMenuButton({ profile }: { profile: ProfileSummary }) {
  const me = useMe();
  const blockProfile = useBlockProfile();

  function openMenu() {
    showActionMenu({
      title: profile.displayName,
      actions: [
        {
          label: 'Report member',
          icon: 'flag-outline',
          onPress: () => openReportForm('profile', profile.id),
        },
        {
          label: 'Block member',
          icon: 'account-cancel-outline',
          isDestructive: true,
          onPress: () => void blockProfile(profile),
        },
      ],
    });
  }

  if (profile.id === me.id) return null;
  return <IconButton icon="dots-horizontal" label="Profile options" onPress={openMenu} />;
}
