import fc from 'fast-check';

import { FAULTS } from './simulatedPhone';
import { ACTIONS, createSimulation } from './simulation';

const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUNS ?? 100);
const SEED = Number(process.env.SYNC_PROPERTY_SEED ?? 1);

function buildWeightedStep(weight, kind, fields = {}) {
  const common = { kind: fc.constant(kind), phoneIndex: fc.nat(1), index: fc.nat(5) };
  return { weight, arbitrary: fc.record({ ...common, ...fields }) };
}

const stepArbitrary = fc.oneof(
  buildWeightedStep(8, 'act', { action: fc.constantFrom(...Object.keys(ACTIONS)) }),
  buildWeightedStep(6, 'act', { action: fc.constantFrom('createVisit', 'addPhoto') }),
  buildWeightedStep(8, 'deliver', { fault: fc.constant('none') }),
  buildWeightedStep(8, 'deliver', { fault: fc.constantFrom(...FAULTS) }),
  buildWeightedStep(4, 'drain'),
  buildWeightedStep(2, 'drain', { fault: fc.constantFrom('serverError', 'lostResponse') }),
  buildWeightedStep(2, 'drain', { fault: fc.constant('lateRequest') }),
  buildWeightedStep(2, 'deliverLateRequests'),
  ...['sync', 'disconnect', 'restart', 'crash', 'expireToken', 'rewindClock', 'wait'].map((kind) =>
    buildWeightedStep(1, kind),
  ),
);

/** What the server must hold after `history`, worked out without any of the app's code. */
function getExpectedVisits(history) {
  const findAll = (type, visitId) =>
    history.filter((event) => event.type === type && (!visitId || event.visitId === visitId));
  const deletedPhotoIds = findAll('deletePhoto').map((event) => event.photoId);

  return findAll('createVisit')
    .filter(({ visitId }) => findAll('deleteVisit', visitId).length === 0)
    .map(({ visitId, fields }) => {
      const noteEdits = findAll('updateVisit', visitId).filter((event) => event.changes.note);
      const lastNoteByPhone = new Map(noteEdits.map((event) => [event.phone, event.changes.note]));
      const notes = noteEdits.length > 0 ? [...lastNoteByPhone.values()] : [fields.note];
      const photoIds = findAll('addPhoto', visitId).map((event) => event.photo.id);
      return {
        id: visitId,
        note: expect.stringMatching(`^(${notes.join('|')})$`),
        photoIds: photoIds.filter((id) => !deletedPhotoIds.includes(id)).sort(),
      };
    });
}

function summarizeVisit({ id, note, photos }) {
  return { id, note, photoIds: photos.map((photo) => photo.id).sort() };
}

function sortRows(rows) {
  const getKey = (row) => row.id ?? row.cafeId;
  return [...rows].sort((left, right) => getKey(left).localeCompare(getKey(right)));
}

async function checkSequence(steps) {
  jest.clearAllTimers();
  const simulation = await createSimulation();
  for (const step of steps) await simulation.runStep(step);
  await simulation.syncUntilIdle();
  // The phones do not sync again, so any effect of these requests fails the comparisons below.
  for (const phone of simulation.phones) await phone.deliverLateRequests();

  const freshFetch = simulation.server.getChanges();
  expect(sortRows(freshFetch.visits.map(summarizeVisit))).toEqual(
    sortRows(getExpectedVisits(simulation.history)),
  );
  for (const phone of simulation.phones) {
    const { visits, savedCafes, cafes } = phone.getApp().getOwnData();
    expect(phone.getApp().getQueue()).toEqual([]);
    expect(phone.device.photoFiles.listFileNames()).toEqual([]);
    expect(sortRows(visits.values())).toEqual(sortRows(freshFetch.visits));
    expect(sortRows(savedCafes.values())).toEqual(sortRows(freshFetch.savedCafes));
    expect(sortRows(cafes.values())).toMatchObject(sortRows(freshFetch.cafes));
  }
}

it(
  'brings two devices to the server’s state through any faults, losing and doubling nothing',
  async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

    await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  RUN_COUNT * 1000,
);
