import { screen } from '@testing-library/react-native';

import {
  buildCafe,
  buildFeedVisit,
  buildPhoto,
  buildProfileDetail,
  buildSavedCafe,
} from '@/testing/builders';
import { buildError, buildPage, NO_RESPONSE } from '@/testing/fakeHttp';
import {
  advanceTime,
  renderRoute,
  type RenderRouteOptions,
  resolveAfter,
} from '@/testing/renderRoute';
import { pressButton, pressControl } from '@/testing/userActions';

const VISIT = buildFeedVisit({
  drink: 'Cortado',
  note: 'Quiet upstairs.',
  photos: [buildPhoto()],
  likeCount: 2,
  commentCount: 1,
});
const OTHER_VISIT = buildFeedVisit({
  id: 'visit-2',
  cafe: buildCafe({ id: 'cafe-2', name: 'Regatta' }),
});

function renderFeed({ responses, ...options }: RenderRouteOptions = {}) {
  return renderRoute('/feed', {
    ...options,
    responses: { 'GET /feeds/following': buildPage([VISIT]), ...responses },
  });
}

describe('visit card', () => {
  it('shows the drink, scores, answer and note', async () => {
    await renderFeed();

    expect(screen.getByText('Cortado · 14 Mar 2025')).toBeVisible();
    expect(screen.getByLabelText('Cup 4 out of 5')).toBeVisible();
    expect(screen.getByText('Would go back')).toBeVisible();
    expect(screen.getByText('Quiet upstairs.')).toBeVisible();
  });

  it.each([
    ['Café Aurora', '/cafes/cafe-1'],
    ['Jonas Weber', '/members/profile-jonas'],
    ['Comment, 1 comment', '/visits/visit-1'],
  ])('leads from "%s" to %s', async (name, expectedPath) => {
    await renderFeed();

    await pressButton(name);

    expect(screen).toHavePathname(expectedPath);
  });

  it('opens the comment field offline', async () => {
    const { setOnline } = await renderFeed();
    await setOnline(false);

    await pressButton('Comment, 1 comment');

    expect(screen.getByLabelText('Add a comment')).toBeVisible();
  });

  it('offers to report the photo', async () => {
    await renderFeed();
    await pressButton('Options for the visit to Café Aurora');

    await pressButton('Report photo');

    expect(screen).toHavePathnameWithParams('/report?targetType=photo&targetId=photo-1');
  });

  it.each([true, false])('counts a like at once (isOnline: %s)', async (isOnline) => {
    const { setOnline } = await renderFeed();
    await setOnline(isOnline);

    await pressButton('Like, 2 likes');

    expect(screen.getByRole('button', { name: 'Unlike, 3 likes' })).toBeVisible();
  });

  it('saves an unsaved café as want to try', async () => {
    const { http } = await renderFeed();

    await pressButton('Save Café Aurora as want to try');

    expect(http.getRequests('PUT /saved-cafes/cafe-1')).toMatchObject([
      { body: { state: 'want_to_try' } },
    ]);
  });

  it('never changes the state of a saved café', async () => {
    const ownData = { savedCafes: [buildSavedCafe({ state: 'go_back' })], cafes: [buildCafe()] };
    const { http } = await renderFeed({ ownData });

    await pressButton('Café Aurora is saved as go back');

    expect(http.getRequests('.* /saved-cafes/cafe-1')).toEqual([]);
  });
});

