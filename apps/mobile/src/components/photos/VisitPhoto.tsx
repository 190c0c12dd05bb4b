import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhotoSource, type PhotoSize } from '@/api/usePhotoSource';
import { Icon, Tag } from '@/components/ui';
import { useIsOffline } from '@/offline/hooks';
import { isPendingPhoto, type LocalPhoto } from '@/offline/types';
import { createStyles } from '@/theme';

interface VisitPhotoProps {
  photo: LocalPhoto;
  size?: PhotoSize;
  /** The name for screen readers. Omit it inside a control that has its own. */
  label?: string;
  isStatusHidden?: boolean;
  /** Shows until the photo has loaded, which may be never while offline. */
  placeholder?: ReactNode;
  /** Sets the size and the corner radius. The photo is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
}

function getPhotoStatus(photo: LocalPhoto): string | null {
  if (isPendingPhoto(photo)) return 'photo pending';
  return photo.hidden ? 'hidden from others' : null;
}

export function VisitPhoto({
  photo,
  size = 'thumbnail',
  label,
  isStatusHidden = false,
  placeholder,
  style,
}: VisitPhotoProps) {
  const styles = useStyles();
  const { source, onError } = usePhotoSource(photo, size);
  const status = isStatusHidden ? null : getPhotoStatus(photo);
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);
  // A failed image loads again only when its source changes, which it then does on reconnect.
  const isAwaitingConnection = useIsOffline() && failedPhotoId === photo.id;

  function handleError() {
    setFailedPhotoId(photo.id);
    onError();
  }

  return (
    <View style={[styles.frame, style]}>
      {placeholder ?? (
        <Icon name="image-outline" size={24} color="textTertiary" style={styles.placeholder} />
      )}
      <Image
        source={isAwaitingConnection ? null : source}
        onLoad={() => setFailedPhotoId(null)}
        onError={handleError}
        recyclingKey={photo.id}
        transition={150}
        accessible={label !== undefined}
        accessibilityLabel={label ?? ''}
        style={StyleSheet.absoluteFill}
      />
      {status !== null && (
        <View style={styles.status}>
          <Tag label={status} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  placeholder: { opacity: 0.5 },
  status: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
}));
