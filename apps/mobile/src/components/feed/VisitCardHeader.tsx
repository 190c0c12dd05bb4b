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
import { useToday } from '@/lib/useToday';
import { openReportForm } from '@/reports/openReportForm';
import { createStyles } from '@/theme';

interface VisitCardHeaderProps {
  visit: FeedVisit;
  isOwnVisit: boolean;
  onOpenVisit: () => void;
}

function getMenuActions({ visit, isOwnVisit, onOpenVisit }: VisitCardHeaderProps): MenuAction[] {
  const { id, photos, profile } = visit;
  const viewAction: MenuAction = {
    label: 'View visit',
    icon: 'coffee-outline',
    onPress: onOpenVisit,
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

export function VisitCardHeader(props: VisitCardHeaderProps) {
  const styles = useStyles();
  const today = useToday();
  const { cafe, drink, profile, visitedOn } = props.visit;
  const date = formatRelativeDate(visitedOn, today);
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
        onPress={() => showActionMenu({ title: cafe.name, actions: getMenuActions(props) })}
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
