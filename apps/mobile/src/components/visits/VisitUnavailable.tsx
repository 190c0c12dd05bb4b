import { EmptyState } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';

export function VisitUnavailable() {
  return (
    <EmptyState
      icon="coffee-off-outline"
      title="This visit isn’t here"
      message="It was deleted, or it isn’t shared with you."
      action={{ label: 'Close', onPress: navigateBack }}
    />
  );
}
