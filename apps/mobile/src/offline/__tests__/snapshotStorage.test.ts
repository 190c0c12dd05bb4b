import { buildVisit } from '@/testing/builders';
import { createFakeStorage } from '@/testing/fakeDevice';

import { createEmptyPatch } from '../snapshot';
import { createSnapshotStorage } from '../snapshotStorage';

function appendVisits(storage, visitCount, fields = {}) {
  const snapshotStorage = createSnapshotStorage(storage);
  const snapshot = snapshotStorage.load();
  return snapshotStorage.append(snapshot, {
    ...createEmptyPatch(snapshot),
    revision: snapshot.revision + 1,
    visits: Array.from({ length: visitCount }, (_, index) =>
      buildVisit({ id: `visit-${index}`, ...fields }),
    ),
  });
}

it.each([1, 1000])('loads what it stored after a patch of %d rows', (visitCount) => {
  const storage = createFakeStorage();
  appendVisits(storage, 500);

  const snapshot = appendVisits(storage, visitCount, { note: 'Edited' });

  expect(createSnapshotStorage(storage).load()).toEqual(snapshot);
});

it('writes under 1 kB for one changed visit in 1,000', () => {
  const storage = createFakeStorage();
  appendVisits(storage, 1000);
  const setItem = jest.spyOn(storage, 'setItem');

  appendVisits(storage, 1);

  expect(setItem.mock.calls.flat().join('').length).toBeLessThan(1000);
});

it('ignores the old journal when the app died right after rewriting the base', () => {
  const storage = createFakeStorage();
  appendVisits(storage, 1, { note: 'Old' });

  appendVisits({ ...storage, removeItem: () => undefined }, 1000, { note: 'New' });

  expect(createSnapshotStorage(storage).load().visits.get('visit-0').note).toBe('New');
});
