import { router } from 'expo-router';
import { useState } from 'react';

import { PassportCounts } from '@/components/passport/PassportCounts';
import { Card, Chip, ChipRow, SegmentedControl, Text } from '@/components/ui';
import { getToday } from '@/lib/calendarDate';
import {
  countRunningTotals,
  countStampsPerMonth,
  filterByYear,
  listMonths,
  listYears,
  rankCafes,
  rankDrinks,
  type GrowthField,
} from '@/passport/growth';
import { countPassport, type StampedVisit } from '@/passport/stamps';

import { MonthlyChart } from './MonthlyChart';
import { Ranking } from './Ranking';

const FIELD_SEGMENTS: { value: GrowthField; label: string }[] = [
  { value: 'id', label: 'Cafés' },
  { value: 'cityId', label: 'Cities' },
  { value: 'countryCode', label: 'Countries' },
];

export function GrowthCharts({ stamps }: { stamps: StampedVisit[] }) {
  const [selectedYear, setSelectedYear] = useState<string | null>(null);
  const [field, setField] = useState<GrowthField>('id');
  const periodStamps = filterByYear(stamps, selectedYear);
  const today = getToday();
  const months = listMonths(stamps, selectedYear, today);

  return (
    <>
      <ChipRow>
        {[null, ...listYears(stamps)].map((year) => (
          <Chip
            key={year}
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
