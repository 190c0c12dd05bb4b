import { useFollowRequests } from '@/api/activity';
import { FollowRequestActions } from '@/components/activity/FollowRequestActions';
import { SectionLabel } from '@/components/ui';

import { ProfileListItem } from './ProfileListItem';

/** The first page of follow requests, above the follower list. It refills as they are answered. */
export function FollowRequestSection() {
  const { data: requesters = [] } = useFollowRequests();
  if (requesters.length === 0) return null;
  return (
    <>
      <SectionLabel label="Requests" />
      {requesters.map((profile) => (
        <ProfileListItem key={profile.id} profile={profile}>
          <FollowRequestActions profile={profile} />
        </ProfileListItem>
      ))}
      <SectionLabel label="Approved" />
    </>
  );
}
