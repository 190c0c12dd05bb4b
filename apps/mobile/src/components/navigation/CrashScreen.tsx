import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState, Screen } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon="coffee-off-outline"
        title="Something went wrong"
        message="Your visits and stamps are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
