import { useRef, useState } from 'react';
import { View } from 'react-native';

import { getPinPosition, getPinStartRegion } from '@/cafes/newCafe';
import { CafeMap } from '@/components/map/CafeMap';
import { MyPositionButton } from '@/components/map/MyPositionButton';
import { InlineError, Text, TextField } from '@/components/ui';
import type { Coordinates, MapRegion, MapViewHandle } from '@/device';
import type { PositionResult } from '@/location/usePosition';
import { formatCoordinates, parseCoordinates } from '@/map/coordinates';
import { createStyles } from '@/theme';

interface PinFieldProps {
  startRegion: MapRegion;
  positionResult: PositionResult;
  isInvalid: boolean;
  /** Receives null while the field holds no usable position. */
  onChange: (position: Coordinates | null) => void;
}

export function MapPinField({ startRegion, positionResult, isInvalid, onChange }: PinFieldProps) {
  const styles = useStyles();
  const mapRef = useRef<MapViewHandle>(null);
  return (
    <View style={styles.mapField}>
      <Text variant="label" color="textTertiary">
        Move the map under the pin
      </Text>
      <InlineError message={isInvalid ? 'Zoom in until the pin is on the café.' : null} />
      <View style={styles.map}>
        <CafeMap
          ref={mapRef}
          cafes={[]}
          hasCenterPin
          initialRegion={startRegion}
          userPosition={positionResult.position}
          onRegionChange={(region) => onChange(getPinPosition(region))}
        />
        <View style={styles.positionButton}>
          <MyPositionButton
            positionResult={positionResult}
            onPosition={(position) =>
              mapRef.current?.animateToRegion(getPinStartRegion(position, null))
            }
          />
        </View>
      </View>
    </View>
  );
}

/** Takes the pin's place in a build without a map. */
export function CoordinatesField({
  startRegion,
  positionResult,
  isInvalid,
  onChange,
}: PinFieldProps) {
  const styles = useStyles();
  const [text, setText] = useState(
    getPinPosition(startRegion) ? formatCoordinates(startRegion) : '',
  );

  function changeText(nextText: string) {
    setText(nextText);
    onChange(parseCoordinates(nextText));
  }

  return (
    <TextField
      label="Position"
      placeholder="60.16952, 24.93545"
      hint="Use your position at the café, or paste its coordinates from a maps app."
      error={isInvalid ? 'Use your position, or enter a latitude and a longitude.' : null}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      value={text}
      onChangeText={changeText}
      trailing={
        <View style={styles.trailingButton}>
          <MyPositionButton
            positionResult={positionResult}
            onPosition={(position) => changeText(formatCoordinates(position))}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  mapField: { flexGrow: 1, gap: spacing.sm },
  map: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  positionButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  trailingButton: { padding: spacing.xs },
}));
