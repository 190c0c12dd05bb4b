import { buildCity } from '@/testing/placeBuilders';

import { describeCityLocation } from '../searchArea';

it.each([
  [{ name: 'Munich', city: 'Munich', region: 'Bavaria' }, 'Bavaria, Germany'],
  [{ name: 'Schwabing', city: 'Munich', region: 'Bavaria' }, 'Munich, Germany'],
  [{ name: 'Berlin', city: 'Berlin', region: 'Berlin' }, 'Germany'],
  [{ name: 'Berlin', city: 'Berlin', region: null }, 'Germany'],
])('locates %j as "%s"', (fields, expected) => {
  expect(describeCityLocation(buildCity(fields))).toBe(expected);
});
