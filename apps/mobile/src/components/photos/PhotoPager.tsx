import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { LocalPhoto } from '@/offline/types';
import { useViewerGestures } from '@/photos/useViewerGestures';

import { PhotoViewerPage } from './PhotoViewerPage';

interface PhotoPagerProps {
  photos: readonly LocalPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Fills the screen. Only the current photo and its neighbours are mounted. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const viewport = useSafeAreaFrame();
  const { width } = viewport;
  const { gesture, position, zoom } = useViewerGestures({
    layout: { viewport, photo: photos[index] ?? viewport },
    index,
    pageCount: photos.length,
    onIndexChange,
  });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.viewport]}>
        <Animated.View style={[styles.track, { width: width * photos.length }, trackStyle]}>
          {photos.map((photo, photoIndex) => (
            <View key={photo.id} style={styles.slot}>
              {Math.abs(photoIndex - index) <= 1 && (
                <PhotoViewerPage
                  photo={photo}
                  label={`Photo ${photoIndex + 1} of ${photos.length}`}
                  isCurrent={photoIndex === index}
                  zoom={zoom}
                />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
  slot: { flex: 1 },
});
