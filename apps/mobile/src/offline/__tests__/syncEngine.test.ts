import { buildProfile, buildVisit } from '@/testing/builders';
import { buildError, FakeResponse, NETWORK_FAILURE, NO_RESPONSE } from '@/testing/fakeHttp';
import { createHeadlessApp, launchHeadlessApp } from '@/testing/headlessApp';
import { buildVisitCreation, buildVisitUpdate, createPhotoUpload } from '@/testing/mutations';

const TEN_MINUTES_MS = 600_000;
const FOLLOW = { type: 'setFollow', profile: buildProfile(), isFollowing: true };
const STORED_VISIT = { visits: [buildVisit()] };

function listWrites({ http }) {
  return http.getRequests('(POST|PUT|PATCH|DELETE) .*').map((request) => request.target);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('replay', () => {
  it('sends nothing while offline', async () => {
    const app = await createHeadlessApp({ isOnline: false });

    app.syncEngine.enqueue(buildVisitCreation());
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(app.getQueue()).toMatchObject([{ status: 'waiting', wasSent: false }]);
  });

  it('sends the queue in order when the network returns', async () => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(FOLLOW, buildVisitCreation(), { type: 'unsaveCafe', cafeId: 'cafe-1' });

    app.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listWrites(app)).toEqual([
      'PUT /follows/profile-jonas',
      'POST /visits',
      'DELETE /saved-cafes/cafe-1',
    ]);
  });

  it('notices the server’s return without a network event', async () => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(buildVisitCreation());
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    app.http.setOnline(true);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(listWrites(app)).toEqual(['POST /visits']);
  });

  it('sends a change that was queued before a restart', async () => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(buildVisitCreation());
    app.close();
    app.http.setOnline(true);

    await launchHeadlessApp(app.device, app.http).syncEngine.syncNow();

    expect(listWrites(app)).toEqual(['POST /visits']);
  });

  it('keeps showing an accepted visit until it has been read back', async () => {
    const app = await createHeadlessApp({ responses: { 'GET /me/changes': NO_RESPONSE } });

    app.syncEngine.enqueue(buildVisitCreation());
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getQueue()).toMatchObject([{ status: 'accepted' }]);
    expect([...app.getOwnData().visits.keys()]).toEqual(['visit-1']);
  });
});

describe('failures', () => {
  it.each([
    ['a timeout', NETWORK_FAILURE],
    ['a Wi-Fi login page', new FakeResponse(200, '<html></html>')],
    ['429', buildError(429)],
    ['502', new FakeResponse(502, '')],
    ['503', buildError(503)],
    ['504', buildError(504)],
  ])('retries after %s with backoff, ahead of later entries', async (_name, response) => {
    const app = await createHeadlessApp({ responses: { 'POST /visits': response } });

    app.syncEngine.enqueue(buildVisitCreation(), FOLLOW);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(app.getQueue()).toMatchObject([{ status: 'waiting' }, { wasSent: false }]);
    expect(listWrites(app).length).toBeGreaterThan(20);
    expect(listWrites(app).length).toBeLessThan(100);
  });

  it('rejects an entry at its fifth 500', async () => {
    const app = await createHeadlessApp({ responses: { 'POST /visits': buildError(500) } });

    app.syncEngine.enqueue(buildVisitCreation());
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(listWrites(app)).toHaveLength(5);
    expect(app.getQueue()).toMatchObject([{ status: 'rejected' }]);
  });

  it('keeps a rejected entry with the server’s reason', async () => {
    const responses = { 'POST /visits': buildError(400, 'invalid', 'The date is in the future.') };
    const app = await createHeadlessApp({ responses });

    app.syncEngine.enqueue(buildVisitCreation());
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getQueue()).toMatchObject([
      { status: 'rejected', rejection: { code: 'invalid', message: 'The date is in the future.' } },
    ]);
  });

  it('blocks only the entries that depend on a rejected one', async () => {
    const app = await createHeadlessApp({ responses: { 'POST /cafes': buildError(400) } });
    const addCafe = { type: 'addCafe', cafe: { id: 'cafe-1', name: 'Kiosk', lat: 60, lng: 25 } };

    app.syncEngine.enqueue(
      addCafe,
      buildVisitCreation(),
      await createPhotoUpload(app.device),
      FOLLOW,
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(listWrites(app)).toEqual(['POST /cafes', 'PUT /follows/profile-jonas']);
  });

  it('drops an edit of a visit that another device deleted', async () => {
    const responses = { 'PATCH /visits/{id}': buildError(410, 'deleted') };
    const app = await createHeadlessApp({ ownData: STORED_VISIT, responses });

    app.syncEngine.enqueue(buildVisitUpdate({ cupScore: 5 }));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getQueue()).toEqual([]);
  });

  it('sends a colliding visit again once the other visit is deleted', async () => {
    const app = await createHeadlessApp({ ownData: STORED_VISIT });

    app.syncEngine.enqueue(buildVisitCreation({}, 'visit-2'), {
      type: 'deleteVisit',
      visitId: 'visit-1',
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getQueue()).toEqual([]);
    expect([...app.getOwnData().visits.keys()]).toEqual(['visit-2']);
  });
});

describe('photos', () => {
  it('sends later entries while an upload hangs', async () => {
    const responses = { 'POST /visits/{id}/photos': NO_RESPONSE };
    const app = await createHeadlessApp({ ownData: STORED_VISIT, responses });
    app.syncEngine.enqueue(await createPhotoUpload(app.device));
    await jest.advanceTimersByTimeAsync(0);

    app.syncEngine.enqueue(FOLLOW);
    await jest.advanceTimersByTimeAsync(0);

    expect(listWrites(app)).toEqual(['POST /visits/visit-1/photos', 'PUT /follows/profile-jonas']);
  });

  it('holds a photo back until the edit that makes its visit private is accepted', async () => {
    const responses = { 'PATCH /visits/{id}': buildError(429) };
    const app = await createHeadlessApp({ ownData: STORED_VISIT, responses });

    app.syncEngine.enqueue(
      buildVisitUpdate({ visibility: 'private' }),
      await createPhotoUpload(app.device),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(listWrites(app)).toEqual(['PATCH /visits/visit-1']);
  });

  it('replaces the local file with the stored photo after the upload', async () => {
    const app = await createHeadlessApp();

    app.syncEngine.enqueue(buildVisitCreation(), await createPhotoUpload(app.device));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getOwnData().visits.get('visit-1').photos).toMatchObject([
      { storageKey: 'key-photo-1' },
    ]);
    expect(app.device.photoFiles.listFileNames()).toEqual([]);
  });

  it('keeps the file of a rejected photo', async () => {
    const responses = { 'POST /visits/{id}/photos': buildError(409, 'photo_limit') };
    const app = await createHeadlessApp({ ownData: STORED_VISIT, responses });

    app.syncEngine.enqueue(await createPhotoUpload(app.device));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.device.photoFiles.listFileNames()).toEqual(['photo-1.jpg']);
  });

  it('rejects a photo whose file is gone', async () => {
    const app = await createHeadlessApp({ ownData: STORED_VISIT });
    const upload = await createPhotoUpload(app.device);
    app.device.photoFiles.delete('photo-1.jpg');

    app.syncEngine.enqueue(upload);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getQueue()[0].rejection.message).toBe('This photo is no longer on your phone.');
  });
});
