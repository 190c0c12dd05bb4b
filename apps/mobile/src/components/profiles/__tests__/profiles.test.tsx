import { screen } from '@testing-library/react-native';

import { buildCafe, buildMe, buildProfileDetail, buildVisit } from '@/testing/builders';
import { buildError, buildPage, NO_RESPONSE } from '@/testing/fakeHttp';
import { advanceTime, renderRoute } from '@/testing/renderRoute';
import { pressButton, typeText } from '@/testing/userActions';

function renderProfile(fields = {}, responses = {}) {
  return renderRoute('/members/profile-jonas', {
    responses: {
      'GET /profiles/{id}': buildProfileDetail(fields),
      'GET /profiles/{id}/visits': buildPage([]),
      ...responses,
    },
  });
}

describe('the own profile', () => {
  const ownData = {
    cafes: [buildCafe()],
    visits: [
      buildVisit(),
      buildVisit({ id: 'visit-2', visitedOn: '2025-03-15', visibility: 'private' }),
    ],
  };

  it('counts stamps offline', async () => {
    await renderRoute('/profile', { ownData, isOnline: false });

    expect(screen.getByLabelText('2 stamps')).toBeVisible();
  });

  it('marks a private visit', async () => {
    await renderRoute('/profile', { ownData });

    expect(screen.getByText('Helsinki · Private')).toBeVisible();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isModerator %s has %i Reports buttons', async (isModerator, expectedCount) => {
    await renderRoute('/profile', { me: buildMe({ isModerator }) });

    expect(screen.queryAllByRole('button', { name: 'Reports' })).toHaveLength(expectedCount);
  });
});

describe('a member’s profile', () => {
  const slowFollow = { 'PUT /follows/{id}': NO_RESPONSE };

  it('counts a follow before the server answers', async () => {
    await renderProfile({}, slowFollow);

    await pressButton('Follow Jonas Weber');

    expect(screen.getByRole('button', { name: '2 followers' })).toBeVisible();
  });

  it('shows a follow as requested when the member approves followers', async () => {
    await renderProfile({ approvesFollowers: true }, slowFollow);

    await pressButton('Follow Jonas Weber');

    expect(screen.getByText('Requested')).toBeVisible();
  });

  it('unfollows', async () => {
    const { http } = await renderProfile({ followState: 'following' });

    await pressButton('Unfollow Jonas Weber');

    expect(http.getRequests('DELETE /follows/profile-jonas')).toHaveLength(1);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with confirmation %s sends %i block requests', async (isConfirmed, expectedCount) => {
    const { device, http } = await renderProfile();
    device.confirm.mockResolvedValue(isConfirmed);

    await pressButton('Block');

    expect(http.getRequests('PUT /blocks/profile-jonas')).toHaveLength(expectedCount);
  });

  it('opens the report form', async () => {
    await renderProfile();

    await pressButton('Report member');

    expect(screen.getSearchParams()).toMatchObject({
      targetType: 'profile',
      targetId: 'profile-jonas',
    });
  });

  it('hides a cached profile once the server withholds it', async () => {
    const { http, emitLiveEvent } = await renderProfile();
    http.respond({ 'GET /profiles/{id}': buildError(404) });

    await emitLiveEvent('people');

    expect(await screen.findByText('Profile not available')).toBeVisible();
  });
});

it.each([
  '/members/search',
  '/members/profile-mara/followers',
  '/members/profile-mara/following',
  '/settings/blocked',
])('shows the offline banner on %s', async (path) => {
  await renderRoute(path, { isOnline: false });

  expect(screen.getByText(/You’re offline/)).toBeVisible();
});

describe('member search', () => {
  const suggestions = { 'GET /profiles/suggestions': buildPage([buildProfileDetail()]) };

  it('suggests members before anything is typed', async () => {
    await renderRoute('/members/search', { responses: suggestions });

    expect(screen.getByRole('button', { name: 'Follow Jonas Weber' })).toBeVisible();
  });

  it('searches for a handle without its at sign', async () => {
    const ines = buildProfileDetail({ id: 'profile-ines', displayName: 'Inês Costa' });
    await renderRoute('/members/search', {
      responses: {
        ...suggestions,
        'GET /profiles': ({ query }) => buildPage(query.q === 'ines' ? [ines] : []),
      },
    });

    await typeText('Search by name or handle', '@ines');

    expect(await screen.findByText('Inês Costa')).toBeVisible();
  });
});

describe('the follower list', () => {
  const FOLLOWERS_ROUTE = 'GET /profiles/{id}/followers';

  function renderFollowers(response) {
    return renderRoute('/members/profile-mara/followers', {
      responses: { [FOLLOWERS_ROUTE]: response, 'DELETE /followers/{id}': NO_RESPONSE },
    });
  }

  it('removes a follower before the server answers', async () => {
    await renderFollowers(buildPage([buildProfileDetail()]));

    await pressButton('Remove Jonas Weber');

    expect(screen.getByText('No followers yet')).toBeVisible();
  });

  it('shows a skeleton while loading', async () => {
    await renderFollowers(NO_RESPONSE);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    const { http } = await renderFollowers(buildError(500));
    http.respond({ [FOLLOWERS_ROUTE]: buildPage([buildProfileDetail()]) });

    await pressButton('Retry');

    expect(screen.getByText('Jonas Weber')).toBeVisible();
  });

  it('appends the next page on Retry after a paging error', async () => {
    const { http } = await renderFollowers(({ query }) =>
      query.cursor ? buildError(500) : buildPage([buildProfileDetail()], 'cursor-2'),
    );
    await advanceTime();
    http.respond({ [FOLLOWERS_ROUTE]: buildPage([buildProfileDetail({ id: 'profile-ines' })]) });

    await pressButton(/The rest didn’t load/);

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(2);
  });
});
