import { Image } from 'expo-image';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildCafe, buildPhoto, buildProfile, buildVisit } from '@/testing/builders';
import { buildError, buildPage, NO_RESPONSE } from '@/testing/fakeHttp';
import { buildVisitUpdate } from '@/testing/mutations';
import { advanceTime, renderRoute } from '@/testing/renderRoute';
import { pressButton } from '@/testing/userActions';

const photos = [buildPhoto(), buildPhoto({ id: 'photo-2', storageKey: 'key-2' })];
const remoteVisit = { ...buildVisit({ photos }), cafe: buildCafe(), profile: buildProfile() };
const interactions = {
  'GET /visits/{id}/interactions': { likeCount: 0, commentCount: 0, isLiked: false },
  'GET /visits/{id}/comments': buildPage([]),
};

function renderOwnVisit(fields = {}, options = {}) {
  const ownData = { visits: [buildVisit(fields)] };
  return renderRoute('/visits/visit-1', { ownData, responses: interactions, ...options });
}

function renderRemoteVisit(response: object = remoteVisit) {
  const responses = { ...interactions, 'GET /visits/{id}': response };
  return renderRoute('/visits/visit-1', { responses });
}

describe('an own visit', () => {
  it('opens without a connection', async () => {
    await renderOwnVisit({ note: 'Quiet upstairs.' }, { isOnline: false });

    expect(screen.getByText('Quiet upstairs.')).toBeVisible();
    expect(screen.getByRole('img', { name: 'The cup: 4 out of 5' })).toBeVisible();
  });

  it.each([
    [{ visibility: 'followers' }, 'Only you and your followers can see this visit.'],
    [{ hidden: true }, 'Hidden by a moderator. Only you can see this visit.'],
    [{ photos: [buildPhoto({ hidden: true })] }, 'hidden from others'],
  ])('says who can see it (case %#)', async (fields, expectedText) => {
    await renderOwnVisit(fields);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    [429, 'Saved on this phone, waiting to sync.'],
    [400, 'This visit couldn’t be synced.'],
  ])(
    'does not claim to be private after the edit was answered with %d',
    async (status, expectedText) => {
      await renderOwnVisit(
        {},
        {
          queuedMutations: [buildVisitUpdate({ visibility: 'private' })],
          responses: { ...interactions, 'PATCH /visits/{id}': buildError(status) },
        },
      );

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('requests a photo that failed offline again on reconnect', async () => {
    const { setOnline } = await renderOwnVisit({ photos: [buildPhoto()] }, { isOnline: false });
    const image = screen.UNSAFE_getByType(Image);
    fireEvent(image, 'error');
    await advanceTime();
    const offlineSource = image.props.source;

    await setOnline(true);

    expect([offlineSource, image.props.source]).toMatchObject([
      null,
      { uri: 'https://api.cupstamp.test/photos/key-1/thumbnail' },
    ]);
  });

  it('marks a photo whose upload is pending', async () => {
    await renderOwnVisit({}, { isOnline: false });
    await pressButton('Edit visit');
    await pressButton('Add a photo with the camera');

    await pressButton('Save changes');

    expect(screen.getByText('photo pending')).toBeVisible();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('is deleted only on confirmation (confirmed: %s)', async (isConfirmed, expectedCount) => {
    const { http } = await renderOwnVisit({}, { confirm: () => Promise.resolve(isConfirmed) });

    await pressButton('Delete visit');

    expect(http.getRequests('DELETE /visits/visit-1')).toHaveLength(expectedCount);
  });

  it('offers no report on its photos', async () => {
    await renderOwnVisit({ photos });

    await pressButton('Open photo 2 of 2');

    expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Report photo' })).toBeNull();
  });
});

describe('another member’s visit', () => {
  it('shows a skeleton while it loads', async () => {
    await renderRemoteVisit(NO_RESPONSE);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    const { http } = await renderRemoteVisit(buildError(400));
    http.respond({ 'GET /visits/{id}': remoteVisit });

    await pressButton('Retry');

    expect(screen.getByRole('link', { name: 'Jonas Weber' })).toBeVisible();
  });

  it('replaces the cached visit once it is no longer visible', async () => {
    const { http, emitLiveEvent } = await renderRemoteVisit();
    http.respond({ 'GET /visits/{id}': buildError(404) });

    await emitLiveEvent('people');

    expect(screen.getByText('This visit isn’t here')).toBeVisible();
  });

  it('can be reported', async () => {
    await renderRemoteVisit();

    await pressButton('Report visit');

    expect(screen).toHavePathname('/report');
    expect(screen.getSearchParams()).toMatchObject({ targetType: 'visit', targetId: 'visit-1' });
  });

  it('reports the photo that the viewer shows', async () => {
    await renderRemoteVisit();
    await pressButton('Open photo 1 of 2');
    await pressButton('Next photo');

    await pressButton('Report photo');

    expect(screen).toHavePathname('/report');
    expect(screen.getSearchParams()).toMatchObject({ targetType: 'photo', targetId: 'photo-2' });
  });
});
