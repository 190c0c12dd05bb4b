import { useImperativeHandle } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type { DatePickerProps, MapViewProps } from '@/device';

/** Shows each marker as a button. `fireEvent(map, 'regionChange', region)` moves the map. */
export function FakeMapView({ ref, markers, onRegionChange }: MapViewProps) {
  useImperativeHandle(ref, () => ({ animateToRegion: onRegionChange }));

  return (
    <View testID="map">
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.label}
          aria-selected={marker.isSelected}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

/** Selects the `YYYY-MM-DD` string that is entered with `fireEvent.changeText`. */
export function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput testID="date-picker" value={value} onChangeText={onSelect} />;
}
