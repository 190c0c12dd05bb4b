import { format } from 'date-fns/format';

import { useCreateExport, useShareExport, type DataExport } from '@/api/exports';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import { EmptyState, useAnnouncement } from '@/components/ui';
import { formatFileSize } from '@/lib/fileSize';

const TITLE = 'Your export is ready';
const TIME_FORMAT = 'd\u00a0MMM,\u00a0HH:mm';

export function ExportResult({ dataExport }: { dataExport: DataExport }) {
  const createExport = useCreateExport();
  const shareExport = useShareExport(dataExport);
  const createdAt = format(dataExport.createdAt, TIME_FORMAT);
  const expiresAt = format(dataExport.expiresAt, TIME_FORMAT);
  useAnnouncement(TITLE);

  return (
    <>
      <ConnectionNotice activity="Exporting" error={shareExport.error ?? createExport.error} />
      <EmptyState
        icon="package-variant-closed-check"
        title={TITLE}
        message={`Your data as of ${createdAt}.\nWe keep it until ${expiresAt}.`}
        action={{
          label: `Save or share (${formatFileSize(dataExport.sizeBytes)})`,
          isLoading: shareExport.isPending,
          onPress: () => shareExport.mutate(),
        }}
        secondaryAction={{
          label: 'Create a new export',
          isLoading: createExport.isPending,
          onPress: () => createExport.mutate(),
        }}
      />
    </>
  );
}
