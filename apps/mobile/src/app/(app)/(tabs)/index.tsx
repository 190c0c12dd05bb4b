import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavedCafeList } from '@/components/map/SavedCafeList';
import { SavedCafeMap } from '@/components/map/SavedCafeMap';
import { useDevice } from '@/device';
import { usePosition } from '@/location/usePosition';
import { getMapEntries } from '@/map/mapEntries';
import { useStateFilter } from '@/map/useStateFilter';
import { useOwnData } from '@/offline/hooks';

export default function MapScreen() {
  const hasMap = useDevice().MapView !== null;
  const [isListShown, setIsListShown] = useState(!hasMap);
  const entries = getMapEntries(useOwnData());
  const filter = useStateFilter(entries);
  const positionResult = usePosition();

  // The list covers the map instead of replacing it, so that the map keeps its region.
  return (
    <>
      {hasMap && (
        // Without `collapsable`, a change of `aria-hidden` would reparent the native map.
        <View aria-hidden={isListShown} collapsable={false} style={StyleSheet.absoluteFill}>
          <SavedCafeMap
            entries={entries}
            filter={filter}
            positionResult={positionResult}
            onShowList={() => setIsListShown(true)}
          />
        </View>
      )}
      {isListShown && (
        <View style={StyleSheet.absoluteFill}>
          <SavedCafeList
            hasEntries={entries.length > 0}
            filter={filter}
            position={positionResult.position}
            onShowMap={hasMap ? () => setIsListShown(false) : undefined}
          />
        </View>
      )}
    </>
  );
}
