import { Redirect, useLocalSearchParams } from 'expo-router';

import { NewStamp } from '@/components/passport/NewStamp';
import { useStamps } from '@/passport/useStamps';

export default function NewStampScreen() {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const stamps = useStamps();
  const stamp = stamps.find(({ visit }) => visit.id === visitId);
  return stamp ? <NewStamp stamp={stamp} stamps={stamps} /> : <Redirect href="/passport" />;
}
