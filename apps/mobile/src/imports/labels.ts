import type { ImportRow } from '@/api/imports';

import type { Outcome } from './reviewItems';

export const OUTCOME_LABELS: Record<Outcome, { short: string; heading: string; hint?: string }> = {
  ambiguous: { short: 'Choose', heading: 'Needs your choice' },
  matched: { short: 'Matched', heading: 'Matched' },
  new: {
    short: 'New',
    heading: 'Can be added',
    hint: 'These aren’t in Cupstamp yet. Tick the ones that are cafés. Only you see them until you share a visit there.',
  },
  skipped: { short: 'Skipped', heading: 'Skipped' },
};

export const SKIP_REASON_LABELS: Record<NonNullable<ImportRow['skipReason']>, string> = {
  no_name_or_position: 'It has no name or position',
  invalid_position: 'Its position isn’t a latitude, then a longitude, in decimal degrees',
  extra_cells: 'It has more cells than there are headings',
  needs_city: 'It has no position, so it needs a city',
  not_in_city: 'Not found in the chosen cities',
  no_cafe_at_position: 'It has no name, and there’s no café at its position',
  duplicate: 'The same café as an earlier row',
  already_saved: 'Already on your map, and left as it is',
};

export function getRowName(row: ImportRow): string {
  return row.name ?? 'Unnamed place';
}
