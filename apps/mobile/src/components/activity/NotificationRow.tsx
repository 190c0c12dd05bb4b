import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import type { ActivityNotification } from '@/api/activity';
import { Avatar, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { formatElapsedTime } from '@/lib/elapsedTime';
import { LEFT_TO_RIGHT_MARK } from '@/lib/text';
import { createStyles } from '@/theme';

import { FollowRequestActions } from './FollowRequestActions';

const AVATAR_SIZE = 44;

const KINDS: Record<ActivityNotification['kind'], { icon: IconName; text: string }> = {
  follow: { icon: 'account-plus', text: 'started following you' },
  follow_request: { icon: 'account-clock', text: 'asked to follow you' },
  follow_approval: { icon: 'account-check', text: 'approved your follow request' },
  like: { icon: 'thumb-up', text: 'liked your visit to' },
  comment: { icon: 'comment', text: 'commented on your visit to' },
};

function getSubjectHref({ actor, kind, visitId }: ActivityNotification): Href {
  if (visitId === null) return `/members/${actor.id}`;
  return kind === 'comment' ? `/visits/${visitId}?section=comments` : `/visits/${visitId}`;
}

interface NotificationRowProps {
  notification: ActivityNotification;
  isNew: boolean;
  now: Date;
}

export function NotificationRow({ notification, isNew, now }: NotificationRowProps) {
  const styles = useStyles();
  const { actor, cafeName, commentText, kind } = notification;
  return (
    <View style={styles.row}>
      <View style={styles.columns}>
        <Touchable
          aria-label={`Profile of ${actor.displayName}`}
          onPress={() => router.push(`/members/${actor.id}`)}
        >
          <Avatar profile={actor} size={AVATAR_SIZE} />
          <View style={styles.kind}>
            <Icon name={KINDS[kind].icon} size={12} color="accent" />
          </View>
        </Touchable>
        <Touchable onPress={() => router.push(getSubjectHref(notification))} style={styles.texts}>
          <Text variant="callout" color="textSecondary">
            {LEFT_TO_RIGHT_MARK}
            <Text variant="calloutStrong">{actor.displayName}</Text> {KINDS[kind].text}
            {cafeName !== null && <Text variant="calloutStrong"> {cafeName}</Text>}
          </Text>
          {commentText !== null && (
            <Text variant="callout" numberOfLines={3}>
              “{commentText}”
            </Text>
          )}
          <Text variant="caption" color="textTertiary">
            {isNew && (
              <Text variant="captionStrong" color="accent">
                {'New · '}
              </Text>
            )}
            {formatElapsedTime(notification.createdAt, now)}
          </Text>
        </Touchable>
        {isNew && <View style={styles.unreadDot} />}
      </View>
      {kind === 'follow_request' && (
        <View style={styles.actions}>
          <FollowRequestActions profile={actor} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  kind: {
    position: 'absolute',
    right: -8,
    bottom: -8,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1, minHeight: size.touchTarget, gap: spacing.xxs },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: 7,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  actions: { marginLeft: AVATAR_SIZE + spacing.lg },
}));
