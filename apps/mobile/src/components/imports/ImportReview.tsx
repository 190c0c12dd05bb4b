import { useState } from 'react';

import type { CafeImport } from '@/api/imports';
import { List, Toolbar } from '@/components/ui';
import {
  buildReviewSections,
  flattenSections,
  isSection,
  type Outcome,
} from '@/imports/reviewItems';

import { CityChips } from './CityChips';
import { ReviewFooter } from './ReviewFooter';
import { ReviewRow } from './ReviewRow';
import { ReviewSectionHeader } from './ReviewSectionHeader';
import { ReviewSummary } from './ReviewSummary';

export function ImportReview({ cafeImport }: { cafeImport: CafeImport }) {
  const [shownOutcome, setShownOutcome] = useState<Outcome | null>(null);
  const sections = buildReviewSections(cafeImport.rows);
  const shownSection = sections.find(
    ({ outcome, rows }) => outcome === shownOutcome && rows.length > 0,
  );
  const items = flattenSections(shownSection ? [shownSection] : sections);

  return (
    <>
      <Toolbar>
        <ReviewSummary
          sections={sections}
          shownOutcome={shownSection?.outcome}
          onChange={setShownOutcome}
        />
      </Toolbar>
      <List
        key={shownOutcome}
        data={items}
        separator="none"
        ListHeaderComponent={<CityChips cafeImport={cafeImport} />}
        keyExtractor={(item) => (isSection(item) ? item.outcome : String(item.number))}
        getItemType={(item) => (isSection(item) ? 'section' : item.outcome)}
        renderItem={({ item }) =>
          isSection(item) ? (
            <ReviewSectionHeader section={item} />
          ) : (
            <ReviewRow row={item} cafeImport={cafeImport} />
          )
        }
      />
      <ReviewFooter cafeImport={cafeImport} />
    </>
  );
}
