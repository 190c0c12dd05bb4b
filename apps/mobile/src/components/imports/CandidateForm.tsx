import { View } from 'react-native';

import type { ImportRow } from '@/api/imports';
import type { Cafe } from '@/api/types';
import { formatAddress } from '@/cafes/cafeText';
import { CafeMap } from '@/components/map/CafeMap';
import { Button, CloseHeader, MenuGroup, RadioRow, ScrollScreen, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { formatDistance } from '@/explore/distance';
import { getRowName } from '@/imports/labels';
import { getSelection, type Selection } from '@/imports/selections';
import { navigateBack } from '@/lib/navigation';
import { getDistanceMeters, getRegionContaining } from '@/map/regions';
import { useOwnData } from '@/offline/hooks';
import { useImportStore } from '@/stores/importStore';
import { createStyles } from '@/theme';

export function CandidateForm({ row, candidates }: { row: ImportRow; candidates: Cafe[] }) {
  const styles = useStyles();
  const { MapView, measurementSystem } = useDevice();
  const { savedCafes } = useOwnData();
  const selections = useImportStore((state) => state.selections);
  const updateSelections = useImportStore((state) => state.updateSelections);
  const selection = getSelection(row, selections);
  const setSelection = (value: Selection) => updateSelections({ [row.number]: value });

  function describeCandidate(cafe: Cafe): string {
    const parts = [formatAddress(cafe)];
    if (row.lat !== null && row.lng !== null) {
      const meters = getDistanceMeters({ lat: row.lat, lng: row.lng }, cafe);
      parts.push(`${formatDistance(meters, measurementSystem)} from your pin`);
    }
    if (cafe.isClosed) parts.push('Closed for good');
    if (savedCafes.has(cafe.id)) parts.push('Already on your map');
    return parts.join(' · ');
  }

  // Most cafés have no street address, so the map is what tells two branches apart.
  const map = MapView && (
    <View style={styles.map}>
      <CafeMap
        cafes={candidates.map((cafe) => ({
          ...cafe,
          state: savedCafes.get(cafe.id)?.state ?? null,
        }))}
        initialRegion={getRegionContaining(candidates)}
        selectedCafeId={selection?.cafeId}
        onSelectCafe={(cafeId) => {
          if (cafeId !== null) setSelection({ cafeId });
        }}
      />
    </View>
  );

  return (
    <ScrollScreen
      header={
        <>
          <CloseHeader overline="Which café is it?" title={getRowName(row)} />
          {map}
        </>
      }
      footer={<Button label="Done" disabled={selection === undefined} onPress={navigateBack} />}
    >
      {row.address !== null && (
        <Text variant="caption" color="textSecondary">
          In your file: {row.address}
        </Text>
      )}
      <MenuGroup>
        {candidates.map((cafe) => (
          <RadioRow
            key={cafe.id}
            label={cafe.name}
            description={describeCandidate(cafe)}
            isSelected={selection?.cafeId === cafe.id}
            onPress={() => setSelection({ cafeId: cafe.id })}
          />
        ))}
      </MenuGroup>
      <MenuGroup>
        {row.canBeAdded && (
          <RadioRow
            icon="map-marker-plus-outline"
            label="Add as a new café"
            isSelected={selection?.cafeId === null}
            onPress={() => setSelection({ cafeId: null })}
          />
        )}
        <RadioRow
          icon="map-marker-off-outline"
          label="Leave it out"
          isSelected={selection === null}
          onPress={() => setSelection(null)}
        />
      </MenuGroup>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  map: {
    height: '30%',
    overflow: 'hidden',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
