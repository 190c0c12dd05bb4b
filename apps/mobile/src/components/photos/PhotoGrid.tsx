import { useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui';
import type { LocalPhoto } from '@/offline/types';
import { createStyles } from '@/theme';

import { PhotoViewer } from './PhotoViewer';
import { VisitPhoto } from './VisitPhoto';

interface PhotoGridProps {
  photos: readonly LocalPhoto[];
  isReportable: boolean;
}

/** Two columns of photos that open in the viewer. With an odd count, the first spans both. */
export function PhotoGrid({ photos, isReportable }: PhotoGridProps) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const isWide = index === 0 && photos.length % 2 === 1;
        return (
          <Touchable
            key={photo.id}
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpenIndex(index)}
            style={[styles.cell, isWide && styles.wideCell]}
          >
            <VisitPhoto photo={photo} style={styles.photo} />
          </Touchable>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          isReportable={() => isReportable}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', aspectRatio: 1, padding: spacing.xs },
  wideCell: { width: '100%', aspectRatio: 3 / 2 },
  photo: { flex: 1, borderRadius: radius.field },
}));
