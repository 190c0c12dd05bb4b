import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ErrorState, LoadingState, SkeletonBlock } from '@/components/ui';
import { useOwnData, useSyncNow, useSyncStatus } from '@/offline/hooks';
import { createStyles, useTheme } from '@/theme';

interface OwnDataBoundaryProps extends PropsWithChildren {
  errorTitle: string;
  /** False inside a parent that has the screen's side padding already. */
  hasSidePadding?: boolean;
}

/** Shows `children` once the account's first sync on this phone has finished. */
export function OwnDataBoundary({
  errorTitle,
  hasSidePadding = true,
  children,
}: OwnDataBoundaryProps) {
  const styles = useStyles();
  const { radius } = useTheme();
  const { isLoaded } = useOwnData();
  const { error } = useSyncStatus();
  const syncNow = useSyncNow();

  if (isLoaded) return children;
  if (error) return <ErrorState title={errorTitle} error={error} onRetry={syncNow} />;
  return (
    <View style={hasSidePadding && styles.skeleton}>
      <LoadingState>
        <SkeletonBlock height={140} radius={radius.card} />
        <SkeletonBlock height={200} radius={radius.card} />
      </LoadingState>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { paddingHorizontal: spacing.screen },
}));
