import { useBlockedProfiles } from '@/api/profiles';
import type { ProfileSummary } from '@/api/types';
import { MemberRow } from '@/components/profiles/MemberRow';
import {
  BackHeader,
  Button,
  EmptyState,
  PagedList,
  RowsSkeleton,
  Screen,
  showToast,
} from '@/components/ui';
import { useEnqueue } from '@/offline/hooks';
import { usePendingRelations } from '@/offline/overlays';

export default function BlockedMembersScreen() {
  const query = useBlockedProfiles();
  const enqueue = useEnqueue();
  const { blocks, blockedProfiles: queuedProfiles } = usePendingRelations();
  const storedProfiles = query.data?.filter(({ id }) => !blocks.has(id)) ?? [];

  function unblockProfile(profile: ProfileSummary) {
    enqueue({ type: 'setBlock', profile, isBlocked: false });
    showToast(`You unblocked ${profile.displayName}.`);
  }

  return (
    <Screen>
      <BackHeader title="Blocked members" />
      <PagedList
        query={query}
        rows={[...queuedProfiles, ...storedProfiles]}
        renderRow={(profile) => (
          <MemberRow profile={profile} opensProfile={false}>
            <Button
              label="Unblock"
              aria-label={`Unblock ${profile.displayName}`}
              variant="secondary"
              size="small"
              onPress={() => unblockProfile(profile)}
            />
          </MemberRow>
        )}
        skeleton={<RowsSkeleton leading="avatar" rowCount={3} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="Nobody is blocked"
            message="Block someone from their profile, and you won’t see each other anywhere in Cupstamp."
          />
        }
        errorTitle="The list didn’t load"
      />
    </Screen>
  );
}
