import { useImport } from '@/api/imports';
import { CityPicker } from '@/components/imports/CityPicker';
import { DiscardImportButton } from '@/components/imports/DiscardImportButton';
import { ImportIntro } from '@/components/imports/ImportIntro';
import { ImportProgress } from '@/components/imports/ImportProgress';
import { ImportResult } from '@/components/imports/ImportResult';
import { ImportReview } from '@/components/imports/ImportReview';
import {
  BackHeader,
  EmptyState,
  ErrorState,
  RowsSkeleton,
  Screen,
  ScrollScreen,
} from '@/components/ui';
import { isCityRequired } from '@/imports/reviewItems';
import { useImportStore } from '@/stores/importStore';

export default function ImportScreen() {
  const importId = useImportStore((state) => state.importId);
  const closeImport = useImportStore((state) => state.closeImport);
  const { data: cafeImport, error, refetch } = useImport(importId);

  if (importId === null || error?.status === 404) {
    return <ImportIntro hasExpired={importId !== null} />;
  }
  if (cafeImport?.status === 'ready') {
    const needsCity = isCityRequired(cafeImport.rows);
    return (
      <Screen>
        <BackHeader
          title={needsCity ? 'Which city?' : 'Check the list'}
          actions={<DiscardImportButton fileName={cafeImport.fileName} />}
        />
        {needsCity ? (
          <CityPicker cafeImport={cafeImport} />
        ) : (
          <ImportReview cafeImport={cafeImport} />
        )}
      </Screen>
    );
  }

  const status = cafeImport?.status;
  return (
    <ScrollScreen header={<BackHeader title="Import cafés" />}>
      {!cafeImport && !error && <RowsSkeleton leading="avatar" />}
      {!cafeImport && error && (
        <ErrorState title="Your import didn’t load" error={error} onRetry={refetch} />
      )}
      {cafeImport && (status === 'matching' || status === 'saving') && (
        <ImportProgress cafeImport={cafeImport} />
      )}
      {cafeImport && status === 'saved' && <ImportResult savedCount={cafeImport.savedCount} />}
      {status === 'failed' && (
        <EmptyState
          icon="coffee-off-outline"
          title="The import didn’t finish"
          message="Something went wrong on our side. Your map is unchanged."
          action={{ label: 'Start again', onPress: closeImport }}
        />
      )}
    </ScrollScreen>
  );
}
