import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { useTimeout } from '@/lib/useTimeout';

import type { MapMarker } from '../mapTypes';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Covers the layout and first draw of a marker's content. */
const DRAW_TIMEOUT_MS = 500;

/** Android copies the content to a bitmap for as long as `tracksViewChanges` is on. */
export function NativeMarker({ marker }: { marker: MapMarker }) {
  const { position, label, content, isSelected, onPress } = marker;
  const [isDrawn, setIsDrawn] = useState(false);
  useTimeout(() => setIsDrawn(true), DRAW_TIMEOUT_MS);

  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={CENTER_ANCHOR}
      // React Native sorts native children by `zIndex`, and Android's markers must keep their order.
      zIndex={isSelected && Platform.OS === 'ios' ? 1 : 0}
      tracksViewChanges={!isDrawn}
      stopPropagation
      onPress={onPress}
    >
      {/* Android sizes the bitmap from the first native child, which must not be flattened. */}
      <View
        collapsable={false}
        accessible
        role="button"
        aria-label={label}
        aria-selected={isSelected}
      >
        {content}
      </View>
    </Marker>
  );
}
