import { AppState } from 'react-native';

import { startSyncTriggers } from '@/offline/syncTriggers';
import { buildMe, buildVisit } from '@/testing/builders';
import { buildError } from '@/testing/fakeHttp';
import { createFakeOwnDataApi } from '@/testing/fakeOwnDataApi';
import { FakeSocket } from '@/testing/fakeSocket';
import { createHeadlessApp } from '@/testing/headlessApp';

const NO_SOCKET = { 'POST /realtime/tickets': buildError(503) };

async function startApp(responses = {}) {
  const app = await createHeadlessApp({ responses });
  const stopSync = startSyncTriggers(app, app.session.refreshMe);
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, stopSync };
}

async function setAppState(status) {
  AppState.addEventListener.mock.lastCall[1](status);
  await jest.advanceTimersByTimeAsync(0);
}

function logVisitElsewhere({ http }) {
  http.respond(createFakeOwnDataApi({ visits: [buildVisit()] }).responses);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  FakeSocket.install();
});

afterEach(async () => {
  await setAppState('active');
  jest.clearAllTimers();
});

it('opens the socket with a ticket instead of the access token', async () => {
  await startApp();

  expect(FakeSocket.instances).toMatchObject([
    { url: 'wss://api.cupstamp.test/realtime?ticket=ticket-1' },
  ]);
});

it('reads another device’s visit on a changes event', async () => {
  const app = await startApp();
  logVisitElsewhere(app);

  FakeSocket.instances[0].emitEvent('changes');
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getOwnData().visits.size).toBe(1);
});

it('reads the changes that it missed when the socket opens', async () => {
  const app = await startApp();
  logVisitElsewhere(app);

  FakeSocket.instances[0].onopen();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getOwnData().visits.size).toBe(1);
});

it('reloads the profile on a me event', async () => {
  const app = await startApp();
  app.http.respond({ 'GET /me': buildMe({ handle: 'renamed' }) });

  FakeSocket.instances[0].emitEvent('me');
  await jest.advanceTimersByTimeAsync(0);

  expect(app.session.store.getState().me.handle).toBe('renamed');
});

it('reopens a closed socket', async () => {
  await startApp();

  FakeSocket.instances[0].close();
  await jest.advanceTimersByTimeAsync(2000);

  expect(FakeSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it('retries after 2, 4, 8, 16 and 30 seconds', async () => {
  const { http } = await startApp(NO_SOCKET);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(http.getRequests('POST /realtime/tickets')).toHaveLength(6);
});

it('reads another device’s visit within a minute without a socket', async () => {
  const app = await startApp(NO_SOCKET);
  logVisitElsewhere(app);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.getOwnData().visits.size).toBe(1);
});

it('polls after a previous sign-in ended in the background', async () => {
  const previousApp = await startApp();
  await setAppState('background');
  previousApp.stopSync();
  const app = await startApp(NO_SOCKET);
  logVisitElsewhere(app);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.getOwnData().visits.size).toBe(1);
});

it('keeps the socket closed in the background', async () => {
  await startApp();

  await setAppState('background');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeSocket.instances).toMatchObject([{ isClosed: true }]);
});

it('reconnects and syncs on return to the foreground', async () => {
  const app = await startApp();
  await setAppState('background');
  logVisitElsewhere(app);

  await setAppState('active');

  expect(FakeSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  expect(app.getOwnData().visits.size).toBe(1);
});
