import { buildCafe } from '@/testing/builders';

import { buildCorrection, getCorrectionFields } from '../cafeCorrection';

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
