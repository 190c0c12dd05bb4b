import type { VisitComment } from '@/api/interactions';
import type { PagedQuery } from '@/api/queries';
import { Banner, RowsSkeleton, Text } from '@/components/ui';

/** Compact loading, error and empty states, since the visit is this screen's main content. */
export function CommentsPlaceholder({ query }: { query: PagedQuery<VisitComment> }) {
  if (query.data) {
    return (
      <Text variant="callout" color="textTertiary">
        No comments yet. Start the conversation.
      </Text>
    );
  }
  if (!query.error) return <RowsSkeleton leading="avatar" rowCount={2} />;
  return (
    <Banner
      icon={query.error.isOffline ? 'wifi-off' : 'refresh'}
      message={query.error.isOffline ? 'Comments need a connection.' : 'The comments didn’t load.'}
      actionLabel="Retry"
      onPress={() => void query.refetch()}
    />
  );
}
