import { useUpdateMe } from '@/auth/hooks';
import { useMe } from '@/auth/useAccount';
import { showToast, SwitchRow } from '@/components/ui';

export function ApproveFollowersRow() {
  const me = useMe();
  const updateMe = useUpdateMe();
  const pendingValue = updateMe.isPending ? updateMe.variables.approvesFollowers : undefined;
  return (
    <SwitchRow
      icon="account-lock-outline"
      label="Approve new followers"
      description="People have to ask first"
      value={pendingValue ?? me.approvesFollowers}
      disabled={updateMe.isPending}
      onChange={(approvesFollowers) =>
        updateMe.mutate(
          { approvesFollowers },
          { onError: (error) => showToast(`Not changed. ${error.message}`) },
        )
      }
    />
  );
}
