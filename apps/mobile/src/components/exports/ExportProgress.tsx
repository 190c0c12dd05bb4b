import { useExports, type DataExport } from '@/api/exports';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import { EmptyState, ProgressBar } from '@/components/ui';

const POLL_INTERVAL_MS = 1000;

export function ExportProgress({ dataExport }: { dataExport: DataExport }) {
  const { error } = useExports({ refetchInterval: POLL_INTERVAL_MS });
  return (
    <>
      <ConnectionNotice activity="Exporting" error={error} />
      <EmptyState
        icon="package-variant"
        title="Packing your passport"
        message="Photos take longest. You can leave and come back."
      >
        <ProgressBar
          label="Photos packed"
          processedCount={dataExport.processedCount}
          totalCount={dataExport.totalCount}
        />
      </EmptyState>
    </>
  );
}
