import type { PlaceFilters } from '@/api/places';
import { Chip, ChipRow } from '@/components/ui';

interface FilterChipsProps {
  isNearMe: boolean;
  filters: PlaceFilters;
  onPressNearMe: () => void;
  onChange: (filters: PlaceFilters) => void;
}

export function FilterChips({ isNearMe, filters, onPressNearMe, onChange }: FilterChipsProps) {
  const { openNow, recommended } = filters;
  return (
    <ChipRow>
      <Chip
        label="Near me"
        icon="navigation-variant"
        isSelected={isNearMe}
        onPress={onPressNearMe}
      />
      <Chip
        label="Open now"
        isSelected={openNow}
        onPress={() => onChange({ ...filters, openNow: !openNow })}
      />
      <Chip
        label="People I follow"
        isSelected={recommended}
        onPress={() => onChange({ ...filters, recommended: !recommended })}
      />
    </ChipRow>
  );
}
