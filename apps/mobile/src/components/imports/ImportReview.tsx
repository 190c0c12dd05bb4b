import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import type { CafeImport } from '@/api/imports';
import { List, Toolbar } from '@/components/ui';
import {
  buildReviewSections,
  flattenSections,
  isSection,
  type ReviewItem,
  type ReviewSection,
} from '@/imports/reviewItems';

import { CityChips } from './CityChips';
import { ReviewFooter } from './ReviewFooter';
import { ReviewRow } from './ReviewRow';
import { ReviewSectionHeader } from './ReviewSectionHeader';
import { ReviewSummary } from './ReviewSummary';

export function ImportReview({ cafeImport }: { cafeImport: CafeImport }) {
  const listRef = useRef<FlashListRef<ReviewItem>>(null);
  const sections = buildReviewSections(cafeImport.rows);
  const items = flattenSections(sections);
  const candidatesById = new Map(cafeImport.candidates.map((cafe) => [cafe.id, cafe]));

  function scrollToSection(section: ReviewSection) {
    void listRef.current?.scrollToIndex({ index: items.indexOf(section) });
  }

  return (
    <>
      <Toolbar>
        <ReviewSummary sections={sections} onPressSection={scrollToSection} />
      </Toolbar>
      <List
        ref={listRef}
        data={items}
        separator="none"
        ListHeaderComponent={<CityChips cafeImport={cafeImport} />}
        keyExtractor={(item) => (isSection(item) ? item.outcome : String(item.number))}
        getItemType={(item) => (isSection(item) ? 'section' : item.outcome)}
        renderItem={({ item }) =>
          isSection(item) ? (
            <ReviewSectionHeader section={item} />
          ) : (
            <ReviewRow row={item} candidatesById={candidatesById} />
          )
        }
      />
      <ReviewFooter cafeImport={cafeImport} />
    </>
  );
}
