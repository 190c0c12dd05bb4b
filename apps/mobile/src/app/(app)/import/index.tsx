import { useImport } from '@/api/imports';
import { DiscardImportButton } from '@/components/imports/DiscardImportButton';
import { ImportIntro } from '@/components/imports/ImportIntro';
import { ImportStep } from '@/components/imports/ImportStep';
import { BackHeader, ErrorState, RowsSkeleton, ScrollScreen } from '@/components/ui';
import { useImportStore } from '@/stores/importStore';

export default function ImportScreen() {
  const importId = useImportStore((state) => state.importId);
  const { data: cafeImport, error, refetch } = useImport(importId);
  const hasExpired = error?.status === 404;

  if (importId === null || hasExpired) return <ImportIntro hasExpired={hasExpired} />;
  if (cafeImport) return <ImportStep cafeImport={cafeImport} />;
  return (
    <ScrollScreen
      header={<BackHeader title="Import cafés" actions={error && <DiscardImportButton />} />}
    >
      {error ? (
        <ErrorState title="Your import didn’t load" error={error} onRetry={refetch} />
      ) : (
        <RowsSkeleton leading="avatar" />
      )}
    </ScrollScreen>
  );
}
