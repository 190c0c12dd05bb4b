import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { ShareImage } from '@/components/passport/ShareImage';
import { Button, CloseHeader, ScrollScreen, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { useStamps } from '@/passport/useStamps';

export default function ShareScreen() {
  const { visitId } = useLocalSearchParams<{ visitId?: string }>();
  const { shareView } = useDevice();
  const imageRef = useRef<View>(null);
  const stamps = useStamps();
  const stamp = stamps.find(({ visit }) => visit.id === visitId);
  const subject = stamp ? 'stamp' : 'passport';
  const sharing = useMutation({
    mutationFn: (view: View) => shareView(view, `cupstamp-${subject}`),
    onError: () => showToast('The picture couldn’t be shared. Try again.'),
  });

  function shareImage() {
    if (imageRef.current) sharing.mutate(imageRef.current);
  }

  if (stamps.length === 0) return <Redirect href="/passport" />;
  return (
    <ScrollScreen
      header={<CloseHeader title={`Share your ${subject}`} />}
      contentStyle={styles.content}
      footer={
        <Button
          label="Share picture"
          icon="share-variant-outline"
          isLoading={sharing.isPending}
          onPress={shareImage}
        />
      }
    >
      <ShareImage ref={imageRef} stamps={stamps} stamp={stamp} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
