import { buildProfile, buildVisit } from '@/testing/builders';
import { buildError, FakeResponse, NETWORK_FAILURE, NO_RESPONSE } from '@/testing/fakeHttp';
import { createHeadlessApp, launchHeadlessApp } from '@/testing/headlessApp';
import { buildVisitCreation, buildVisitUpdate, createPhotoUpload } from '@/testing/mutations';

const TEN_MINUTES_MS = 600_000;
const FOLLOW = { type: 'setFollow', profile: buildProfile(), isFollowing: true };
const STORED_VISIT = { visits: [buildVisit()] };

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

    expect(app.listWrites()).toEqual([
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

    expect(app.listWrites()).toEqual(['POST /visits']);
  });

  it('sends a change that was queued before a restart', async () => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(buildVisitCreation());
    app.close();
    app.http.setOnline(true);

    await launchHeadlessApp(app.device, app.http).syncEngine.syncNow();

    expect(app.listWrites()).toEqual(['POST /visits']);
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
    expect(app.listWrites().length).toBeGreaterThan(20);
    expect(app.listWrites().length).toBeLessThan(100);
  });

  it('rejects an entry at its fifth 500', async () => {
    const app = await createHeadlessApp({ responses: { 'POST /visits': buildError(500) } });

    app.syncEngine.enqueue(buildVisitCreation());
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(app.listWrites()).toHaveLength(5);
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

    expect(app.listWrites()).toEqual(['POST /cafes', 'PUT /follows/profile-jonas']);
  });

  it('holds a private note back while the visit that saves its café is rejected', async () => {
    const app = await createHeadlessApp({ responses: { 'POST /visits': buildError(400) } });

    app.syncEngine.enqueue(buildVisitCreation(), {
      type: 'setCafeNote',
      cafeId: 'cafe-1',
      note: 'Back room',
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(app.listWrites()).toEqual(['POST /visits']);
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
