import type { Account } from '@/auth/account';
import { createSession, type Session } from '@/auth/session';
import type { OwnData, Queue } from '@/offline/types';

import { buildMe } from './builders';
import { createFakeBackend, storeSignIn, storeSnapshot } from './fakeBackend';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import type { FakeHttp, FakeResponses } from './fakeHttp';
import type { OwnDataRows } from './fakeOwnDataApi';

/** The session and the sync engine without any screen. */
export interface HeadlessApp extends Account {
  device: FakeDevice;
  http: FakeHttp;
  session: Session;
  getOwnData: () => OwnData;
  getQueue: () => Queue;
  /** The method and path of each write that reached the API, oldest first. */
  listWrites: () => string[];
  setOnline: (isOnline: boolean) => void;
}

/** Launches on a `device` that is already signed in. */
export function launchHeadlessApp(device: FakeDevice, http: FakeHttp): HeadlessApp {
  const session = createSession(device, http.adapter);
  const { account } = session.store.getState();
  if (!account) throw new Error('device holds no sign-in.');
  account.syncEngine.start();
  return {
    ...account,
    device,
    http,
    session,
    getOwnData: () => account.localData.store.getState().ownData,
    getQueue: () => account.localData.store.getState().queue,
    listWrites: () => http.getRequests('(?!GET).*').map((request) => request.target),
    setOnline(isOnline) {
      http.setOnline(isOnline);
      account.connectivity.setState({ isOnline });
    },
  };
}

/** Launches on a new device that is signed in and has synced `ownData`. */
export async function createHeadlessApp({
  ownData = {},
  responses = {},
  isOnline = true,
}: {
  ownData?: OwnDataRows;
  responses?: FakeResponses;
  isOnline?: boolean;
} = {}): Promise<HeadlessApp> {
  const me = buildMe();
  const device = createFakeDevice();
  const http = createFakeBackend(me, ownData);
  http.respond(responses);
  await storeSignIn(device, me);
  storeSnapshot(device, me, ownData);
  const app = launchHeadlessApp(device, http);
  app.setOnline(isOnline);
  return app;
}
