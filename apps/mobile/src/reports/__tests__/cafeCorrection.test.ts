import { buildCafe } from '@/testing/builders';

import { buildCorrection, getCorrectionFields, parseCoordinates } from '../cafeCorrection';

it.each([
  ['60.1699, 24.9384', { lat: 60.1699, lng: 24.9384 }],
  [' (-34.9,-56.16) ', { lat: -34.9, lng: -56.16 }],
  ['91, 24', null],
  ['60, 181', null],
  ['60,1699, 24,9384', null],
  ['', null],
])('parses the coordinates "%s"', (text, expectedCoordinates) => {
  expect(parseCoordinates(text)).toEqual(expectedCoordinates);
});

it.each([
  [{}, {}],
  [{ name: 'Regatta' }, { name: 'Regatta' }],
  [{ address: '' }, { address: '' }],
  [{ isClosed: true }, { isClosed: true }],
  [{ coordinates: '60.18, 24.91' }, { lat: 60.18, lng: 24.91 }],
])('sends only the edits %j', (edits, expectedCorrection) => {
  const fields = getCorrectionFields(buildCafe({ lat: 60.16991234 }));

  expect(buildCorrection(fields, { ...fields, ...edits })).toEqual(expectedCorrection);
});
