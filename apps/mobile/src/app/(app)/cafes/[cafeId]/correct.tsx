import { useLocalSearchParams } from 'expo-router';

import { useCorrectableCafe } from '@/api/reports';
import { CafeCorrectionForm } from '@/components/reports/CafeCorrectionForm';
import {
  CloseHeader,
  ErrorState,
  LoadingState,
  ScrollScreen,
  SkeletonBlock,
} from '@/components/ui';
import { useTheme } from '@/theme';

export default function CorrectCafeScreen() {
  const { radius } = useTheme();
  const { cafeId } = useLocalSearchParams<{ cafeId: string }>();
  const { data: cafe, error, refetch } = useCorrectableCafe(cafeId);

  if (cafe) return <CafeCorrectionForm cafe={cafe} />;
  return (
    <ScrollScreen header={<CloseHeader title="Correct café" />}>
      {error ? (
        <ErrorState title="The café didn’t load" error={error} onRetry={refetch} />
      ) : (
        <LoadingState>
          {Array.from({ length: 5 }, (_, index) => (
            <SkeletonBlock key={index} height={64} radius={radius.field} />
          ))}
        </LoadingState>
      )}
    </ScrollScreen>
  );
}
