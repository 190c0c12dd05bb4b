import { buildCafe, buildVisitFields } from '@/testing/builders';
import { FAKE_TOKENS } from '@/testing/fakeBackend';
import { buildError, createFakeHttp } from '@/testing/fakeHttp';
import { createFakeOwnDataApi } from '@/testing/fakeOwnDataApi';
import { buildVisitUpdate, createPhotoUpload } from '@/testing/mutations';

import { createSimulatedPhone } from './simulatedPhone';

const REVISIONS_PER_PAGE = 3;
const DATES = ['2025-03-01', '2025-03-02', '2025-03-03'];
const CAFES = [buildCafe({ id: 'cafe-a' }), buildCafe({ id: 'cafe-b' })];

const pickItem = (items, index) => items[index % items.length];
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Each returns the mutation for one thing that a member can do, or nothing if it is impossible. */
export const ACTIONS = {
  addCafe: ({ id }) => ({ type: 'addCafe', cafe: { id, name: id, lat: 60, lng: 25 } }),
  saveCafe: ({ cafe }) => ({ type: 'saveCafe', cafe, state: 'want_to_try' }),
  setCafeNote: ({ id, savedCafe }) =>
    savedCafe && { type: 'setCafeNote', cafeId: savedCafe.cafeId, note: id },
  unsaveCafe: ({ savedCafe }) => savedCafe && { type: 'unsaveCafe', cafeId: savedCafe.cafeId },
  createVisit: ({ id, cafe, visitedOn }) => ({
    type: 'createVisit',
    visitId: id,
    cafe,
    fields: buildVisitFields({ visitedOn, note: id }),
  }),
  editNote: ({ id, visit }) => visit && buildVisitUpdate({ note: id }, visit.id),
  editDate: ({ visit, visitedOn }) => visit && buildVisitUpdate({ visitedOn }, visit.id),
  editAnswer: ({ visit }) =>
    visit && buildVisitUpdate({ wouldGoBack: !visit.wouldGoBack }, visit.id),
  deleteVisit: ({ visit }) => visit && { type: 'deleteVisit', visitId: visit.id },
  addPhoto: ({ id, visit, device }) =>
    visit?.photos.length < 4 && createPhotoUpload(device, id, visit.id),
  deletePhoto: ({ visit, photo }) =>
    photo && { type: 'deletePhoto', visitId: visit.id, photoId: photo.id },
};

function createServer() {
  const ownDataApi = createFakeOwnDataApi({ cafes: CAFES, rejectsUnknownCafes: true });
  let { accessToken } = FAKE_TOKENS;
  const handlers = {
    ...ownDataApi.responses,
    'GET /me/changes': ({ query }) =>
      ownDataApi.getChanges(query.sinceRevision, REVISIONS_PER_PAGE),
  };
  const http = createFakeHttp({ 'POST /auth/refresh': () => ({ ...FAKE_TOKENS, accessToken }) });
  for (const [route, handler] of Object.entries(handlers)) {
    http.respond({
      [route]: (request) =>
        request.accessToken === accessToken ? handler(request) : buildError(401),
    });
  }
  return { ...http, getChanges: ownDataApi.getChanges, expireToken: () => (accessToken += '+') };
}

/** `server` as one session sees it: a sequence number below the session's highest is rejected. */
function createServerSession(server) {
  const staleWriteHttp = createFakeHttp({ '.*': buildError(409, 'stale_write') });
  let highestNumber = 0;

  function adapter(config) {
    if (!config.headers.has('X-Write-Sequence')) return server.adapter(config);
    const sequenceNumber = Number(config.headers.get('X-Write-Sequence'));
    if (sequenceNumber < highestNumber) return staleWriteHttp.adapter(config);
    highestNumber = sequenceNumber;
    return server.adapter(config);
  }

  return { ...server, adapter };
}

/** One member's two phones and their server. `history` lists every mutation that was stored. */
export async function createSimulation() {
  const server = createServer();
  const createPhone = () => createSimulatedPhone(createServerSession(server));
  const phones = [await createPhone(), await createPhone()];
  const history = [];
  let idCount = 0;

  async function performAction(phone, { action, index }) {
    const { visits, savedCafes, cafes } = phone.getApp().getOwnData();
    const visit = pickItem([...visits.values()], index);
    const mutation = await ACTIONS[action]({
      id: `id-${++idCount}`,
      device: phone.device,
      cafe: pickItem([...CAFES, ...cafes.values()], index),
      savedCafe: pickItem([...savedCafes.values()], index),
      visit,
      photo: pickItem(visit?.photos ?? [], index),
      visitedOn: pickItem(DATES, idCount),
    });
    if (!mutation) return;
    const queueBefore = readStoredQueue(phone);
    phone.getApp().syncEngine.enqueue(mutation);
    // A write that the crash cut off was never confirmed to the member.
    if (!phone.hasCrashed() || readStoredQueue(phone) !== queueBefore) {
      history.push({ ...mutation, phone });
    }
  }

  const STEPS = {
    act: performAction,
    deliver: (phone, { index, fault }) => phone.deliverMessage(index, fault),
    drain: deliverAllMessages,
    deliverLateRequests: (phone) => phone.deliverLateRequests(),
    sync: (phone) => void phone.getApp().syncEngine.syncNow(),
    disconnect: (phone) => phone.getApp().connectivity.setState({ isOnline: false }),
    restart: (phone) => phone.launchApp(),
    crash: (phone, { index }) => phone.crashAfterWrites(index),
    expireToken: server.expireToken,
    rewindClock: () => jest.setSystemTime(Date.now() - 3_600_000),
    wait: () => jest.advanceTimersByTime(30_000),
  };

  async function deliverAllMessages(phone, { fault = 'none' } = {}) {
    void phone.getApp().syncEngine.syncNow();
    await flushPromises();
    while (phone.hasPendingMessages() && !phone.hasCrashed()) {
      phone.deliverMessage(0, fault);
      await flushPromises();
    }
  }

  /** Does what the member would on the Pending changes screen, losing nothing that can be kept. */
  function resolveRejection(phone, { id, mutation, rejection }) {
    const { syncEngine } = phone.getApp();
    if (rejection.code === 'duplicate_visit') {
      syncEngine.enqueue(
        buildVisitUpdate({ visitedOn: `${1000 + ++idCount}-01-01` }, mutation.visitId),
      );
    } else if (rejection.code === 'photo_limit') {
      syncEngine.discardEntry(id);
      history.push({ type: 'deletePhoto', photoId: mutation.photo.id });
    } else {
      syncEngine.retryEntry(id);
    }
  }

  return {
    server,
    phones,
    history,
    async runStep(step) {
      const phone = phones[step.phoneIndex];
      await STEPS[step.kind](phone, step);
      await flushPromises();
      if (phone.hasCrashed()) phone.launchApp();
    },
    /** Ends all faults, and syncs until both queues are empty or `maxRounds` have passed. */
    async syncUntilIdle(maxRounds = 20) {
      for (const phone of phones) phone.launchApp();
      for (let round = 0; round < maxRounds; round += 1) {
        const wasIdle = phones.every((phone) => phone.getApp().getQueue().length === 0);
        for (const phone of phones) {
          await deliverAllMessages(phone);
          for (const entry of phone.getApp().getQueue()) {
            if (entry.rejection) resolveRejection(phone, entry);
          }
        }
        if (wasIdle) return;
      }
    },
  };
}

function readStoredQueue({ device }) {
  return device.storage.getItem('accounts/profile-mara/queue');
}
