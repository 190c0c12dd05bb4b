import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useComments, useInteractions, type VisitComment } from '@/api/interactions';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { PagedList, RowsSkeleton, SectionLabel, Text } from '@/components/ui';
import { useNow } from '@/lib/useNow';
import { createStyles } from '@/theme';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { InteractionBar } from './InteractionBar';
import { useCommentRows } from './useCommentRows';

const NO_INTERACTIONS = { likeCount: 0, commentCount: 0, isLiked: false };

interface CommentThreadProps {
  visitId: string;
  isOwnVisit: boolean;
  header: ReactNode;
}

export function CommentThread({ visitId, isOwnVisit, header }: CommentThreadProps) {
  const styles = useStyles();
  const now = useNow();
  const listRef = useRef<FlashListRef<VisitComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // How far the composer rises with the keyboard. The list ends above it.
  const composerOffset = Math.max(keyboardHeight - useSafeAreaInsets().bottom, 0);

  const interactionsQuery = useInteractions(visitId);
  const commentsQuery = useComments(visitId);
  const comments = useCommentRows(visitId, commentsQuery.data ?? []);
  const interactions = interactionsQuery.data ?? NO_INTERACTIONS;
  const hasAllComments = commentsQuery.data !== undefined && !commentsQuery.hasNextPage;
  const commentCount = hasAllComments ? comments.length : interactions.commentCount;

  // With `?section=comments`, the list opens scrolled past the visit.
  const { section } = useLocalSearchParams<{ section?: string }>();
  const [headerHeight, setHeaderHeight] = useState(0);
  const initialOffset = section === 'comments' && !commentsQuery.isPending ? headerHeight : 0;
  useEffect(() => {
    if (initialOffset === 0) return;
    listRef.current?.scrollToOffset({ offset: initialOffset, animated: true });
  }, [initialOffset]);

  return (
    <>
      <View style={[styles.list, { marginBottom: composerOffset }]}>
        <PagedList
          ref={listRef}
          query={commentsQuery}
          rows={comments}
          renderRow={(comment) => (
            <CommentRow comment={comment} visitId={visitId} isOwnVisit={isOwnVisit} now={now} />
          )}
          separator="none"
          onRefresh={() => Promise.all([interactionsQuery.refetch(), commentsQuery.refetch()])}
          header={
            <>
              <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
                {header}
              </View>
              <View style={styles.summary}>
                <InteractionBar
                  visitId={visitId}
                  interactions={{ ...interactions, commentCount }}
                  onPressComments={() => inputRef.current?.focus()}
                />
                <SyncBanner />
                <SectionLabel label="Comments" />
              </View>
            </>
          }
          skeleton={<RowsSkeleton leading="avatar" rowCount={2} />}
          empty={
            <Text variant="callout" color="textTertiary">
              No comments yet. Start the conversation.
            </Text>
          }
          errorTitle="The comments didn’t load."
          isErrorCompact
        />
      </View>
      <CommentComposer
        visitId={visitId}
        inputRef={inputRef}
        // The new comment is laid out by the next frame.
        onSend={() => requestAnimationFrame(() => listRef.current?.scrollToEnd())}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flex: 1 },
  summary: { gap: spacing.sm, paddingVertical: spacing.sm },
}));
