import { buildProfile, buildVisit } from '@/testing/builders';
import { buildError, NO_RESPONSE } from '@/testing/fakeHttp';
import { createHeadlessApp, launchHeadlessApp } from '@/testing/headlessApp';
import { buildVisitCreation, buildVisitUpdate, createPhotoUpload } from '@/testing/mutations';

const FOLLOW = { type: 'setFollow', profile: buildProfile(), isFollowing: true };
const MAKE_PRIVATE = buildVisitUpdate({ visibility: 'private' });
const STORED_VISIT = { visits: [buildVisit()] };

function createAppWithFailingEdits(status) {
  const responses = { 'PATCH /visits/{id}': buildError(status) };
  return createHeadlessApp({ ownData: STORED_VISIT, responses });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('sends later entries while an upload hangs', async () => {
  const responses = { 'POST /visits/{id}/photos': NO_RESPONSE };
  const app = await createHeadlessApp({ ownData: STORED_VISIT, responses });
  app.syncEngine.enqueue(await createPhotoUpload(app.device));
  await jest.advanceTimersByTimeAsync(0);

  app.syncEngine.enqueue(FOLLOW);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.listWrites()).toEqual(['POST /visits/visit-1/photos', 'PUT /follows/profile-jonas']);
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

it('deletes a file that nothing refers to at the next launch', async () => {
  const app = await createHeadlessApp({ ownData: STORED_VISIT, isOnline: false });
  app.syncEngine.enqueue(await createPhotoUpload(app.device));
  await app.device.photoFiles.save('file:///cache/camera.jpg', 'orphan.jpg');
  app.close();

  launchHeadlessApp(app.device, app.http);

  expect(app.device.photoFiles.listFileNames()).toEqual(['photo-1.jpg']);
});

describe('an upload', () => {
  it.each([
    ['an earlier', (upload) => [MAKE_PRIVATE, upload]],
    ['a later', (upload) => [upload, MAKE_PRIVATE]],
  ])('waits for %s edit that makes the visit private', async (_name, orderMutations) => {
    const app = await createAppWithFailingEdits(429);

    app.syncEngine.enqueue(...orderMutations(await createPhotoUpload(app.device)));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.listWrites()).toEqual(['PATCH /visits/visit-1']);
  });

  it('is discarded with the edit that was to make the visit private', async () => {
    const app = await createAppWithFailingEdits(400);
    app.syncEngine.enqueue(MAKE_PRIVATE, await createPhotoUpload(app.device));
    await jest.advanceTimersByTimeAsync(0);

    app.syncEngine.discardEntry(app.getQueue()[0].id);

    expect(app.getQueue()).toEqual([]);
  });

  it('is not blocked by a rejected edit of another field', async () => {
    const app = await createAppWithFailingEdits(400);

    app.syncEngine.enqueue(
      buildVisitUpdate({ note: 'Edited' }),
      await createPhotoUpload(app.device),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(app.listWrites()).toEqual(['PATCH /visits/visit-1', 'POST /visits/visit-1/photos']);
  });
});
