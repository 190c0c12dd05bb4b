import { router } from 'expo-router';
import { View } from 'react-native';

import type { Visit } from '@/api/visits';
import { Avatar, IconButton, showActionMenu, Text, Touchable } from '@/components/ui';
import { VisitScores } from '@/components/visits/VisitScores';
import { formatRelativeDate } from '@/lib/calendarDate';
import { capitalizeText } from '@/lib/text';
import { useToday } from '@/lib/useToday';
import { openReportForm } from '@/reports/openReportForm';
import { createStyles } from '@/theme';

const AVATAR_SIZE = 36;

/** Another member's visit on a café's page. */
export function VisitNote({ visit }: { visit: Visit }) {
  const styles = useStyles();
  const today = useToday();
  const { id, profile, drink, visitedOn, note } = visit;
  const details = [drink, formatRelativeDate(visitedOn, today)].filter(Boolean).join(' · ');
  const openVisit = () => router.push(`/visits/${id}`);

  function showMenu() {
    showActionMenu({
      title: `${profile.displayName}’s visit`,
      actions: [
        { label: 'Open visit', icon: 'comment-text-outline', onPress: openVisit },
        { label: 'Report', icon: 'flag-outline', onPress: () => openReportForm('visit', id) },
      ],
    });
  }

  return (
    <View style={styles.note}>
      <View style={styles.header}>
        <Touchable onPress={() => router.push(`/members/${profile.id}`)} style={styles.author}>
          <Avatar profile={profile} size={AVATAR_SIZE} />
          <View style={styles.names}>
            <Text variant="calloutStrong" numberOfLines={1}>
              {profile.displayName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {capitalizeText(details)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="dots-horizontal"
          label={`More on ${profile.displayName}’s visit`}
          variant="plain"
          color="textTertiary"
          onPress={showMenu}
        />
      </View>
      <Touchable onPress={openVisit} style={styles.body}>
        {note !== null && (
          <Text variant="callout" color="textSecondary">
            {note}
          </Text>
        )}
        <VisitScores visit={visit} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  note: { paddingTop: spacing.sm },
  header: { flexDirection: 'row', marginRight: -spacing.md },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  body: {
    minHeight: size.touchTarget,
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingLeft: AVATAR_SIZE + spacing.md,
  },
}));
