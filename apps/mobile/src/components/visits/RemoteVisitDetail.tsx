import { router } from 'expo-router';
import { View } from 'react-native';

import { useComments, useInteractions } from '@/api/interactions';
import type { ProfileSummary } from '@/api/types';
import { useVisit } from '@/api/visits';
import { useMe } from '@/auth/useAccount';
import {
  Avatar,
  BackHeader,
  ErrorState,
  Icon,
  IconButton,
  LoadingState,
  ScrollScreen,
  SkeletonBlock,
  Text,
  Touchable,
} from '@/components/ui';
import { usePendingRelations } from '@/offline/overlays';
import { openReportForm } from '@/reports/openReportForm';
import { createStyles, useTheme } from '@/theme';

import { VisitDetail } from './VisitDetail';
import { STAMP_SIZE } from './VisitHeading';
import { VisitUnavailable } from './VisitUnavailable';

/** A visit that is not in the viewer's own data, read from the server. */
export function RemoteVisitDetail({ visitId }: { visitId: string }) {
  const me = useMe();
  const { blocks } = usePendingRelations();
  const { data: visit, error, refetch } = useVisit(visitId);
  // Started here, so that they share the visit's round trip.
  useInteractions(visitId);
  useComments(visitId);

  // Checked first, because the cache still holds a visit that is no longer visible.
  if (error?.status === 404 || (visit && blocks.get(visit.profile.id))) {
    return (
      <ScrollScreen header={<BackHeader />}>
        <VisitUnavailable />
      </ScrollScreen>
    );
  }
  if (!visit) {
    return (
      <ScrollScreen header={<BackHeader />}>
        {error ? (
          <ErrorState title="The visit didn’t load" error={error} onRetry={refetch} />
        ) : (
          <VisitSkeleton />
        )}
      </ScrollScreen>
    );
  }

  return (
    <VisitDetail
      visit={visit}
      cafe={visit.cafe}
      ownerId={visit.profile.id}
      author={<VisitAuthor profile={visit.profile} />}
      actions={
        visit.profile.id !== me.id && (
          <IconButton
            icon="flag-outline"
            label="Report visit"
            onPress={() => openReportForm('visit', visitId)}
          />
        )
      }
    />
  );
}

function VisitAuthor({ profile }: { profile: ProfileSummary }) {
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      aria-label={profile.displayName}
      onPress={() => router.push(`/members/${profile.id}`)}
      style={styles.author}
    >
      <Avatar profile={profile} size={40} />
      <View style={styles.names}>
        <Text variant="bodyStrong">{profile.displayName}</Text>
        <Text variant="caption" color="textTertiary">
          @{profile.handle}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textTertiary" />
    </Touchable>
  );
}

function VisitSkeleton() {
  const styles = useStyles();
  const { radius } = useTheme();
  return (
    <LoadingState>
      <View style={styles.skeletonHeading}>
        <SkeletonBlock width={STAMP_SIZE} height={STAMP_SIZE} radius={radius.full} />
        <SkeletonBlock width={200} height={28} />
        <SkeletonBlock width={120} height={16} />
      </View>
      <SkeletonBlock height={220} radius={radius.card} />
    </LoadingState>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  author: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  names: { flex: 1 },
  skeletonHeading: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
}));
