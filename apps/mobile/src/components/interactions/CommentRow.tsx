import { router } from 'expo-router';
import { View } from 'react-native';

import type { VisitComment } from '@/api/interactions';
import { useMe } from '@/auth/useAccount';
import {
  Avatar,
  IconButton,
  showActionMenu,
  Tag,
  Text,
  Touchable,
  type MenuAction,
} from '@/components/ui';
import { useDevice } from '@/device';
import { formatElapsedTime } from '@/lib/elapsedTime';
import { useEnqueue } from '@/offline/hooks';
import { openReportForm } from '@/reports/openReportForm';
import { createStyles } from '@/theme';

const AVATAR_SIZE = 32;

interface CommentRowProps {
  comment: VisitComment;
  visitId: string;
  isOwnVisit: boolean;
  now: Date;
}

export function CommentRow({ comment, visitId, isOwnVisit, now }: CommentRowProps) {
  const styles = useStyles();
  const enqueue = useEnqueue();
  const { confirm } = useDevice();
  const { profile } = comment;
  const isOwnComment = useMe().id === profile.id;

  async function deleteComment() {
    const isConfirmed = await confirm({
      title: 'Delete this comment?',
      message: 'It will be gone for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) enqueue({ type: 'deleteComment', visitId, commentId: comment.id });
  }

  function showMenu() {
    const actions: MenuAction[] = [];
    if (!isOwnComment) {
      actions.push({
        label: 'Report comment',
        icon: 'flag-outline',
        onPress: () => openReportForm('comment', comment.id),
      });
    }
    if (isOwnComment || isOwnVisit) {
      actions.push({
        label: 'Delete comment',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => void deleteComment(),
      });
    }
    showActionMenu({
      title: isOwnComment ? 'Your comment' : `Comment by ${profile.displayName}`,
      actions,
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Touchable onPress={() => router.push(`/members/${profile.id}`)} style={styles.author}>
          <Avatar profile={profile} size={AVATAR_SIZE} />
          <View style={styles.byline}>
            <Text variant="calloutStrong" numberOfLines={1} style={styles.name}>
              {profile.displayName}
            </Text>
            <Text variant="caption" color="textTertiary" style={styles.time}>
              {formatElapsedTime(comment.createdAt, now)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="dots-horizontal"
          label={`Options for the comment by ${profile.displayName}`}
          variant="plain"
          color="textTertiary"
          onPress={showMenu}
        />
      </View>
      <View style={styles.body}>
        <Text variant="callout" selectable>
          {comment.text}
        </Text>
        {comment.hidden && (
          <Tag label="Hidden by a moderator" icon="eye-off-outline" tone="danger" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingBottom: spacing.md },
  header: { flexDirection: 'row', marginRight: -spacing.sm },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  body: { gap: spacing.xs, marginTop: -spacing.sm, marginLeft: AVATAR_SIZE + spacing.md },
}));
