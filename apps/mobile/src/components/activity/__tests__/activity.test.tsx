import { screen, waitFor } from '@testing-library/react-native';

import type { ActivityNotification } from '@/api/activity';
import { buildProfile, createBuilder } from '@/testing/builders';
import { buildPage, NO_CONTENT } from '@/testing/fakeHttp';
import { renderRoute } from '@/testing/renderRoute';
import { pressButton, pressControl } from '@/testing/userActions';

const buildNotification = createBuilder<ActivityNotification>({
  id: 7,
  kind: 'follow',
  actor: buildProfile(),
  visitId: null,
  cafeName: null,
  commentText: null,
  isRead: true,
  createdAt: '2025-03-14T10:00:00Z',
});

function renderActivity(notifications, requesters = []) {
  return renderRoute('/activity', {
    responses: {
      'GET /activity': buildPage(notifications),
      'GET /follow-requests': buildPage(requesters),
      'POST /activity/read': NO_CONTENT,
    },
  });
}

it.each([
  [/started following you/, {}, '/members/profile-jonas'],
  [
    /liked your visit to Regatta/,
    { kind: 'like', visitId: 'visit-1', cafeName: 'Regatta' },
    '/visits/visit-1',
  ],
  ['Profile of Jonas Weber', { kind: 'like', visitId: 'visit-1' }, '/members/profile-jonas'],
])('opens the subject of %s', async (name, fields, expectedPath) => {
  await renderActivity([buildNotification(fields)]);

  await pressButton(name);

  expect(screen).toHavePathname(expectedPath);
});

it('marks the shown notifications as read', async () => {
  const { http } = await renderActivity([
    buildNotification({ id: 9, isRead: false }),
    buildNotification({ id: 8, isRead: false }),
  ]);

  await waitFor(() =>
    expect(http.getRequests('POST /activity/read')).toMatchObject([{ body: { latestId: 9 } }]),
  );
});

it('keeps the New mark while the screen is open', async () => {
  const { http, emitLiveEvent } = await renderActivity([buildNotification({ isRead: false })]);
  http.respond({ 'GET /activity': buildPage([buildNotification({ isRead: true })]) });

  await emitLiveEvent('activity');

  expect(screen.getByText('New ·')).toBeVisible();
});

it.each([
  ['Approve', 'PUT'],
  ['Decline', 'DELETE'],
])('answers a request with %s', async (label, expectedMethod) => {
  const { http } = await renderActivity([buildNotification({ kind: 'follow_request' })]);

  await pressButton(`${label} Jonas Weber`);

  expect(http.getRequests(`${expectedMethod} /followers/profile-jonas`)).toHaveLength(1);
});

it('shows a request approved offline as approved', async () => {
  const { setOnline } = await renderActivity([], [buildProfile()]);
  await setOnline(false);
  await pressControl('radio', 'Requests (1)');

  await pressButton('Approve Jonas Weber');

  expect(screen.getByText('Approved')).toBeVisible();
});

it('says when there is no activity', async () => {
  await renderActivity([]);

  expect(screen.getByRole('heading', { name: 'All quiet' })).toBeVisible();
});
