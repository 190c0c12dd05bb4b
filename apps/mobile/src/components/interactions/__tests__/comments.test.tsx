import { screen } from '@testing-library/react-native';

import { buildCafe, buildFeedVisit, buildMe, buildProfile, buildVisit } from '@/testing/builders';
import { buildPage } from '@/testing/fakeHttp';
import { renderRoute } from '@/testing/renderRoute';
import { pressButton, typeText } from '@/testing/userActions';

function renderVisit({ author = buildProfile(), ownVisits = [], commentCount = 1 } = {}) {
  const comment = {
    id: 'comment-1',
    profile: author,
    text: 'Which beans?',
    hidden: false,
    createdAt: '2025-03-14T10:00:00Z',
  };
  return renderRoute('/visits/visit-1', {
    ownData: { visits: ownVisits, cafes: [buildCafe()] },
    responses: {
      'GET /visits/visit-1': buildFeedVisit(),
      'GET /visits/visit-1/interactions': { likeCount: 0, commentCount, isLiked: false },
      'GET /visits/visit-1/comments': buildPage([comment]),
    },
  });
}

it('sends a comment without its surrounding spaces', async () => {
  const { http } = await renderVisit();
  await typeText('Add a comment', ' Kenyan. ');

  await pressButton('Send comment');

  expect(http.getRequests('POST /visits/visit-1/comments')).toMatchObject([
    { body: { text: 'Kenyan.' } },
  ]);
});

it('shows and counts a comment written offline', async () => {
  const { setOnline } = await renderVisit();
  await setOnline(false);
  await typeText('Add a comment', 'Kenyan.');

  await pressButton('Send comment');

  expect(screen.getByText('Kenyan.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Comment, 2 comments' })).toBeVisible();
});

it('does not send more than 300 characters', async () => {
  await renderVisit();

  await typeText('Add a comment', 'a'.repeat(301));

  expect(screen.getByText('Keep it to 300 characters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it('keeps an unsent comment when the member declines to discard it', async () => {
  const { device } = await renderVisit();
  device.confirm.mockResolvedValue(false);
  await typeText('Add a comment', 'Kenyan.');

  await pressButton('Back');

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Kenyan.');
});

it.each([
  ['its author', { author: buildMe() }],
  ['the visit’s owner', { ownVisits: [buildVisit()] }],
])('lets %s delete a comment', async (_, options) => {
  const { http } = await renderVisit(options);
  await pressButton(/Options for the comment/);

  await pressButton('Delete comment');

  expect(http.getRequests('DELETE /comments/comment-1')).toHaveLength(1);
});

it('offers other members Report but not Delete', async () => {
  await renderVisit();

  await pressButton('Options for the comment by Jonas Weber');

  expect(screen.getByRole('button', { name: 'Report comment' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete comment' })).toBeNull();
});

it('keeps the comments of a visit that was made private', async () => {
  await renderVisit({ ownVisits: [buildVisit({ visibility: 'private' })] });

  expect(await screen.findByText('Which beans?')).toBeVisible();
});

it('has no comment field on a private visit without comments', async () => {
  await renderVisit({ ownVisits: [buildVisit({ visibility: 'private' })], commentCount: 0 });

  expect(screen.queryByLabelText('Add a comment')).toBeNull();
});
