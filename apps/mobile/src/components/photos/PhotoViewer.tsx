import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text, useAnnouncement } from '@/components/ui';
import type { LocalPhoto } from '@/offline/types';
import { openReportForm } from '@/reports/openReportForm';
import { createStyles, themes } from '@/theme';

import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps<Photo extends LocalPhoto> {
  photos: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
  getCaption?: (photo: Photo) => string;
  isReportable?: (photo: Photo) => boolean;
}

/** A full-screen viewer that is open while it is mounted. */
export function PhotoViewer<Photo extends LocalPhoto>({
  photos,
  initialIndex,
  onClose,
  getCaption,
  isReportable,
}: PhotoViewerProps<Photo>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // A sync can remove photos while the viewer is open.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const counter = photos.length > 1 ? `${index + 1} of ${photos.length}` : null;
  useAnnouncement(counter);
  if (!photo) return null;

  function reportPhoto(photoId: string) {
    onClose();
    openReportForm('photo', photoId);
  }

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <PhotoPager photos={photos} index={index} onIndexChange={setSelectedIndex} />
        <View style={[styles.bar, { marginTop: insets.top }]}>
          <IconButton icon="close" label="Close photo" onPress={onClose} />
          {isReportable?.(photo) && (
            <IconButton
              icon="flag-outline"
              label="Report photo"
              onPress={() => reportPhoto(photo.id)}
            />
          )}
        </View>
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          {getCaption && (
            <Text variant="captionMedium" align="center" numberOfLines={2} style={styles.pill}>
              {getCaption(photo)}
            </Text>
          )}
          {counter !== null && (
            <View style={styles.bar}>
              <IconButton
                icon="chevron-left"
                label="Previous photo"
                disabled={index === 0}
                onPress={() => setSelectedIndex(index - 1)}
              />
              <Text variant="number" style={styles.pill}>
                {counter}
              </Text>
              <IconButton
                icon="chevron-right"
                label="Next photo"
                disabled={index === photos.length - 1}
                onPress={() => setSelectedIndex(index + 1)}
              />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ radius, spacing }) => {
  // Photos are viewed on a dark background in both themes.
  const { colors } = themes.dark;
  return {
    viewer: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      paddingHorizontal: spacing.screen,
      paddingVertical: spacing.sm,
      pointerEvents: 'box-none',
    },
    footer: { alignItems: 'center', padding: spacing.md, pointerEvents: 'box-none' },
    pill: {
      flexShrink: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      overflow: 'hidden',
      borderRadius: radius.field,
      backgroundColor: colors.scrim,
      color: colors.textPrimary,
    },
  };
});
