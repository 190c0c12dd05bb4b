import { buildImportRow } from '@/testing/importBuilders';

import { countUndecidedRows, listChoices } from '../selections';

const AMBIGUOUS_ROW = buildImportRow({
  outcome: 'ambiguous',
  cafe: null,
  candidateIds: ['cafe-2'],
});

it.each([
  ['a matched row', buildImportRow(), [{ rowNumber: 2, cafeId: 'cafe-1' }]],
  ['an ambiguous row with one candidate', AMBIGUOUS_ROW, []],
  ['a new row', buildImportRow({ outcome: 'new', cafe: null }), []],
  [
    'a new row from an export',
    buildImportRow({ outcome: 'new', cafe: null, isFromExport: true }),
    [{ rowNumber: 2, cafeId: null }],
  ],
  ['a skipped row', buildImportRow({ outcome: 'skipped', skipReason: 'duplicate' }), []],
])('has a default choice for %s', (_description, row, expectedChoices) => {
  expect(listChoices([row], {})).toEqual(expectedChoices);
});

it('ignores a selected café that the row no longer offers', () => {
  expect(listChoices([AMBIGUOUS_ROW], { 2: { cafeId: 'cafe-9' } })).toEqual([]);
});

it('counts a row that was left out as decided', () => {
  expect(countUndecidedRows([AMBIGUOUS_ROW], { 2: null })).toBe(0);
});
