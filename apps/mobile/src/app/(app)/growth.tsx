import { GrowthCharts } from '@/components/growth/GrowthCharts';
import { OwnDataBoundary } from '@/components/offline/OwnDataBoundary';
import { UnstampedPage } from '@/components/passport/PassportPages';
import { BackHeader, ScrollScreen } from '@/components/ui';
import { useStamps } from '@/passport/useStamps';

export default function GrowthScreen() {
  const stamps = useStamps();
  return (
    <ScrollScreen header={<BackHeader title="Growth" />}>
      <OwnDataBoundary errorTitle="Your passport didn’t load" hasSidePadding={false}>
        {stamps.length > 0 ? <GrowthCharts stamps={stamps} /> : <UnstampedPage />}
      </OwnDataBoundary>
    </ScrollScreen>
  );
}