describe('feed', () => {
  it('switches to Community', async () => {
    await renderFeed({ responses: { 'GET /feeds/community': buildPage([OTHER_VISIT]) } });

    await pressControl('radio', 'Community');

    expect(screen.getByText('Regatta')).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    const getPage = ({ query }) =>
      query.cursor ? buildPage([OTHER_VISIT]) : buildPage([VISIT], 'cursor-2');

    await renderFeed({ responses: { 'GET /feeds/following': getPage } });
    await advanceTime();

    expect(screen.getByText('Regatta')).toBeVisible();
  });

  it('finishes a refetch before it loads the next page', async () => {
    const buildResponses = (firstPage, secondPage) => ({
      'GET /feeds/following': ({ query }) => (query.cursor ? secondPage : firstPage),
    });
    const { http, emitLiveEvent } = await renderFeed({
      responses: buildResponses(buildPage([VISIT], 'cursor-2'), NO_RESPONSE),
    });
    const slowPage = resolveAfter(1000, buildPage([OTHER_VISIT]));
    http.respond(buildResponses(slowPage, buildPage([])));
    await pressControl('radio', 'Community');
    await emitLiveEvent('people');

    await pressControl('radio', 'Following');
    await advanceTime(1000);

    expect(screen.queryByText('Café Aurora')).toBeNull();
  });

  it('shows no cached row of a member who was blocked from the other feed', async () => {
    const { setOnline } = await renderFeed({
      responses: {
        'GET /feeds/community': buildPage([OTHER_VISIT]),
        'GET /profiles/profile-jonas': buildProfileDetail(),
      },
    });
    await pressControl('radio', 'Community');
    await pressButton('Jonas Weber');
    await pressButton('Block');
    await setOnline(false);

    await pressControl('radio', 'Following');

    expect(screen.queryByText('Café Aurora')).toBeNull();
  });

  it('shows a new visit only after the pill is pressed', async () => {
    const { http, emitLiveEvent } = await renderFeed();
    http.respond({ 'GET /feeds/following': buildPage([OTHER_VISIT, VISIT]) });
    await emitLiveEvent('feed');
    expect(screen.queryByText('Regatta')).toBeNull();

    await pressButton('New visits');

    expect(screen.getByText('Regatta')).toBeVisible();
  });

  it('shows cached rows under a banner after an offline start', async () => {
    const { setOnline, restartApp } = await renderFeed();
    await setOnline(false);

    await restartApp('/feed');

    expect(screen.getByText(/You’re offline/)).toBeVisible();
    expect(screen.getByText('Café Aurora')).toBeVisible();
  });

  it('requests suggestions without waiting for the first page', async () => {
    const { http } = await renderFeed({ responses: { 'GET /feeds/following': NO_RESPONSE } });

    expect(http.getRequests('GET /profiles/suggestions')).toHaveLength(1);
  });

  it('suggests members when Following is empty', async () => {
    const suggestions = buildPage([buildProfileDetail()]);

    await renderFeed({
      responses: {
        'GET /feeds/following': buildPage([]),
        'GET /profiles/suggestions': suggestions,
      },
    });

    expect(screen.getByText('Follow people to see their coffee')).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Follow Jonas Weber' })).toBeVisible();
  });

  it('shows a skeleton while loading', async () => {
    await renderFeed({ responses: { 'GET /feeds/following': NO_RESPONSE } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    const { http } = await renderFeed({ responses: { 'GET /feeds/following': buildError(500) } });
    http.respond({ 'GET /feeds/following': buildPage([VISIT]) });

    await pressButton('Retry');

    expect(screen.getByText('Café Aurora')).toBeVisible();
  });

  it('marks unread activity on a live event', async () => {
    const { http, emitLiveEvent } = await renderFeed();
    http.respond({ 'GET /activity/unread': { unreadCount: 2 } });

    await emitLiveEvent('activity');

    expect(screen.getByRole('button', { name: 'Activity, 2 unread' })).toBeVisible();
  });
});

describe('after a whole page of new visits', () => {
  async function renderOutdatedFeed(interactions: unknown = VISIT) {
    const { http, emitLiveEvent } = await renderFeed();
    http.respond({
      'GET /feeds/following': buildPage([OTHER_VISIT], 'cursor-1'),
      'GET /visits/{id}/interactions': interactions,
    });
    await emitLiveEvent('feed');
    await advanceTime(1000);
    return http;
  }

  it('keeps the shown visits, with the new ones behind the pill', async () => {
    await renderOutdatedFeed();

    expect(screen.getByText('Café Aurora')).toBeVisible();
    expect(screen.queryByText('Regatta')).toBeNull();
    expect(screen.getByRole('button', { name: 'New visits' })).toBeVisible();
  });

  it('counts a like on a shown visit', async () => {
    const http = await renderOutdatedFeed();
    http.respond({ 'GET /visits/{id}/interactions': { ...VISIT, isLiked: true, likeCount: 3 } });

    await pressButton('Like, 2 likes');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Unlike, 3 likes' })).toBeVisible();
  });

  it('removes a shown visit that was deleted', async () => {
    await renderOutdatedFeed(buildError(404));

    expect(screen.queryByText('Café Aurora')).toBeNull();
  });
});
