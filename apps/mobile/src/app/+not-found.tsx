import { EmptyState, Screen } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        title="Off the map"
        message="This link doesn’t lead anywhere in Cupstamp."
        action={{ label: 'Back to Cupstamp', onPress: navigateBack }}
      />
    </Screen>
  );
}
