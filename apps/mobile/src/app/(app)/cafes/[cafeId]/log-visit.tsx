import { router, useLocalSearchParams } from 'expo-router';

import { useCafe } from '@/cafes/useCafe';
import { CafeLoadingState } from '@/components/cafes/CafeLoadingState';
import { VisitForm } from '@/components/visits/VisitForm';

function showStamp(visitId: string) {
  router.replace(`/visits/${visitId}/stamp`);
}

export default function LogVisitScreen() {
  const { cafeId } = useLocalSearchParams<{ cafeId: string }>();
  const { cafe, detailQuery } = useCafe(cafeId);

  if (!cafe) return <CafeLoadingState query={detailQuery} />;
  return <VisitForm key={cafeId} cafe={cafe} onSaved={showStamp} />;
}
