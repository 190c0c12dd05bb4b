import {
  buildStamp,
  HELSINKI_CAFE,
  LISBON_CAFE,
  PORTO_CAFE,
  UNSYNCED_CAFE,
} from '@/testing/stampBuilders';

import {
  countRunningTotals,
  countStampsPerMonth,
  listMonths,
  listYears,
  rankCafes,
  rankDrinks,
} from '../growth';

const TODAY = '2025-03-20';
const MONTHS = ['2024-12', '2025-01', '2025-02', '2025-03'];
const STAMPS = [
  buildStamp(PORTO_CAFE, { visitedOn: '2025-03-02' }),
  buildStamp(LISBON_CAFE, { visitedOn: '2025-03-01' }),
  buildStamp(LISBON_CAFE, { visitedOn: '2025-01-31' }),
  buildStamp(HELSINKI_CAFE, { visitedOn: '2024-12-31' }),
];

function getCounts(rows) {
  return rows.map(({ count }) => count);
}

it('lists the years that have stamps, newest first', () => {
  expect(listYears(STAMPS)).toEqual(['2025', '2024']);
});

describe('listMonths', () => {
  it.each([
    ['the whole of a chosen year', '2024', '2024-06-01', ['2024-01', '2024-12']],
    ['all time from the first stamp', null, '2022-06-30', ['2022-06', '2025-03']],
    ['at least twelve months', null, '2025-03-01', ['2024-04', '2025-03']],
    ['a stamp dated after today', null, '2025-04-01', ['2024-05', '2025-04']],
  ])('covers %s', (_, year, visitedOn, expected) => {
    const months = listMonths([buildStamp(LISBON_CAFE, { visitedOn })], year, TODAY);

    expect([months[0], months.at(-1)]).toEqual(expected);
  });
});

it('counts the stamps of each month, empty months included', () => {
  expect(getCounts(countStampsPerMonth(STAMPS, MONTHS))).toEqual([1, 1, 0, 2]);
});

describe('countRunningTotals', () => {
  it.each([
    ['id', [1, 2, 2, 3]],
    ['cityId', [1, 2, 2, 3]],
    ['countryCode', [1, 2, 2, 2]],
  ])('counts each %s from its first visit', (field, expected) => {
    expect(getCounts(countRunningTotals(STAMPS, MONTHS, field, TODAY))).toEqual(expected);
  });

  it('leaves future months empty', () => {
    const totals = countRunningTotals(STAMPS, [...MONTHS, '2025-04'], 'id', TODAY);

    expect(totals.at(-1)).toEqual({ month: '2025-04', count: 0 });
  });

  it('counts no city for a café that has not synced', () => {
    const totals = countRunningTotals([buildStamp(UNSYNCED_CAFE)], ['2025-03'], 'cityId', TODAY);

    expect(getCounts(totals)).toEqual([0]);
  });
});

it('ranks the most visited café first', () => {
  expect(rankCafes(STAMPS)[0]).toEqual({ id: 'cafe-lisbon', name: 'Casa Alba', count: 2 });
});

it('counts spellings of a drink together, under the latest one', () => {
  const drinks = ['Filter', 'café crème', null, 'CAFE CREME'];

  const ranking = rankDrinks(drinks.map((drink) => buildStamp(LISBON_CAFE, { drink })));

  expect(ranking).toMatchObject([
    { name: 'Café crème', count: 2 },
    { name: 'Filter', count: 1 },
  ]);
});
