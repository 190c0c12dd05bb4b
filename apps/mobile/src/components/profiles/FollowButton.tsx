import type { StyleProp, ViewStyle } from 'react-native';

import type { FollowState, ProfileRow } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { Button } from '@/components/ui';
import { useDevice } from '@/device';
import { useEnqueue } from '@/offline/hooks';
import { usePendingRelations } from '@/offline/overlays';
import { resolveFollowState } from '@/profiles/followState';

const LABELS: Record<FollowState, string> = {
  none: 'Follow',
  requested: 'Requested',
  following: 'Unfollow',
};

export function FollowButton({
  profile,
  style,
}: {
  profile: ProfileRow;
  style?: StyleProp<ViewStyle>;
}) {
  const me = useMe();
  const enqueue = useEnqueue();
  const { confirm } = useDevice();
  const { follows } = usePendingRelations();
  const { id, displayName, handle } = profile;
  const followState = resolveFollowState(profile, follows.get(id));
  const isRequest = followState === 'requested';

  async function toggleFollow() {
    const isFollowing = followState === 'none';
    if (!isFollowing && profile.approvesFollowers) {
      const isConfirmed = await confirm({
        title: isRequest ? 'Withdraw your request?' : `Unfollow ${displayName}?`,
        message: `To follow ${displayName} later, you’ll have to ask again.`,
        confirmLabel: isRequest ? 'Withdraw' : 'Unfollow',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    enqueue({ type: 'setFollow', profile: { id, displayName, handle }, isFollowing });
  }

  if (id === me.id) return null;
  return (
    <Button
      label={LABELS[followState]}
      aria-label={`${isRequest ? 'Requested to follow' : LABELS[followState]} ${displayName}`}
      variant={followState === 'none' ? 'primary' : 'secondary'}
      size="small"
      onPress={() => void toggleFollow()}
      style={style}
    />
  );
}
