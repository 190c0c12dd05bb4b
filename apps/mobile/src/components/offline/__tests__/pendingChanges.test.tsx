import { screen } from '@testing-library/react-native';

import { buildFeedVisit, buildProfile, buildVisit } from '@/testing/builders';
import { createFakeDevice } from '@/testing/fakeDevice';
import { buildError, buildPage, NO_CONTENT, NO_RESPONSE } from '@/testing/fakeHttp';
import { buildVisitCreation, createPhotoUpload } from '@/testing/mutations';
import { advanceTime, renderRoute, resolveAfter } from '@/testing/renderRoute';
import { pressButton } from '@/testing/userActions';

const FOLLOW = { type: 'setFollow', profile: buildProfile(), isFollowing: true };
const REJECTED_FOLLOW = {
  queuedMutations: [FOLLOW],
  responses: { 'PUT /follows/{id}': buildError(403, 'forbidden', 'You can’t follow this member.') },
};

describe('the banner', () => {
  it('counts a visit with its photo as one waiting change', async () => {
    const { photoFiles } = createFakeDevice();
    const queuedMutations = [FOLLOW, buildVisitCreation(), await createPhotoUpload({ photoFiles })];

    await renderRoute('/passport', { isOnline: false, photoFiles, queuedMutations });

    expect(screen.getByText('You’re offline. 2 changes will sync later.')).toBeVisible();
  });

  it('goes when the network returns', async () => {
    const { setOnline } = await renderRoute('/passport', { isOnline: false });

    await setOnline(true);

    expect(screen.queryByText(/You’re offline/)).toBeNull();
  });

  it('leads to a rejected change and its reason', async () => {
    await renderRoute('/passport', REJECTED_FOLLOW);

    await pressButton(/1 change needs your attention/);

    expect(screen.getByText('You can’t follow this member.')).toBeVisible();
  });
});

describe('a waiting change', () => {
  const options = { isOnline: false, queuedMutations: [buildVisitCreation()] };

  it('opens in its form', async () => {
    await renderRoute('/pending-changes', options);

    await pressButton('Options for New visit: Café Aurora, 14 Mar 2025');
    await pressButton('Edit');

    expect(screen).toHavePathname('/visits/visit-1/edit');
  });

  it('says how many changes a discard takes with it', async () => {
    const addCafe = { type: 'addCafe', cafe: { id: 'cafe-1', name: 'Kiosk', lat: 60, lng: 25 } };
    const queuedMutations = [addCafe, buildVisitCreation()];
    const { device } = await renderRoute('/pending-changes', { ...options, queuedMutations });

    await pressButton('Options for New café: Kiosk');
    await pressButton('Discard');

    expect(device.confirm.mock.lastCall[0].message).toBe(
      'This change will be lost. So will 1 change that depends on it.',
    );
  });

  it('says so if it was sent while the discard was being confirmed', async () => {
    const { device, setOnline } = await renderRoute('/pending-changes', options);
    device.confirm.mockReturnValue(resolveAfter(1000, true));
    await pressButton(/^Options for New visit/);
    await pressButton('Discard');

    await setOnline(true);
    await advanceTime(1000);

    expect(screen.getByText('That change has already been sent.')).toBeOnTheScreen();
  });
});

describe('a rejected change', () => {
  it('is sent again on Retry', async () => {
    const { http } = await renderRoute('/pending-changes', REJECTED_FOLLOW);
    http.respond({ 'PUT /follows/{id}': NO_CONTENT });

    await pressButton('Retry');

    expect(http.getRequests('PUT /follows/{id}')).toHaveLength(2);
  });

  it.each([
    [true, 'Everything is synced'],
    [false, 'Needs your attention'],
  ])('after Discard with confirmation %s, shows "%s"', async (isConfirmed, expectedHeading) => {
    const { device } = await renderRoute('/pending-changes', REJECTED_FOLLOW);
    device.confirm.mockResolvedValue(isConfirmed);

    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
});

describe('a visit that collides with one from another device', () => {
  async function renderCollision() {
    const { photoFiles } = createFakeDevice();
    return renderRoute('/pending-changes', {
      photoFiles,
      ownData: { visits: [buildVisit({ id: 'stored', note: 'Morning' })] },
      queuedMutations: [
        buildVisitCreation({ note: 'Evening' }),
        await createPhotoUpload({ photoFiles }),
      ],
    });
  }

  it('merges its note and photo into the stored visit', async () => {
    const { http } = await renderCollision();

    await pressButton('Merge visits');

    expect(http.getRequests('.* /visits/stored.*')).toMatchObject([
      { target: 'PATCH /visits/stored', body: { note: 'Morning\n\nEvening' } },
      { target: 'POST /visits/stored/photos', body: { id: 'photo-1' } },
    ]);
  });

  it('opens with its note and photo on Change date', async () => {
    await renderCollision();

    await pressButton('Change date');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Evening');
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });
});

it('keeps showing an accepted like while its visit is being refetched', async () => {
  const { http } = await renderRoute('/visits/visit-1', {
    responses: {
      'GET /visits/{id}': buildFeedVisit(),
      'GET /visits/{id}/comments': buildPage([]),
      'GET /visits/{id}/interactions': { likeCount: 41, commentCount: 0, isLiked: false },
    },
  });
  http.respond({ 'GET /visits/{id}/interactions': NO_RESPONSE });

  await pressButton(/Like/);

  expect(http.getRequests('GET /visits/{id}/interactions')).toHaveLength(2);
  expect(screen.getByText(/42/)).toBeVisible();
});
