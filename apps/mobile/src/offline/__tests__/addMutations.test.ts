import { buildCafe, buildVisit } from '@/testing/builders';
import { buildError, NETWORK_FAILURE } from '@/testing/fakeHttp';
import { createHeadlessApp } from '@/testing/headlessApp';
import { buildVisitCreation, buildVisitUpdate, createPhotoUpload } from '@/testing/mutations';

const DELETE_VISIT = { type: 'deleteVisit', visitId: 'visit-1' };

const listMutations = (app) => app.getQueue().map((entry) => entry.mutation);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a visit that was never sent', () => {
  it('is rewritten by an edit', async () => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(buildVisitCreation({ visibility: 'public' }));

    app.syncEngine.enqueue(buildVisitUpdate({ visibility: 'private' }));

    expect(listMutations(app)).toEqual([buildVisitCreation({ visibility: 'private' })]);
  });

  it.each([
    { type: 'saveCafe', cafe: buildCafe(), state: 'want_to_try' },
    { type: 'unsaveCafe', cafeId: 'cafe-1' },
  ])('sets the save state from an answer that changes after $type', async (stateChange) => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(buildVisitCreation({ wouldGoBack: true }), stateChange);

    app.syncEngine.enqueue(buildVisitUpdate({ wouldGoBack: false }));

    expect(app.getOwnData().savedCafes.get('cafe-1').state).toBe('visited');
  });

  it('stays one entry when its answer changes', async () => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(buildVisitCreation({ wouldGoBack: true }));

    app.syncEngine.enqueue(buildVisitUpdate({ wouldGoBack: false }));

    expect(listMutations(app)).toEqual([buildVisitCreation({ wouldGoBack: false })]);
  });

  it('leaves the save state when its answer changes and it is not the latest', async () => {
    const visits = [buildVisit({ id: 'latest', visitedOn: '2025-03-02' })];
    const app = await createHeadlessApp({ isOnline: false, ownData: { visits } });
    app.syncEngine.enqueue(buildVisitCreation({ visitedOn: '2025-03-01', wouldGoBack: true }));

    app.syncEngine.enqueue(buildVisitUpdate({ wouldGoBack: false }));

    expect(app.getOwnData().savedCafes.get('cafe-1').state).toBe('go_back');
  });

  it('leaves only its save state when it is deleted', async () => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(buildVisitCreation(), await createPhotoUpload(app.device));

    app.syncEngine.enqueue(DELETE_VISIT);

    expect(listMutations(app)).toEqual([{ type: 'saveCafe', cafe: buildCafe(), state: 'go_back' }]);
  });

  it('loses the upload and the file of a deleted photo', async () => {
    const app = await createHeadlessApp({ isOnline: false });
    app.syncEngine.enqueue(buildVisitCreation(), await createPhotoUpload(app.device));

    app.syncEngine.enqueue({ type: 'deletePhoto', visitId: 'visit-1', photoId: 'photo-1' });

    expect(listMutations(app)).toEqual([buildVisitCreation()]);
    expect(app.device.photoFiles.listFileNames()).toEqual([]);
  });
});

describe('a visit that was sent without a response', () => {
  async function sendWithoutResponse() {
    const app = await createHeadlessApp({ responses: { '.*': NETWORK_FAILURE } });
    app.syncEngine.enqueue(buildVisitCreation({ note: 'First' }));
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  it('is both rewritten and followed by an edit', async () => {
    const app = await sendWithoutResponse();

    app.syncEngine.enqueue(buildVisitUpdate({ note: 'Second' }));

    expect(listMutations(app)).toEqual([
      buildVisitCreation({ note: 'Second' }),
      buildVisitUpdate({ note: 'Second' }),
    ]);
  });

  it('is deleted on the server too, without being sent again', async () => {
    const app = await sendWithoutResponse();

    app.syncEngine.enqueue(DELETE_VISIT);

    expect(listMutations(app)).toMatchObject([{ type: 'saveCafe' }, DELETE_VISIT]);
  });
});

it('saves the state of an answer that is changed and changed back', async () => {
  const visits = [buildVisit({ wouldGoBack: true })];
  const app = await createHeadlessApp({ isOnline: false, ownData: { visits, savedCafes: [] } });
  app.syncEngine.enqueue(buildVisitUpdate({ wouldGoBack: false }));

  app.syncEngine.enqueue(buildVisitUpdate({ wouldGoBack: true }));

  expect(listMutations(app).at(-1)).toMatchObject({ type: 'saveCafe', state: 'go_back' });
});

it('repairs and sends a rejected visit when it is edited', async () => {
  const app = await createHeadlessApp({ ownData: { visits: [buildVisit({ id: 'other' })] } });
  app.syncEngine.enqueue(buildVisitCreation({ note: 'Kept' }));
  await jest.advanceTimersByTimeAsync(0);

  app.syncEngine.enqueue(buildVisitUpdate({ visitedOn: '2025-03-13' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getQueue()).toEqual([]);
  expect(app.getOwnData().visits.get('visit-1')).toMatchObject({
    visitedOn: '2025-03-13',
    note: 'Kept',
  });
});

it('sends nothing for a comment that was deleted before it was sent', async () => {
  const app = await createHeadlessApp({ isOnline: false });
  const comment = { visitId: 'visit-1', commentId: 'comment-1' };
  app.syncEngine.enqueue({ type: 'addComment', ...comment, text: 'Hello' });

  app.syncEngine.enqueue({ type: 'deleteComment', ...comment });

  expect(listMutations(app)).toEqual([]);
});

it('keeps only the last of consecutive toggles', async () => {
  const app = await createHeadlessApp({ isOnline: false });

  for (const isLiked of [true, false, true]) {
    app.syncEngine.enqueue({ type: 'setLike', visitId: 'visit-1', isLiked });
  }

  expect(listMutations(app)).toEqual([{ type: 'setLike', visitId: 'visit-1', isLiked: true }]);
});

it('replaces a rejected value with a later choice, so that a retry cannot undo it', async () => {
  const app = await createHeadlessApp({ responses: { 'PUT /saved-cafes/{id}': buildError(400) } });
  app.syncEngine.enqueue({ type: 'saveCafe', cafe: buildCafe(), state: 'visited' });
  await jest.advanceTimersByTimeAsync(0);

  app.syncEngine.enqueue({ type: 'unsaveCafe', cafeId: 'cafe-1' });

  expect(listMutations(app)).toEqual([{ type: 'unsaveCafe', cafeId: 'cafe-1' }]);
});

it('keeps a save ahead of a private note when a rejected save is replaced', async () => {
  const app = await createHeadlessApp({ responses: { 'PUT /saved-cafes/{id}': buildError(400) } });
  const setNote = { type: 'setCafeNote', cafeId: 'cafe-1', note: 'Back room' };
  const laterSave = { type: 'saveCafe', cafe: buildCafe(), state: 'go_back' };
  app.syncEngine.enqueue({ ...laterSave, state: 'visited' }, setNote);
  await jest.advanceTimersByTimeAsync(0);

  app.syncEngine.enqueue(laterSave);

  expect(listMutations(app)).toEqual([laterSave, setNote, laterSave]);
});

it('throws and shows no change when the queue cannot be stored', async () => {
  const app = await createHeadlessApp();
  jest.spyOn(app.device.storage, 'setItem').mockImplementation(() => {
    throw new Error('Disk full');
  });

  expect(() => app.syncEngine.enqueue(buildVisitCreation())).toThrow('Disk full');
  expect(app.getOwnData().visits.size).toBe(0);
});
