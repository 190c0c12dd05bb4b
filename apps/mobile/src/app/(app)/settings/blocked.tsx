import { useBlockedProfiles } from '@/api/profiles';
import type { ProfileSummary } from '@/api/types';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { ProfileListItem } from '@/components/profiles/ProfileListItem';
import {
  BackHeader,
  Button,
  EmptyState,
  PagedList,
  RowsSkeleton,
  Screen,
  showToast,
  Toolbar,
} from '@/components/ui';
import { useEnqueue } from '@/offline/hooks';
import { usePendingRelations } from '@/offline/overlays';

export default function BlockedProfilesScreen() {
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
      <Toolbar>
        <SyncBanner />
      </Toolbar>
      <PagedList
        query={query}
        rows={[...queuedProfiles, ...storedProfiles]}
        renderRow={(profile) => (
          <ProfileListItem profile={profile} opensProfile={false}>
            <Button
              label="Unblock"
              aria-label={`Unblock ${profile.displayName}`}
              variant="secondary"
              size="small"
              onPress={() => unblockProfile(profile)}
            />
          </ProfileListItem>
        )}
        skeleton={<RowsSkeleton leading="avatar" rowCount={3} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="Nobody is blocked"
            message="You can block a member from their profile."
          />
        }
        errorTitle="The list didn’t load"
      />
    </Screen>
  );
}
