import { useEffect, useRef, useState } from 'react';

import { IconButton, Screen } from '@/components/ui';
import type { MapViewHandle } from '@/device';
import type { PositionResult } from '@/location/usePosition';
import type { MapEntry } from '@/map/mapEntries';
import { getRegionContaining } from '@/map/regions';
import { getStartRegion } from '@/map/startRegion';
import type { StateFilter } from '@/map/useStateFilter';

import { CafeMap } from './CafeMap';
import { MapControls, NoEntriesOverlay } from './MapOverlay';
import { MyPositionButton } from './MyPositionButton';
import { PinCard } from './PinCard';

interface SavedCafeMapProps {
  entries: readonly MapEntry[];
  filter: StateFilter;
  positionResult: PositionResult;
  onShowList: () => void;
}

export function SavedCafeMap({ entries, filter, positionResult, onShowList }: SavedCafeMapProps) {
  const mapRef = useRef<MapViewHandle>(null);
  const [selectedCafeId, setSelectedCafeId] = useState<string | null>(null);
  const selectedEntry = filter.shownEntries.find(({ id }) => id === selectedCafeId);
  const hasSeveralCities = new Set(entries.map(({ cityId }) => cityId)).size > 1;
  const startRegion = getStartRegion(entries, positionResult.position);

  // Depends on the values, so that only a change in what is framed moves the map.
  const { lat, lng, latDelta, lngDelta } = startRegion;
  useEffect(() => {
    mapRef.current?.animateToRegion({ lat, lng, latDelta, lngDelta });
  }, [lat, lng, latDelta, lngDelta]);

  const buttons = (
    <>
      {hasSeveralCities && !selectedEntry && (
        <IconButton
          icon="earth"
          label="Show all cities"
          variant="floating"
          onPress={() => mapRef.current?.animateToRegion(getRegionContaining(entries))}
        />
      )}
      <IconButton
        icon="format-list-bulleted"
        label="Show list"
        variant="floating"
        onPress={onShowList}
      />
      <MyPositionButton
        positionResult={positionResult}
        onPosition={(position) => mapRef.current?.animateToRegion(getRegionContaining([position]))}
      />
    </>
  );

  return (
    <Screen isFullBleed>
      <CafeMap
        ref={mapRef}
        cafes={filter.shownEntries}
        initialRegion={startRegion}
        selectedCafeId={selectedCafeId}
        userPosition={positionResult.position}
        onSelectCafe={setSelectedCafeId}
      />
      {entries.length === 0 ? (
        <NoEntriesOverlay />
      ) : (
        <MapControls
          filter={filter}
          buttons={buttons}
          card={selectedEntry && <PinCard entry={selectedEntry} />}
        />
      )}
    </Screen>
  );
}
