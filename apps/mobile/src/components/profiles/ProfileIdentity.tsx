import { router, type Href } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import type { ProfileSummary } from '@/api/types';
import { Avatar, Text, Touchable } from '@/components/ui';
import { formatNumber, pluralizeNoun } from '@/lib/plural';
import { createStyles } from '@/theme';

export const PROFILE_AVATAR_SIZE = 72;
/** With less width than this, multiplied by the text scale, the details wrap under the avatar. */
const MIN_DETAILS_WIDTH = 170;
const LONG_NAME_LENGTH = 20;

interface ProfileIdentityProps {
  profile: ProfileSummary;
  /** The counts are undefined until they have loaded. */
  followerCount: number | undefined;
  followingCount: number | undefined;
  followsViewer?: boolean;
}

export function ProfileIdentity({
  profile,
  followerCount,
  followingCount,
  followsViewer,
}: ProfileIdentityProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isNameLong = profile.displayName.length > LONG_NAME_LENGTH;
  return (
    <View style={styles.row}>
      <Avatar profile={profile} size={PROFILE_AVATAR_SIZE} />
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
        <Text role="heading" variant={isNameLong ? 'subtitle' : 'headline'}>
          {profile.displayName}
        </Text>
        <Text variant="callout" color="textSecondary">
          @{profile.handle}
          {followsViewer && ' · follows you'}
        </Text>
        <View style={styles.counts}>
          <CountLink
            count={followerCount}
            noun={pluralizeNoun(followerCount ?? 0, 'follower')}
            href={`/members/${profile.id}/followers`}
          />
          <CountLink
            count={followingCount}
            noun="following"
            href={`/members/${profile.id}/following`}
          />
        </View>
      </View>
    </View>
  );
}

function CountLink({ count, noun, href }: { count?: number; noun: string; href: Href }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.push(href)} style={styles.countLink}>
      <Text variant="caption" color="textTertiary">
        <Text variant="captionStrong">{count === undefined ? '–' : formatNumber(count)}</Text>{' '}
        {noun}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  details: { flexGrow: 1, flexShrink: 1 },
  // The negative margin keeps full-height touch targets from spreading the three lines apart.
  counts: { flexDirection: 'row', gap: spacing.md, marginVertical: -10 },
  countLink: {
    flexShrink: 1,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
}));
