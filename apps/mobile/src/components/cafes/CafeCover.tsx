import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CafePhoto } from '@/api/cafes';
import type { PagedQuery } from '@/api/queries';
import { useMe } from '@/auth/useAccount';
import type { KnownCafe } from '@/cafes/knownCafes';
import type { StripPhoto } from '@/cafes/photoStrip';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { VisitPhoto } from '@/components/photos/VisitPhoto';
import { PassportStamp } from '@/components/stamps/PassportStamp';
import { useStampColor } from '@/components/stamps/useStampColor';
import { Touchable } from '@/components/ui';
import { formatRelativeDate, getToday } from '@/lib/calendarDate';
import type { LocalVisit } from '@/offline/types';

/** Without the status bar. */
export const COVER_HEIGHT = 200;
const STAMP_SIZE = 160;
/** Lets the next photo show at the edge of the screen. */
const PHOTO_WIDTH_RATIO = 0.74;

interface CafeCoverProps {
  cafe: KnownCafe;
  lastVisit: LocalVisit | undefined;
  photos: StripPhoto[];
  photosQuery: PagedQuery<CafePhoto>;
}

/** The photo strip, or for a café without photos, its stamp on a tinted background. */
export function CafeCover({ cafe, lastVisit, photos, photosQuery }: CafeCoverProps) {
  const height = COVER_HEIGHT + useSafeAreaInsets().top;
  const color = useStampColor(cafe.id);

  function loadMorePhotos() {
    if (photosQuery.hasNextPage && !photosQuery.isFetching) void photosQuery.fetchNextPage();
  }

  if (cafe.coverPhoto && photosQuery.isLoading) {
    return <VisitPhoto photo={cafe.coverPhoto} style={{ height }} />;
  }
  if (photos.length > 0) {
    return <PhotoStrip photos={photos} height={height} onEndReached={loadMorePhotos} />;
  }
  return (
    <LinearGradient colors={[`${color}00`, `${color}2E`]} style={[styles.stampCover, { height }]}>
      <PassportStamp cafe={cafe} visit={lastVisit} size={STAMP_SIZE} />
    </LinearGradient>
  );
}

interface PhotoStripProps {
  photos: StripPhoto[];
  height: number;
  onEndReached: () => void;
}

function PhotoStrip({ photos, height, onEndReached }: PhotoStripProps) {
  const me = useMe();
  const window = useWindowDimensions();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const width = photos.length === 1 ? window.width : Math.round(window.width * PHOTO_WIDTH_RATIO);

  return (
    <>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onEndReached={onEndReached}
        ItemSeparatorComponent={PhotoGap}
        renderItem={({ item, index }) => (
          <Touchable aria-label={describePhoto(item)} onPress={() => setOpenIndex(index)}>
            <VisitPhoto photo={item} style={{ width, height }} />
          </Touchable>
        )}
      />
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          getCaption={describePhoto}
          isReportable={({ profile }) => profile.id !== me.id}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

function PhotoGap() {
  return <View style={styles.gap} />;
}

function describePhoto({ profile, visitedOn }: StripPhoto): string {
  return `Photo by ${profile.displayName}, ${formatRelativeDate(visitedOn, getToday())}`;
}

const styles = StyleSheet.create({
  stampCover: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 16 },
  gap: { width: 3 },
});
