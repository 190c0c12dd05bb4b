import {
  buildCafe,
  buildPendingPhoto,
  buildPhoto,
  buildSavedCafe,
  buildVisit,
} from '@/testing/builders';
import { buildVisitCreation, buildVisitUpdate } from '@/testing/mutations';

import { applyMutations } from '../applyMutations';
import { applyPatches, createEmptyPatch, EMPTY_SNAPSHOT } from '../snapshot';

const SNAPSHOT = applyPatches(EMPTY_SNAPSHOT, [
  {
    ...createEmptyPatch(EMPTY_SNAPSHOT),
    cafes: [buildCafe()],
    savedCafes: [buildSavedCafe({ state: 'want_to_try', note: 'Back room' })],
    visits: [
      buildVisit({ id: 'earlier', visitedOn: '2025-01-01', wouldGoBack: true }),
      buildVisit({
        id: 'latest',
        visitedOn: '2025-02-01',
        wouldGoBack: true,
        photos: [buildPhoto()],
      }),
    ],
  },
]);

const applyMutation = (mutation, status = 'waiting') =>
  applyMutations(SNAPSHOT, [{ mutation, status }]);

it.each([
  ['logging a visit with Yes', 'go_back', buildVisitCreation({ wouldGoBack: true })],
  ['logging a visit with No', 'visited', buildVisitCreation({ wouldGoBack: false })],
  ['changing the latest answer', 'visited', buildVisitUpdate({ wouldGoBack: false }, 'latest')],
  [
    'changing an earlier answer',
    'want_to_try',
    buildVisitUpdate({ wouldGoBack: false }, 'earlier'),
  ],
  ['changing a score', 'want_to_try', buildVisitUpdate({ cupScore: 1 }, 'latest')],
  ['deleting a visit', 'want_to_try', { type: 'deleteVisit', visitId: 'latest' }],
])('after %s, a café saved as want_to_try is %s', (_name, expectedState, mutation) => {
  expect(applyMutation(mutation).savedCafes.get('cafe-1').state).toBe(expectedState);
});

it.each([
  ['creation', buildVisitCreation({ wouldGoBack: true }, 'latest')],
  ['edit', buildVisitUpdate({ wouldGoBack: true }, 'latest')],
])(
  'lets a visit’s %s that the snapshot already holds override an earlier save',
  (_name, mutation) => {
    const earlierSave = { type: 'saveCafe', cafe: buildCafe(), state: 'want_to_try' };

    const { savedCafes } = applyMutations(SNAPSHOT, [
      { mutation: earlierSave, status: 'accepted' },
      { mutation, status: 'accepted' },
    ]);

    expect(savedCafes.get('cafe-1').state).toBe('go_back');
  },
);

it('keeps the private note when the save state changes', () => {
  const { savedCafes } = applyMutation({ type: 'saveCafe', cafe: buildCafe(), state: 'visited' });

  expect(savedCafes.get('cafe-1').note).toBe('Back room');
});

it('gives a café added offline no city or country', () => {
  const cafe = { id: 'kiosk', name: 'Kiosk', lat: 60, lng: 25 };

  const { cafes } = applyMutation({ type: 'addCafe', cafe });

  expect(cafes.get('kiosk')).toMatchObject({ name: 'Kiosk', cityId: null, countryCode: null });
});

it('shows a photo once when it is both stored and still queued', () => {
  const { visits } = applyMutation({
    type: 'addPhoto',
    visitId: 'latest',
    photo: buildPendingPhoto(),
  });

  expect(visits.get('latest').photos).toEqual([buildPhoto()]);
});

it('does not bring back an edited visit that the server has deleted', () => {
  const { visits } = applyMutation(buildVisitUpdate({ cupScore: 1 }, 'deleted'));

  expect([...visits.keys()]).toEqual(['earlier', 'latest']);
});

it('keeps a rejected visit apart from the stamped ones', () => {
  const { visits, rejectedVisits } = applyMutation(buildVisitCreation(), 'rejected');

  expect([...visits.keys()]).toEqual(['earlier', 'latest']);
  expect([...rejectedVisits.keys()]).toEqual(['visit-1']);
});

it('undoes a rejected deletion', () => {
  const { visits } = applyMutation({ type: 'deleteVisit', visitId: 'latest' }, 'rejected');

  expect(visits.has('latest')).toBe(true);
});
