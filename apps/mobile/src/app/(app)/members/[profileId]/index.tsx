import { useLocalSearchParams } from 'expo-router';

import { useProfile, useProfileVisits } from '@/api/profiles';
import { VisitCard } from '@/components/feed/VisitCard';
import { VisitCardsSkeleton } from '@/components/feed/VisitCardsSkeleton';
import { MemberHeader, MemberSkeleton } from '@/components/profiles/MemberHeader';
import { MemberMenuButton } from '@/components/profiles/MemberMenuButton';
import { BackHeader, EmptyState, ErrorState, PagedList, Screen } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { usePendingRelations } from '@/offline/overlays';

export default function MemberScreen() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const { data: profile, error, refetch } = useProfile(profileId);
  const visits = useProfileVisits(profileId);
  const { blocks } = usePendingRelations();

  function refetchAll() {
    return Promise.all([refetch(), visits.refetch()]);
  }

  // Checked before the data, because a cached profile outlives a block or a deletion.
  if (error?.status === 404 || blocks.get(profileId)) {
    return (
      <Screen>
        <BackHeader />
        <EmptyState
          icon="account-off-outline"
          title="Profile not available"
          message="The account is gone, or it isn’t visible to you."
          action={{ label: 'Close', onPress: navigateBack }}
        />
      </Screen>
    );
  }
  if (!profile) {
    return (
      <Screen>
        <BackHeader />
        {error ? (
          <ErrorState title="The profile didn’t load" error={error} onRetry={refetchAll} />
        ) : (
          <MemberSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <BackHeader actions={<MemberMenuButton profile={profile} />} />
      <PagedList
        query={visits}
        renderRow={(visit) => <VisitCard visit={visit} />}
        separator="gap"
        onRefresh={refetchAll}
        header={<MemberHeader profile={profile} />}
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
