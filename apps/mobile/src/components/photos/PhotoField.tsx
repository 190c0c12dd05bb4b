import { View } from 'react-native';

import { Icon, InlineError, Spinner, Text, Touchable, type IconName } from '@/components/ui';
import { useDevice } from '@/device';
import { useCameraPermission } from '@/photos/useCameraPermission';
import type { DraftPhotos } from '@/photos/useDraftPhotos';
import { createStyles } from '@/theme';
import { MAX_PHOTO_COUNT } from '@/visits/visitForm';

import { VisitPhoto } from './VisitPhoto';

const TILE_SIZE = 63;
const ALLOW_CAMERA_TEXT = 'Allow camera in settings';

const REMOVAL_DIALOG = {
  title: 'Remove this photo?',
  message: 'It will no longer be part of this visit.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function PhotoField({ draftPhotos }: { draftPhotos: DraftPhotos }) {
  const styles = useStyles();
  const { confirm } = useDevice();
  const { isDenied, requestAccess } = useCameraPermission();
  const { photos, remainingCount, isAwaitingPhotos } = draftPhotos;

  async function openCamera() {
    if (await requestAccess()) draftPhotos.takePhoto();
  }

  async function confirmRemoval(photoId: string) {
    if (await confirm(REMOVAL_DIALOG)) draftPhotos.removePhoto(photoId);
  }

  return (
    <>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => void confirmRemoval(photo.id)}
          >
            <VisitPhoto photo={photo} isStatusHidden style={styles.photo} />
            <View style={styles.removeBadge}>
              <Icon name="close" size={14} />
            </View>
          </Touchable>
        ))}
        {remainingCount > 0 && isAwaitingPhotos && (
          <Spinner label="Adding photo" style={styles.addTile} />
        )}
        {remainingCount > 0 && !isAwaitingPhotos && (
          <>
            <AddTile
              icon={isDenied ? 'camera-off-outline' : 'camera-plus-outline'}
              text={isDenied ? ALLOW_CAMERA_TEXT : 'Camera'}
              label={isDenied ? ALLOW_CAMERA_TEXT : 'Add a photo with the camera'}
              onPress={() => void openCamera()}
            />
            <AddTile
              icon="image-plus-outline"
              text="Library"
              label="Add photos from the library"
              onPress={draftPhotos.pickPhotos}
            />
          </>
        )}
        {photos.length === 0 && !isDenied && (
          <Text variant="caption" color="textTertiary" style={styles.limit}>
            Up to {MAX_PHOTO_COUNT} photos
          </Text>
        )}
      </View>
      <InlineError message={draftPhotos.error} />
    </>
  );
}

interface AddTileProps {
  icon: IconName;
  text: string;
  label: string;
  onPress: () => void;
}

function AddTile({ icon, text, label, onPress }: AddTileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.addTile}>
      <Icon name={icon} color="textTertiary" />
      <Text variant="caption" color="textTertiary" align="center">
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.field },
  removeBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  addTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
    backgroundColor: colors.surface,
  },
  limit: { marginLeft: spacing.xs },
}));
