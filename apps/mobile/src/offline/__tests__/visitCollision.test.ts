import { buildVisit } from '@/testing/builders';

import { getMergeMutations } from '../visitCollision';

it.each([
  ['fills an empty note', { note: 'New' }, { note: null }, { note: 'New' }],
  ['does not repeat an equal note', { note: 'Same' }, { note: 'Same' }, undefined],
  ['fills an empty drink', { drink: 'Mocha' }, { drink: null }, { drink: 'Mocha' }],
  ['keeps the stored scores', { cupScore: 1 }, { cupScore: 5 }, undefined],
  [
    'narrows the visibility',
    { visibility: 'private' },
    { visibility: 'public' },
    { visibility: 'private' },
  ],
  ['never widens the visibility', { visibility: 'public' }, { visibility: 'followers' }, undefined],
])('a merge %s', (_name, rejectedFields, storedFields, expectedChanges) => {
  const [update] = getMergeMutations({
    rejectedVisit: buildVisit(rejectedFields),
    storedVisit: buildVisit({ id: 'stored', ...storedFields }),
  });

  expect(update?.changes).toEqual(expectedChanges);
});
