import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeed, type FeedKind, type FeedVisit } from '@/api/feeds';
import { useSuggestedProfiles } from '@/api/profiles';
import { PagedList } from '@/components/ui';
import { useStableRows } from '@/feed/useStableRows';
import { usePendingRelations } from '@/offline/overlays';
import { useLiveEvent } from '@/realtime/useLiveEvent';

import { EmptyFeed } from './EmptyFeed';
import { NewVisitsPill } from './NewVisitsPill';
import { RetainedVisitCard } from './RetainedVisitCard';
import { VisitCard } from './VisitCard';
import { VisitCardsSkeleton } from './VisitCardsSkeleton';

export function FeedList({ kind }: { kind: FeedKind }) {
  const listRef = useRef<FlashListRef<FeedVisit>>(null);
  const isFocused = useIsFocused();
  const query = useFeed(kind);
  const { blocks, follows } = usePendingRelations();
  const { rows, newRows, retainedRows, anchorId, showNewRows } = useStableRows(query.data ?? [], {
    hasNextPage: query.hasNextPage,
    isVisible: ({ profile }) => {
      const isUnfollowed = kind === 'following' && follows.get(profile.id) === false;
      return !isUnfollowed && !blocks.get(profile.id);
    },
  });
  // If every row is retained, any number of pages can lie between the fetched rows and them.
  const showsFetchedRows = retainedRows.length === 0 || retainedRows.length < rows.length;

  // The empty state shows these, and would otherwise need a second round trip.
  useSuggestedProfiles({ enabled: kind === 'following' && query.isPending });

  useLiveEvent('feed', () => void query.refetch());

  // A tab stays mounted, so returning to it would not refetch by itself.
  const refetchIfStale = useEffectEvent(() => {
    if (query.isStale && !query.isFetching) void query.refetch();
  });
  useEffect(() => {
    if (isFocused) refetchIfStale();
  }, [isFocused]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [anchorId]);

  return (
    <View style={styles.container}>
      <PagedList
        ref={listRef}
        query={query}
        rows={rows}
        renderRow={(visit) =>
          retainedRows.includes(visit) ? (
            <RetainedVisitCard visit={visit} />
          ) : (
            <VisitCard visit={visit} />
          )
        }
        isPagingEnabled={isFocused && showsFetchedRows}
        getItemType={(visit) => visit.photos.length}
        separator="gap"
        onRefresh={() => query.refetch().then(showNewRows)}
        skeleton={<VisitCardsSkeleton />}
        empty={<EmptyFeed kind={kind} />}
        errorTitle="The feed didn’t load"
      />
      {newRows.length > 0 && <NewVisitsPill onPress={showNewRows} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
