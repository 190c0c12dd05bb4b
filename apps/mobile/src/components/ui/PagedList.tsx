import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { PagedQuery } from '@/api/queries';
import { createStyles } from '@/theme';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { List, type ListProps } from './List';
import { Spinner } from './Spinner';

interface PagedListProps<Row> extends Omit<ListProps<Row>, 'data' | 'renderItem'> {
  query: PagedQuery<Row>;
  /** Replaces the query's rows, for a list that filters them or adds pending changes. */
  rows?: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton: ReactElement;
  empty: ReactElement;
  errorTitle: string;
  /** Shows a failure as a banner, for a list whose `header` is the screen's main content. */
  isErrorCompact?: boolean;
  isPagingEnabled?: boolean;
}

/** By itself, `fetchNextPage` cancels a running refetch, which leaves outdated rows on screen. */
async function fetchNextPageAfterRefetch(query: PagedQuery<unknown>): Promise<void> {
  if (query.isRefetching) {
    const { isError } = await query.refetch({ cancelRefetch: false });
    if (isError) return;
  }
  await query.fetchNextPage({ cancelRefetch: false });
}

/** Renders an infinite query with its loading, error, empty, paging and refreshing states. */
export function PagedList<Row extends { id: string | number }>({
  query,
  rows,
  renderRow,
  header,
  footer,
  skeleton,
  empty,
  errorTitle,
  isErrorCompact = false,
  isPagingEnabled = true,
  ...props
}: PagedListProps<Row>) {
  const styles = useStyles();

  // A failure caused by being offline is reported by the screen's sync banner.
  const hasRefetchFailed = query.isRefetchError && !query.error.isOffline && !query.isFetching;

  function loadNextPage() {
    if (query.hasNextPage) void fetchNextPageAfterRefetch(query);
  }

  function renderPlaceholder() {
    if (query.data) return empty;
    if (!query.error) return skeleton;
    if (isErrorCompact) {
      return <RetryBanner message={errorTitle} onRetry={() => void query.refetch()} />;
    }
    return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  }

  return (
    <List
      data={rows ?? query.data ?? []}
      keyExtractor={(row) => String(row.id)}
      renderItem={({ item }) => renderRow(item)}
      onRefresh={query.refetch}
      onEndReached={isPagingEnabled && !query.isFetchNextPageError ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {header}
          {hasRefetchFailed && (
            <RetryBanner
              message="This list may be out of date."
              onRetry={() => void query.refetch()}
            />
          )}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Spinner label="Loading more" style={styles.status} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <RetryBanner message="The rest didn’t load." onRetry={loadNextPage} />
          )}
          {footer}
        </>
      }
      {...props}
    />
  );
}

function RetryBanner({ message, onRetry }: { message: string; onRetry: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <Banner icon="refresh" message={message} actionLabel="Retry" onPress={onRetry} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { paddingVertical: spacing.md },
}));
