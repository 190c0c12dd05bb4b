import {
  buildStamp,
  HELSINKI_CAFE,
  LISBON_CAFE,
  PORTO_CAFE,
  UNSYNCED_CAFE,
} from '@/testing/stampBuilders';

import { buildPassportRows } from '../passportRows';

function buildRows(cafes) {
  return buildPassportRows(cafes.map((cafe) => buildStamp(cafe)));
}

it('groups by country and then by city, each ordered by its newest stamp', () => {
  const rows = buildRows([PORTO_CAFE, HELSINKI_CAFE, LISBON_CAFE, PORTO_CAFE]);

  expect(rows.flatMap((row) => row.name ?? [])).toEqual([
    'Portugal',
    'Porto',
    'Lisbon',
    'Finland',
    'Helsinki',
  ]);
});

it('puts three stamps in a row', () => {
  const rows = buildRows(Array(7).fill(LISBON_CAFE));

  expect(rows.flatMap((row) => row.stamps?.length ?? [])).toEqual([3, 3, 1]);
});

it('gives a country its flag', () => {
  expect(buildRows([LISBON_CAFE])[0].flag).toBe('🇵🇹');
});

it('gives a café that has not synced a page of its own', () => {
  const rows = buildRows([UNSYNCED_CAFE]);

  expect(rows.flatMap((row) => row.name ?? [])).toEqual(['Just added', 'Waiting to sync']);
});
