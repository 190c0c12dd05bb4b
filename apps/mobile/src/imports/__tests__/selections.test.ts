import { buildSavedCafe } from '@/testing/builders';
import { buildImportRow } from '@/testing/importBuilders';

import { countCafesToSave, countUndecidedRows, listChoices } from '../selections';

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

it('saves the matched café of a row that was selected as new before it matched', () => {
  expect(listChoices([buildImportRow()], { 2: { cafeId: null } })).toEqual([
    { rowNumber: 2, cafeId: 'cafe-1' },
  ]);
});

it('counts a row that was left out as decided', () => {
  expect(countUndecidedRows([AMBIGUOUS_ROW], { 2: null })).toBe(0);
});

describe('countCafesToSave', () => {
  const newRow = buildImportRow({ outcome: 'new', cafe: null, newCafeKey: 2 });

  it.each([
    ['a matched café', buildImportRow(), 'cafe-1'],
    ['a chosen branch', AMBIGUOUS_ROW, 'cafe-2'],
    ['a new café', newRow, null],
  ])('counts %s in two rows once', (_description, row, cafeId) => {
    const rows = [row, { ...row, number: 3 }];

    expect(countCafesToSave(rows, { 2: { cafeId }, 3: { cafeId } }, new Map())).toBe(1);
  });

  it('counts new cafés with different keys separately', () => {
    const rows = [newRow, { ...newRow, number: 3, newCafeKey: 3 }];

    expect(countCafesToSave(rows, { 2: { cafeId: null }, 3: { cafeId: null } }, new Map())).toBe(2);
  });

  it.each([
    { savedNote: null, rowNote: 'Oat', expectedCount: 1 },
    { savedNote: null, rowNote: null, expectedCount: 0 },
    { savedNote: 'Buns', rowNote: 'Oat', expectedCount: 0 },
  ])(
    'is $expectedCount for a saved note of $savedNote and a row note of $rowNote',
    ({ savedNote, rowNote, expectedCount }) => {
      const rows = [buildImportRow({ note: rowNote })];
      const savedCafes = new Map([['cafe-1', buildSavedCafe({ note: savedNote })]]);

      expect(countCafesToSave(rows, {}, savedCafes)).toBe(expectedCount);
    },
  );
});
