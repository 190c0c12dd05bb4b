import { buildProfile } from '@/testing/builders';
import { buildPlace } from '@/testing/placeBuilders';

import { applyFilters, findCafesByName, findCafesNear, findSimilarCafes } from '../localSearch';

const getNames = (cafes) => cafes.map((cafe) => cafe.name);

it('finds the cafés within the radius, nearest first', () => {
  const cafes = [
    buildPlace({ name: '900 m', lat: 60.008, lng: 25 }),
    buildPlace({ name: '1100 m', lat: 60.01, lng: 25 }),
    buildPlace({ name: '100 m', lat: 60.001, lng: 25 }),
  ];

  expect(getNames(findCafesNear(cafes, { lat: 60, lng: 25 }, 1000))).toEqual(['100 m', '900 m']);
});

it('finds a name without case, accents or word order', () => {
  const cafes = [buildPlace({ name: 'Bewley’s Café' }), buildPlace({ name: 'Kaph' })];

  expect(getNames(findCafesByName(cafes, 'cafe bewleys'))).toEqual(['Bewley’s Café']);
});

it('finds a name followed by its city', () => {
  const cafes = [
    buildPlace({ name: 'Kaph', city: 'Dublin' }),
    buildPlace({ name: 'Kaph Kallio', city: 'Helsinki' }),
  ];

  expect(getNames(findCafesByName(cafes, 'Kaph, Dublin'))).toEqual(['Kaph']);
});

it.each([
  ['a longer name at 200 m', 'Kaph Coffee Bar', 60.0018, ['Kaph Coffee']],
  ['a shorter name at 200 m', 'Kaph', 60.0018, ['Kaph Coffee']],
  ['the same name at 400 m', 'Kaph Coffee', 60.0036, []],
  ['another name at 10 m', 'Aurora', 60.0001, ['Kaph Coffee']],
  ['another name at 200 m', 'Aurora', 60.0018, []],
])('finds the similar cafés for %s', (_, name, lat, expected) => {
  const cafes = [buildPlace({ name: 'Kaph Coffee', lat: 60, lng: 25 })];

  expect(getNames(findSimilarCafes(cafes, { name, lat, lng: 25 }))).toEqual(expected);
});

it.each([
  [{ openNow: true, recommended: false }, ['Open', 'Both']],
  [{ openNow: false, recommended: true }, ['Recommended', 'Both']],
  [{ openNow: true, recommended: true }, ['Both']],
])('applies the filters %j', (filters, expected) => {
  const openIntervals = [
    { opensAt: '2025-03-14T08:00:00+02:00', closesAt: '2025-03-14T18:00:00+02:00' },
  ];
  const recommendation = { followeeCount: 1, followees: [buildProfile()] };
  const cafes = [
    buildPlace({ name: 'Open', openIntervals }),
    buildPlace({ name: 'Recommended', recommendation }),
    buildPlace({ name: 'Both', openIntervals, recommendation }),
  ];

  expect(getNames(applyFilters(cafes, filters, new Date('2025-03-14T10:00:00Z')))).toEqual(
    expected,
  );
});
