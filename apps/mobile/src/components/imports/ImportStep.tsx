import type { CafeImport } from '@/api/imports';
import { BackHeader, EmptyState, Screen, ScrollScreen } from '@/components/ui';
import { isCityRequired } from '@/imports/reviewItems';
import { useImportStore } from '@/stores/importStore';

import { CityPicker } from './CityPicker';
import { DiscardImportButton } from './DiscardImportButton';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';

export function ImportStep({ cafeImport }: { cafeImport: CafeImport }) {
  const closeImport = useImportStore((state) => state.closeImport);
  const { status, rows, savedCount } = cafeImport;

  if (status === 'ready') {
    const needsCity = isCityRequired(rows);
    return (
      <Screen>
        <BackHeader
          title={needsCity ? 'Which city?' : 'Check the list'}
          actions={<DiscardImportButton />}
        />
        {needsCity ? (
          <CityPicker cafeImport={cafeImport} />
        ) : (
          <ImportReview cafeImport={cafeImport} />
        )}
      </Screen>
    );
  }

  return (
    <ScrollScreen
      header={
        <BackHeader
          title="Import cafés"
          actions={status === 'matching' && <DiscardImportButton />}
        />
      }
    >
      {(status === 'matching' || status === 'saving') && <ImportProgress cafeImport={cafeImport} />}
      {status === 'saved' && <ImportResult savedCount={savedCount} />}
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
