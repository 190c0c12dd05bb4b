import { useFollowRequests } from '@/api/activity';
import { FollowRequestActions } from '@/components/activity/FollowRequestActions';
import { SectionLabel } from '@/components/ui';

import { MemberRow } from './MemberRow';

/** The first page of follow requests, above the follower list. It refills as they are answered. */
export function FollowRequestSection() {
  const { data: requesters = [] } = useFollowRequests();
  if (requesters.length === 0) return null;
  return (
    <>
      <SectionLabel label="Requests" />
      {requesters.map((profile) => (
        <MemberRow key={profile.id} profile={profile}>
          <FollowRequestActions profile={profile} />
        </MemberRow>
      ))}
      <SectionLabel label="Approved" />
    </>
  );
}
