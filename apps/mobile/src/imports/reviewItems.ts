import type { ImportRow } from '@/api/imports';

export type Outcome = ImportRow['outcome'];

export interface ReviewSection {
  outcome: Outcome;
  rows: ImportRow[];
}

export type ReviewItem = ReviewSection | ImportRow;

const OUTCOMES: readonly Outcome[] = ['ambiguous', 'matched', 'new', 'skipped'];

export function buildReviewSections(rows: readonly ImportRow[]): ReviewSection[] {
  return OUTCOMES.map((outcome) => ({
    outcome,
    rows: rows.filter((row) => row.outcome === outcome),
  }));
}

/** Returns each section that has rows, followed by those rows. */
export function flattenSections(sections: readonly ReviewSection[]): ReviewItem[] {
  return sections.flatMap((section) => (section.rows.length > 0 ? [section, ...section.rows] : []));
}

export function isSection(item: ReviewItem): item is ReviewSection {
  return 'rows' in item;
}

export function countRowsNeedingCity(rows: readonly ImportRow[]): number {
  return rows.filter((row) => row.skipReason === 'needs_city').length;
}

/** Returns the rows that another city might match. */
export function listUnlocatedRows(rows: readonly ImportRow[]): ImportRow[] {
  return rows.filter(
    ({ skipReason }) => skipReason === 'needs_city' || skipReason === 'not_in_city',
  );
}

/** Whether there is nothing to review until the member chooses a city. */
export function isCityRequired(rows: readonly ImportRow[]): boolean {
  return countRowsNeedingCity(rows) > 0 && rows.every((row) => row.outcome === 'skipped');
}
