import { expect, test } from '../support/fixtures';
import { addCafe, logVisit } from '../support/records';

test('following a member found by handle reveals their followers-only visit', async ({
  member,
  createMember,
  openApp,
}) => {
  const friend = await createMember({ displayName: 'Noa Berg' });
  const cafe = await addCafe(friend);
  await logVisit(friend, cafe, { visibility: 'followers' });
  const page = await openApp(member, '/members/search');

  await page.getByRole('searchbox').fill(friend.me.handle ?? '');
  await page.getByRole('button', { name: friend.me.handle ?? '' }).click();
  await expect(page.getByText('No visits to show')).toBeVisible();
  await page.getByRole('button', { name: 'Follow Noa Berg' }).click();

  await expect(page.getByText(cafe.name)).toBeVisible();
});

test('blocking a member hides the blocker’s profile from them', async ({
  member,
  createMember,
  openApp,
}) => {
  const stranger = await createMember();
  const page = await openApp(member, `/members/${stranger.me.id}`);

  await page.getByRole('button', { name: 'Block' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();

  await expect.poll(async () => (await member.api.get('/blocks')).results).toHaveLength(1);
  const strangerPage = await openApp(stranger, `/members/${member.me.id}`);
  await expect(strangerPage.getByText('Profile not available')).toBeVisible();
});
