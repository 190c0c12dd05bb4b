import { useState } from 'react';

import { useConfirmImport, type CafeImport } from '@/api/imports';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import { Button, Footer, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { countCafesToSave, countUndecidedRows, listChoices } from '@/imports/selections';
import { formatCount } from '@/lib/plural';
import { useOwnData } from '@/offline/hooks';
import { useImportStore } from '@/stores/importStore';

export function ReviewFooter({ cafeImport: { id, rows } }: { cafeImport: CafeImport }) {
  const { confirm } = useDevice();
  const { savedCafes } = useOwnData();
  const selections = useImportStore((state) => state.selections);
  const closeImport = useImportStore((state) => state.closeImport);
  const confirmImport = useConfirmImport(id);
  const [submittedSelections, setSubmittedSelections] = useState(selections);
  const error = selections === submittedSelections ? confirmImport.error : null;
  const choices = listChoices(rows, selections);
  const cafeCount = countCafesToSave(rows, selections, savedCafes);

  async function saveChoices() {
    const undecidedCount = countUndecidedRows(rows, selections);
    const isConfirmed =
      undecidedCount === 0 ||
      (await confirm({
        title: `Leave out ${formatCount(undecidedCount, 'place')}?`,
        message: 'Places that still need your choice aren’t saved.',
        confirmLabel: 'Save the rest',
        cancelLabel: 'Keep choosing',
      }));
    if (!isConfirmed) return;
    setSubmittedSelections(selections);
    confirmImport.mutate(choices);
  }

  return (
    <Footer>
      <ConnectionNotice activity="Importing" error={error} />
      {choices.length > cafeCount && !error && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatCount(choices.length, 'row')} selected. No café is saved twice.
        </Text>
      )}
      {rows.every(({ outcome }) => outcome === 'skipped') ? (
        <Button label="Choose another file" variant="secondary" onPress={closeImport} />
      ) : (
        <Button
          label={cafeCount > 0 ? `Save ${formatCount(cafeCount, 'café')}` : 'Select cafés to save'}
          disabled={cafeCount === 0}
          isLoading={confirmImport.isPending}
          onPress={() => void saveChoices()}
        />
      )}
    </Footer>
  );
}
