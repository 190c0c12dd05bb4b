import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import {
  BackHeader,
  EmptyState,
  ErrorState,
  LoadingState,
  ScrollScreen,
  SkeletonBlock,
} from '@/components/ui';
import { useTheme } from '@/theme';

/** The whole screen of a route whose café is not on the phone: loading, not found or failed. */
export function CafeLoadingState({ query }: { query: UseQueryResult }) {
  const { radius } = useTheme();

  function renderState() {
    if (query.error?.status === 404) {
      return (
        <EmptyState
          icon="map-marker-question-outline"
          title="Café not found"
          message="The link may be wrong, or the café isn’t shared with you."
          action={{ label: 'Explore cafés', onPress: () => router.dismissTo('/explore') }}
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState title="The café didn’t load" error={query.error} onRetry={query.refetch} />
      );
    }
    return (
      <LoadingState>
        <SkeletonBlock height={136} radius={radius.card} />
        <SkeletonBlock height={32} width="62%" />
        <SkeletonBlock height={14} width="48%" />
        <SkeletonBlock height={132} radius={radius.card} />
      </LoadingState>
    );
  }

  return <ScrollScreen header={<BackHeader />}>{renderState()}</ScrollScreen>;
}
