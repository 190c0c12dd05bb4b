import { buildMe, buildVisit } from '@/testing/builders';
import { createFakeBackend, storeSignIn } from '@/testing/fakeBackend';
import { createFakeDevice, createFakeStorage } from '@/testing/fakeDevice';
import { buildError, NETWORK_FAILURE } from '@/testing/fakeHttp';
import { createHeadlessApp } from '@/testing/headlessApp';
import { buildVisitCreation, createPhotoUpload } from '@/testing/mutations';

import { createSession } from '../session';

const VERIFICATION = { email: 'mara@example.com', code: '123456' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('sign-in', () => {
  it('is still in place after a restart without a network', async () => {
    const [device, http] = [createFakeDevice(), createFakeBackend()];
    await createSession(device, http.adapter).verifyCode(VERIFICATION);
    http.setOnline(false);

    const session = createSession(device, http.adapter);

    expect(session.store.getState().me.handle).toBe('mara');
  });

  it('can be retried with the used code when loading the profile failed', async () => {
    const http = createFakeBackend();
    const session = createSession(createFakeDevice(), http.adapter);
    http.respond({ 'GET /me': NETWORK_FAILURE });
    await session.verifyCode(VERIFICATION).catch(() => undefined);
    http.respond({ 'GET /me': buildMe(), 'POST /auth/email/verify': buildError(400) });

    await session.verifyCode(VERIFICATION);

    expect(session.store.getState().me.handle).toBe('mara');
  });

  it('is not restored from the keychain after a reinstall', async () => {
    const device = createFakeDevice();
    await storeSignIn(device, buildMe());

    const session = createSession({ ...device, storage: createFakeStorage() });

    expect(session.store.getState().me).toBeNull();
    expect(await device.secureStorage.getItem('tokens')).toBeNull();
  });
});

describe('sign-out', () => {
  it('leaves nothing on the phone', async () => {
    const app = await createHeadlessApp({ ownData: { visits: [buildVisit()] }, isOnline: false });
    app.syncEngine.enqueue(await createPhotoUpload(app.device));

    app.session.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.device.storage.getAllKeys()).toEqual([]);
    expect(app.device.photoFiles.listFileNames()).toEqual([]);
    expect(await app.device.secureStorage.getItem('tokens')).toBeNull();
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    const app = await createHeadlessApp();
    app.http.respond({ 'POST /visits': () => app.session.signOut() });

    app.syncEngine.enqueue(buildVisitCreation());
    await jest.advanceTimersByTimeAsync(0);

    expect(app.device.storage.getAllKeys()).toEqual([]);
  });

  it('leaves nothing on the phone when the sign-in has just expired', async () => {
    const responses = { '.*': buildError(401) };
    const app = await createHeadlessApp({ ownData: { visits: [buildVisit()] }, responses });
    await app.session.refreshMe();

    app.session.signOut();

    expect(app.device.storage.getAllKeys()).toEqual([]);
  });

  it('happens by itself when the account was deleted on another device', async () => {
    const responses = { '.*': buildError(401, 'account_deleted') };
    const app = await createHeadlessApp({ ownData: { visits: [buildVisit()] }, responses });

    await app.session.refreshMe();

    expect(app.device.storage.getAllKeys()).toEqual([]);
  });

  it('is not undone by a profile that arrives afterwards', async () => {
    const { http, session } = await createHeadlessApp();
    http.respond({ 'GET /me': () => Promise.resolve(buildMe()).finally(session.signOut) });

    await session.refreshMe();

    expect(session.store.getState().me).toBeNull();
  });

  it('revokes the refresh token', async () => {
    const http = createFakeBackend();
    const session = createSession(createFakeDevice(), http.adapter);
    await session.verifyCode(VERIFICATION);

    session.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(http.getRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]);
  });
});

describe('an expired sign-in', () => {
  async function expireAndSignIn(me) {
    const app = await createHeadlessApp({
      responses: { 'POST /visits': buildError(401), 'POST /auth/refresh': buildError(401) },
    });
    app.syncEngine.enqueue(buildVisitCreation(), await createPhotoUpload(app.device));
    await jest.advanceTimersByTimeAsync(0);
    app.http.respond({ 'GET /me': me });
    await app.session.verifyCode(VERIFICATION);
    const { queue } = app.session.store.getState().account.localData.store.getState();
    return { app, queue };
  }

  it('keeps the queue for the same account', async () => {
    const { queue } = await expireAndSignIn(buildMe());

    expect(queue).toMatchObject([{ status: 'waiting' }, { status: 'waiting' }]);
  });

  it('hides the queue from another account', async () => {
    const { queue } = await expireAndSignIn(buildMe({ id: 'profile-other' }));

    expect(queue).toEqual([]);
  });

  it('sends nothing more once another account has signed in', async () => {
    const { app } = await expireAndSignIn(buildMe({ id: 'profile-other' }));

    await expect(app.api.get('/activity/unread')).rejects.toMatchObject({ code: 'signed_out' });
  });

  it('keeps its queued photos when another account signs out', async () => {
    const { app } = await expireAndSignIn(buildMe({ id: 'profile-other' }));

    app.session.signOut();

    expect(app.device.photoFiles.listFileNames()).toEqual(['photo-1.jpg']);
  });
});
