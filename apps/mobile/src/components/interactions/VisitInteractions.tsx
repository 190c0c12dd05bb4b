import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useComments, useInteractions, type VisitComment } from '@/api/interactions';
import { useMe } from '@/auth/useAccount';
import { PagedList, SectionLabel } from '@/components/ui';
import { useNow } from '@/hours/useNow';
import { useOwnData, useVisitSyncState } from '@/offline/hooks';
import { createStyles } from '@/theme';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { CommentsPlaceholder } from './CommentsPlaceholder';
import { InteractionBar } from './InteractionBar';
import { useCommentRows } from './useCommentRows';

const NO_INTERACTIONS = { likeCount: 0, commentCount: 0, isLiked: false };

interface VisitInteractionsProps {
  visitId: string;
  ownerId: string;
  /** The visit itself, which scrolls with its comments. */
  header: ReactNode;
}

/** The scrolling body of a visit's screen. A private or unsynced visit shows `header` alone. */
export function VisitInteractions({ visitId, ownerId, header }: VisitInteractionsProps) {
  const styles = useStyles();
  const now = useNow();
  const listRef = useRef<FlashListRef<VisitComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  const isOwnVisit = useMe().id === ownerId;
  const isPrivate = useOwnData().visits.get(visitId)?.visibility === 'private';
  const isShared = useVisitSyncState(visitId) === 'synced' && !isPrivate;
  const interactionsQuery = useInteractions(visitId, isShared);
  const commentsQuery = useComments(visitId, isShared);
  const comments = useCommentRows(visitId, commentsQuery.data ?? []);
  const interactions = interactionsQuery.data ?? NO_INTERACTIONS;
  const hasAllComments = commentsQuery.data !== undefined && !commentsQuery.hasNextPage;
  const commentCount = hasAllComments ? comments.length : interactions.commentCount;
  const placeholder = <CommentsPlaceholder query={commentsQuery} />;

  const refetchAll = () => Promise.all([interactionsQuery.refetch(), commentsQuery.refetch()]);
  // The new comment is laid out by the next frame.
  const scrollToNewComment = () => requestAnimationFrame(() => listRef.current?.scrollToEnd());

  return (
    <>
      <View style={[styles.list, { marginBottom: Math.max(keyboardHeight - insets.bottom, 0) }]}>
        <PagedList
          ref={listRef}
          query={commentsQuery}
          rows={isShared ? comments : []}
          renderRow={(comment) => (
            <CommentRow comment={comment} visitId={visitId} isOwnVisit={isOwnVisit} now={now} />
          )}
          separator="none"
          onRefresh={isShared ? refetchAll : undefined}
          header={
            <>
              {header}
              {isShared && (
                <View style={styles.summary}>
                  <InteractionBar
                    visitId={visitId}
                    interactions={{ ...interactions, commentCount }}
                    onPressComments={() => inputRef.current?.focus()}
                  />
                  <SectionLabel label="Comments" />
                </View>
              )}
            </>
          }
          skeleton={placeholder}
          empty={placeholder}
          errorTitle="The comments didn’t load"
          ListEmptyComponent={isShared ? placeholder : null}
        />
      </View>
      {isShared && (
        <CommentComposer visitId={visitId} inputRef={inputRef} onSend={scrollToNewComment} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flex: 1 },
  summary: { gap: spacing.sm, paddingVertical: spacing.sm },
}));
