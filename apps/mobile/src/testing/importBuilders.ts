import type { DataExport } from '@/api/exports';
import type { CafeImport, ImportRow } from '@/api/imports';

import { buildCafe, createBuilder } from './builders';

export const buildImportRow = createBuilder<ImportRow>({
  number: 2,
  name: 'Aurora',
  address: null,
  note: null,
  isNoteTruncated: false,
  state: 'want_to_try',
  lat: 60.17,
  lng: 24.94,
  canBeAdded: true,
  isFromExport: false,
  outcome: 'matched',
  skipReason: null,
  cafe: buildCafe(),
  newCafeKey: null,
  candidateIds: [],
});

export const buildImport = createBuilder<CafeImport>({
  id: 'import-1',
  fileName: 'Coffee.csv',
  status: 'ready',
  processedCount: 1,
  totalCount: 1,
  savedCount: 0,
  cities: [],
  rows: [buildImportRow()],
  candidates: [],
});

export const buildExport = createBuilder<DataExport>({
  id: 'export-1',
  fileName: 'cupstamp-2025-03-14.zip',
  status: 'ready',
  processedCount: 0,
  totalCount: 0,
  sizeBytes: 3_400_000,
  createdAt: '2025-03-14T09:00:00Z',
  expiresAt: '2025-03-15T09:00:00Z',
});
