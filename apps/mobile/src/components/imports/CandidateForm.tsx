import type { ImportRow } from '@/api/imports';
import type { Cafe } from '@/api/types';
import { formatAddress } from '@/cafes/cafeText';
import { Button, CloseHeader, MenuGroup, RadioRow, ScrollScreen, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { formatDistance } from '@/explore/distance';
import { getRowName } from '@/imports/labels';
import { getSelection, type Selection } from '@/imports/selections';
import { navigateBack } from '@/lib/navigation';
import { getDistanceMeters } from '@/map/regions';
import { useOwnData } from '@/offline/hooks';
import { useImportStore } from '@/stores/importStore';

import { CandidateMap } from './CandidateMap';

export function CandidateForm({ row, candidates }: { row: ImportRow; candidates: Cafe[] }) {
  const { measurementSystem } = useDevice();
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

  return (
    <ScrollScreen
      header={
        <>
          <CloseHeader overline="Which café is it?" title={getRowName(row)} />
          <CandidateMap
            candidates={candidates}
            selectedCafeId={selection?.cafeId}
            onSelectCafe={(cafeId) => setSelection({ cafeId })}
          />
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
          description="Find it in Explore later"
          isSelected={selection === null}
          onPress={() => setSelection(null)}
        />
      </MenuGroup>
    </ScrollScreen>
  );
}
