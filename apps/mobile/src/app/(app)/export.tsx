import { useExports } from '@/api/exports';
import { ExportIntro } from '@/components/exports/ExportIntro';
import { ExportProgress } from '@/components/exports/ExportProgress';
import { ExportResult } from '@/components/exports/ExportResult';
import { BackHeader, ScrollScreen } from '@/components/ui';

export default function ExportScreen() {
  const dataExport = useExports().data?.[0];
  if (!dataExport || dataExport.status === 'failed') {
    return <ExportIntro hasFailed={dataExport !== undefined} />;
  }
  return (
    <ScrollScreen header={<BackHeader title="Export my data" />}>
      {dataExport.status === 'ready' ? (
        <ExportResult key={dataExport.id} dataExport={dataExport} />
      ) : (
        <ExportProgress dataExport={dataExport} />
      )}
    </ScrollScreen>
  );
}
