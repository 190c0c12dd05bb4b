import { useConfirmImport, type CafeImport } from '@/api/imports';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import { Button, Footer } from '@/components/ui';
import { useDevice } from '@/device';
import { countUndecidedRows, listChoices } from '@/imports/selections';
import { formatCount } from '@/lib/plural';
import { useImportStore } from '@/stores/importStore';

export function ReviewFooter({ cafeImport: { id, rows } }: { cafeImport: CafeImport }) {
  const { confirm } = useDevice();
  const selections = useImportStore((state) => state.selections);
  const closeImport = useImportStore((state) => state.closeImport);
  const confirmImport = useConfirmImport(id);
  const choices = listChoices(rows, selections);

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
    if (isConfirmed) confirmImport.mutate(choices);
  }

  return (
    <Footer>
      <ConnectionNotice activity="Importing" error={confirmImport.error} />
      {rows.every(({ outcome }) => outcome === 'skipped') ? (
        <Button label="Choose another file" variant="secondary" onPress={closeImport} />
      ) : (
        <Button
          label={
            choices.length > 0
              ? `Save ${formatCount(choices.length, 'café')}`
              : 'Select cafés to save'
          }
          disabled={choices.length === 0}
          isLoading={confirmImport.isPending}
          onPress={() => void saveChoices()}
        />
      )}
    </Footer>
  );
}
