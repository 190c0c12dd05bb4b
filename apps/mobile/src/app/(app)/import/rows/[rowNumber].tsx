import { Redirect, useLocalSearchParams } from 'expo-router';

import { useImport } from '@/api/imports';
import { CandidateForm } from '@/components/imports/CandidateForm';
import { listCandidates } from '@/imports/candidates';
import { useImportStore } from '@/stores/importStore';

export default function ImportRowScreen() {
  const { rowNumber } = useLocalSearchParams<{ rowNumber: string }>();
  const cafeImport = useImport(useImportStore((state) => state.importId)).data;
  const row = cafeImport?.rows.find(({ number }) => number === Number(rowNumber));
  if (!cafeImport || row?.outcome !== 'ambiguous') return <Redirect href="/import" />;

  return <CandidateForm row={row} candidates={listCandidates(cafeImport, row)} />;
}
