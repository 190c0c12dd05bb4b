import { useImport, type CafeImport } from '@/api/imports';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import { EmptyState, ProgressBar } from '@/components/ui';

const POLL_INTERVAL_MS = 700;

export function ImportProgress({ cafeImport }: { cafeImport: CafeImport }) {
  const { id, status, processedCount, totalCount } = cafeImport;
  const { error } = useImport(id, { refetchInterval: POLL_INTERVAL_MS });
  const isSaving = status === 'saving';
  const title = isSaving ? 'Saving your cafés' : 'Finding your cafés';
  return (
    <>
      <ConnectionNotice activity="Importing" error={error} />
      <EmptyState
        icon={isSaving ? 'map-marker-plus-outline' : 'map-search-outline'}
        title={title}
        message="You can leave and come back later."
      >
        <ProgressBar label={title} processedCount={processedCount} totalCount={totalCount} />
      </EmptyState>
    </>
  );
}
