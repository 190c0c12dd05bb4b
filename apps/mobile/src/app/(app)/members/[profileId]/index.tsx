import { useLocalSearchParams } from 'expo-router';

import { useProfile, useProfileVisits } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { VisitCard } from '@/components/feed/VisitCard';
import { VisitCardsSkeleton } from '@/components/feed/VisitCardsSkeleton';
import { ProfileHeader } from '@/components/profiles/ProfileHeader';
import { ProfileSkeleton } from '@/components/profiles/ProfileSkeleton';
import {
  BackHeader,
  EmptyState,
  ErrorState,
  IconButton,
  PagedList,
  Screen,
  ScrollScreen,
} from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { usePendingRelations } from '@/offline/overlays';
import { openReportForm } from '@/reports/openReportForm';

export default function ProfileDetailScreen() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const me = useMe();
  const { data: profile, error, refetch } = useProfile(profileId);
  const visits = useProfileVisits(profileId);
  const { blocks } = usePendingRelations();

  function refetchAll() {
    return Promise.all([refetch(), visits.refetch()]);
  }

  // Checked before the data, because a cached profile outlives a block or a deletion.
  if (error?.status === 404 || blocks.get(profileId)) {
    return (
      <ScrollScreen header={<BackHeader />}>
        <EmptyState
          icon="account-off-outline"
          title="Profile not available"
          message="The account is gone, or it isn’t visible to you."
          action={{ label: 'Close', onPress: navigateBack }}
        />
      </ScrollScreen>
    );
  }
  if (!profile) {
    return (
      <ScrollScreen header={<BackHeader />}>
        {error ? (
          <ErrorState title="The profile didn’t load" error={error} onRetry={refetchAll} />
        ) : (
          <ProfileSkeleton />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <BackHeader
        actions={
          profileId !== me.id && (
            <IconButton
              icon="flag-outline"
              label="Report member"
              onPress={() => openReportForm('profile', profileId)}
            />
          )
        }
      />
      <PagedList
        query={visits}
        renderRow={(visit) => <VisitCard visit={visit} />}
        getItemType={(visit) => visit.photos.length}
        separator="gap"
        onRefresh={refetchAll}
        header={<ProfileHeader profile={profile} />}
        skeleton={<VisitCardsSkeleton />}
        empty={
          <EmptyState
            icon="coffee-outline"
            title="No visits to show"
            message="Visits shared with you will appear here."
          />
        }
        errorTitle="The visits didn’t load"
      />
    </Screen>
  );
}
