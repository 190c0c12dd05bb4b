import { Image } from 'expo-image';
import { View } from 'react-native';

import type { ReportGroup } from '@/api/reports';
import type { Photo } from '@/api/types';
import { usePhotoSource } from '@/api/usePhotoSource';
import { Avatar, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { createStyles } from '@/theme';

/** The content as it was reported, which may differ from what it is now. */
export function ReportedContent({ group }: { group: ReportGroup }) {
  const styles = useStyles();
  const { author, cafe, photos } = group;
  return (
    <View style={styles.content}>
      {author && (
        <View style={styles.author}>
          <Avatar profile={author} size={36} />
          <View style={styles.names}>
            <Text variant="calloutStrong">{author.displayName}</Text>
            <Text variant="caption" color="textTertiary">
              @{author.handle}
            </Text>
          </View>
        </View>
      )}
      {photos.map((photo) => (
        <ReportedPhoto key={photo.id} photo={photo} />
      ))}
      {cafe && (
        <View>
          <Text variant="subtitle">{cafe.name}</Text>
          <Text variant="caption" color="textTertiary">
            {[cafe.address, cafe.city].filter(Boolean).join(', ')}
          </Text>
        </View>
      )}
      {group.reportedTexts.map((text) => (
        <Text key={text} variant="callout" color="textSecondary" selectable>
          {text}
        </Text>
      ))}
    </View>
  );
}

function ReportedPhoto({ photo }: { photo: Photo }) {
  const styles = useStyles();
  const { apiUrl } = useDevice();
  const { source, onError } = usePhotoSource(photo, 'full');
  // The photo's own address is a 404 for a moderator who may not see its visit.
  const uri = `${apiUrl}/moderation/photos/${photo.storageKey}`;
  return (
    <Image
      source={source && { uri, headers: source.headers }}
      onError={onError}
      cachePolicy="memory"
      contentFit="contain"
      accessible
      accessibilityLabel="Reported photo"
      style={styles.photo}
    />
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceMuted,
  },
}));
