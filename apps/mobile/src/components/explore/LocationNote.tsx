import { Banner } from '@/components/ui';
import type { PositionStatus } from '@/location/readPosition';

export function LocationNote({ status, onPress }: { status: PositionStatus; onPress: () => void }) {
  if (status === 'available' || status === 'locating') return null;

  const hasNoFix = status === 'unavailable';
  return (
    <Banner
      tone="accent"
      icon={hasNoFix ? 'crosshairs-question' : 'map-marker-off-outline'}
      message={
        hasNoFix ? 'We couldn’t find where you are' : 'Turn on location to see cafés near you'
      }
      actionLabel={hasNoFix ? 'Try again' : undefined}
      onPress={onPress}
    />
  );
}
