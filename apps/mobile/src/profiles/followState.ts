import type { FollowState, ProfileDetail, ProfileRow } from '@/api/profiles';

/** Applies a queued follow (`true`) or unfollow (`false`) to the state that the server reported. */
export function resolveFollowState(
  { followState, approvesFollowers }: Pick<ProfileRow, 'followState' | 'approvesFollowers'>,
  pendingFollow: boolean | undefined,
): FollowState {
  if (pendingFollow === false) return 'none';
  if (pendingFollow && followState === 'none') return approvesFollowers ? 'requested' : 'following';
  return followState;
}

/** Adds the viewer's queued follow to `followerCount`, or subtracts their queued unfollow. */
export function resolveFollowerCount(
  profile: ProfileDetail,
  pendingFollow: boolean | undefined,
): number {
  const wasFollower = profile.followState === 'following';
  const isFollower = resolveFollowState(profile, pendingFollow) === 'following';
  return profile.followerCount + Number(isFollower) - Number(wasFollower);
}
