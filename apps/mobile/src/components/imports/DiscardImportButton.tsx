import { IconButton } from '@/components/ui';
import { useDevice } from '@/device';
import { useImportStore } from '@/stores/importStore';

export function DiscardImportButton() {
  const { confirm } = useDevice();
  const closeImport = useImportStore((state) => state.closeImport);

  async function discardImport() {
    const isConfirmed = await confirm({
      title: 'Discard this import?',
      message: 'Nothing from your file is saved, and your choices are lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) closeImport();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label="Discard import"
      onPress={() => void discardImport()}
    />
  );
}
