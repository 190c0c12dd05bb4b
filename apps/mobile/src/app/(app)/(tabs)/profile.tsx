import { router } from 'expo-router';

import { useProfile } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { ActivityButton } from '@/components/activity/ActivityButton';
import { OwnDataBoundary } from '@/components/offline/OwnDataBoundary';
import { OwnProfileHeader } from '@/components/profiles/OwnProfileHeader';
import { OwnVisitRow } from '@/components/profiles/OwnVisitRow';
import { EmptyState, IconButton, List, Screen, TitleHeader } from '@/components/ui';
import { useSyncNow } from '@/offline/hooks';
import { countPassport } from '@/passport/stamps';
import { useStamps } from '@/passport/useStamps';

export default function ProfileScreen() {
  const me = useMe();
  const profile = useProfile(me.id);
  const stamps = useStamps();
  const syncNow = useSyncNow();
  return (
    <Screen>
      <TitleHeader
        title="Profile"
        actions={
          <>
            <ActivityButton />
            <IconButton
              icon="cog-outline"
              label="Settings"
              onPress={() => router.push('/settings')}
            />
          </>
        }
      />
      <OwnDataBoundary errorTitle="Your profile didn’t load">
        <List
          data={stamps}
          keyExtractor={({ visit }) => visit.id}
          renderItem={({ item }) => <OwnVisitRow {...item} />}
          onRefresh={() => Promise.all([syncNow(), profile.refetch()])}
          ListHeaderComponent={
            <OwnProfileHeader profile={profile.data} passportCounts={countPassport(stamps)} />
          }
          ListEmptyComponent={
            <EmptyState
              icon="coffee-outline"
              title="No visits yet"
              message="The cafés you visit will be listed here."
              action={{ label: 'Find a café', onPress: () => router.navigate('/explore') }}
            />
          }
        />
      </OwnDataBoundary>
    </Screen>
  );
}
