import { useState } from 'react';
import { View } from 'react-native';

import type { FeedVisit } from '@/api/feeds';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { VisitPhoto } from '@/components/photos/VisitPhoto';
import { Touchable } from '@/components/ui';
import { createStyles } from '@/theme';

/** Two square photos a row. With an odd number, the first takes a whole row. */
export function VisitCardPhotos({ visit, isOwnVisit }: { visit: FeedVisit; isOwnVisit: boolean }) {
  const styles = useStyles();
  const { cafe, photos, profile } = visit;
  // An id, unlike an index, matches nothing once the list recycles this row for another visit.
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openIndex = photos.findIndex((photo) => photo.id === openPhotoId);

  return (
    <View>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Photo ${index + 1} of ${photos.length} from ${cafe.name}`}
            onPress={() => setOpenPhotoId(photo.id)}
            style={index === 0 && photos.length % 2 === 1 ? styles.wideTile : styles.squareTile}
          >
            <VisitPhoto photo={photo} style={styles.photo} />
          </Touchable>
        ))}
      </View>
      {openIndex !== -1 && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenPhotoId(null)}
          getCaption={() => `${profile.displayName} at ${cafe.name}`}
          isReportable={() => !isOwnVisit}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  wideTile: { width: '100%', aspectRatio: 1.6 },
  squareTile: { width: '49.3%', aspectRatio: 1 },
  photo: { flex: 1, borderRadius: radius.field },
}));
