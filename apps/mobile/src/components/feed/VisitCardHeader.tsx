import { router } from 'expo-router';
import { View } from 'react-native';

import type { FeedVisit } from '@/api/feeds';
import {
  Avatar,
  IconButton,
  showActionMenu,
  Text,
  Touchable,
  type MenuAction,
} from '@/components/ui';
import { formatRelativeDate } from '@/lib/calendarDate';
import { capitalizeText } from '@/lib/text';
import { openReportForm } from '@/reports/openReportForm';
import { createStyles } from '@/theme';

function getMenuActions({ id, photos, profile }: FeedVisit, isOwnVisit: boolean): MenuAction[] {
  const viewAction: MenuAction = {
    label: 'View visit',
    icon: 'coffee-outline',
    onPress: () => router.push(`/visits/${id}`),
  };
  if (isOwnVisit) {
    return [
      viewAction,
      {
        label: 'Edit visit',
        icon: 'pencil-outline',
        onPress: () => router.push(`/visits/${id}/edit`),
      },
    ];
  }
  const photoActions = photos.map<MenuAction>((photo, index) => ({
    label: photos.length > 1 ? `Report photo ${index + 1}` : 'Report photo',
    icon: 'image-outline',
    onPress: () => openReportForm('photo', photo.id),
  }));
  return [
    viewAction,
    { label: 'Report visit', icon: 'flag-outline', onPress: () => openReportForm('visit', id) },
    ...photoActions,
    {
      label: 'Report member',
      icon: 'account-alert-outline',
      onPress: () => openReportForm('profile', profile.id),
    },
  ];
}

export function VisitCardHeader({ visit, isOwnVisit }: { visit: FeedVisit; isOwnVisit: boolean }) {
  const styles = useStyles();
  const { cafe, drink, profile } = visit;
  const date = formatRelativeDate(visit.visitedOn);
  return (
    <View style={styles.header}>
      <Touchable onPress={() => router.push(`/members/${profile.id}`)} style={styles.author}>
        <Avatar profile={profile} size={36} />
        <View style={styles.texts}>
          <Text variant="calloutStrong" numberOfLines={1}>
            {profile.displayName}
          </Text>
          <Text variant="caption" color="textTertiary">
            {drink ? `${drink} · ${date}` : capitalizeText(date)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={`Options for the visit to ${cafe.name}`}
        variant="plain"
        color="textTertiary"
        onPress={() =>
          showActionMenu({ title: cafe.name, actions: getMenuActions(visit, isOwnVisit) })
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The margin aligns the menu's glyph, not its touch target, with the card's content.
  header: { flexDirection: 'row', marginRight: -10 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
