import type { RequestError } from '@/api/errors';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  error: RequestError;
  onRetry: () => unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  useAnnouncement(`${title}. ${error.message}`);
  return (
    <EmptyState
      icon={error.isOffline ? 'wifi-off' : 'coffee-off-outline'}
      title={title}
      message={error.message}
      action={{ label: 'Retry', onPress: () => void onRetry() }}
    />
  );
}
