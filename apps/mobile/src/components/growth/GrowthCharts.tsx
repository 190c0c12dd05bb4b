import { router } from 'expo-router';
import { useState } from 'react';

import { PassportCounts } from '@/components/passport/PassportCounts';
import { Card, Chip, ChipRow, SegmentedControl, Text, type Segment } from '@/components/ui';
import { useToday } from '@/lib/useToday';
import {
  countRunningTotals,
  countStampsPerMonth,
  filterByYear,
  listMonths,
  listYears,
  rankCafes,
  rankDrinks,
  type CountedField,
} from '@/passport/growth';
import { countPassport, type StampedVisit } from '@/passport/stamps';

import { MonthlyChart } from './MonthlyChart';
import { Ranking } from './Ranking';

const FIELD_SEGMENTS: Segment<CountedField>[] = [
  { value: 'id', label: 'Cafés' },
  { value: 'cityId', label: 'Cities' },
  { value: 'countryCode', label: 'Countries' },
];

export function GrowthCharts({ stamps }: { stamps: StampedVisit[] }) {
  const [selectedYear, setSelectedYear] = useState<string | null>(null);
  const [field, setField] = useState<CountedField>('id');
  const periodStamps = filterByYear(stamps, selectedYear);
  const today = useToday();
  const months = listMonths(stamps, selectedYear, today);

  return (
    <>
      <ChipRow>
        {[null, ...listYears(stamps)].map((year) => (
          <Chip
            key={year}
            role="radio"
            label={year ?? 'All time'}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </ChipRow>
      <Card>
        <PassportCounts counts={countPassport(periodStamps)} />
      </Card>
      <Card>
        <Text role="heading" variant="subtitle">
          Stamps per month
        </Text>
        <MonthlyChart counts={countStampsPerMonth(periodStamps, months)} color="accent" />
      </Card>
      <Card>
        <Text role="heading" variant="subtitle">
          Collected over time
        </Text>
        <SegmentedControl
          label="What to count"
          segments={FIELD_SEGMENTS}
          value={field}
          onChange={setField}
        />
        <MonthlyChart
          counts={countRunningTotals(periodStamps, months, field, today)}
          color="visited"
        />
      </Card>
      <Ranking
        title="Most visited"
        items={rankCafes(periodStamps)}
        unit="visit"
        onPressItem={(cafeId) => router.push(`/cafes/${cafeId}`)}
      />
      <Ranking title="Favourite drinks" items={rankDrinks(periodStamps)} unit="cup" />
    </>
  );
}
