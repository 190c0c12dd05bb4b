import { expect, test } from '../support/fixtures';
import { createUniqueHandle, readLatestCode } from '../support/members';
import { addCafe, followMember, logVisit, uploadPhoto } from '../support/records';

test('a new member signs in with a mailed code and chooses a handle', async ({
  openApp,
  stack,
}) => {
  const handle = createUniqueHandle();
  const email = `${handle}@example.com`;
  const page = await openApp(null);

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(await readLatestCode(stack, email));
  await page.getByRole('textbox', { name: 'Name' }).fill('Noa Berg');
  await page.getByRole('textbox', { name: 'Handle' }).fill(`@${handle.toUpperCase()} `);
  await page.getByRole('button', { name: 'Start my passport' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByText(`@${handle}`, { exact: true })).toBeVisible();
});

test('acceptance 11: deleting an account signs out and removes its visits and photos', async ({
  member,
  createMember,
  openApp,
  request,
  stack,
}) => {
  const follower = await createMember();
  await followMember(follower, member);
  const cafe = await addCafe(member);
  const photo = await uploadPhoto(member, await logVisit(member, cafe));
  const fetchPhoto = () =>
    request.get(`${stack.apiUrl}/photos/${photo.storageKey}`, {
      headers: { Authorization: `Bearer ${follower.tokens.accessToken}` },
    });
  expect((await fetchPhoto()).status()).toBe(200);
  expect((await follower.api.get('/feeds/following')).results).toHaveLength(1);
  const page = await openApp(member, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Your handle' }).fill(member.me.handle ?? '');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect((await follower.api.get('/feeds/following')).results).toEqual([]);
  expect((await fetchPhoto()).status()).toBe(404);
});
