import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePhotoSource } from '@/api/usePhotoSource';
import { Banner } from '@/components/ui';
import type { LocalPhoto } from '@/offline/types';
import { NO_ZOOM, type Zoom } from '@/photos/viewerGeometry';
import { createStyles, themes } from '@/theme';

interface PhotoViewerPageProps {
  photo: LocalPhoto;
  label: string;
  isCurrent: boolean;
  /** Applies to the current page only. */
  zoom: SharedValue<Zoom>;
}

/** Shows the thumbnail, which is usually cached, until the full photo has loaded over it. */
export function PhotoViewerPage({ photo, label, isCurrent, zoom }: PhotoViewerPageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const thumbnail = usePhotoSource(photo, 'thumbnail');
  const full = usePhotoSource(photo, 'full');
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleError() {
    setHasFailed(true);
    full.onError();
  }

  function retryLoading() {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return (
    <View aria-hidden={!isCurrent} style={styles.page}>
      {!hasFailed && <ActivityIndicator aria-hidden color={themes.dark.colors.textTertiary} />}
      <Animated.View
        accessible
        role="img"
        aria-label={label}
        style={[StyleSheet.absoluteFill, styles.images, zoomStyle]}
      >
        <Image {...thumbnail} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />
        <Image
          key={attemptCount}
          source={full.source}
          alt=""
          contentFit="contain"
          allowDownscaling={false}
          onLoad={() => setHasFailed(false)}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {hasFailed && (
        <View style={[styles.failure, { top: insets.top }]}>
          <Banner
            icon="image-off-outline"
            message="The full photo didn’t load."
            actionLabel="Retry"
            onPress={retryLoading}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  page: { flex: 1, justifyContent: 'center', padding: spacing.screen, overflow: 'hidden' },
  // A drag belongs to the pager, never to an image.
  images: { pointerEvents: 'box-only' },
  failure: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    marginTop: size.touchTarget + spacing.lg,
  },
}));
