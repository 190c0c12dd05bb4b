import { expect, test } from '../support/fixtures';
import { addCafe, followMember, logVisit, uploadPhoto } from '../support/records';

test('acceptance 6: a private visit is absent from a follower’s feed', async ({
  member,
  createMember,
  openApp,
}) => {
  const author = await createMember();
  await followMember(member, author);
  await logVisit(author, await addCafe(author), { visibility: 'followers', note: 'For friends' });
  await logVisit(author, await addCafe(author), { visibility: 'private', note: 'For me alone' });

  const page = await openApp(member, '/feed');

  await expect(page.getByRole('article')).toHaveText([/For friends/]);
});

test('acceptance 10: a photo that a moderator hides leaves the café page and the feed', async ({
  member,
  createMember,
  openApp,
}) => {
  const [author, moderator] = await Promise.all([
    createMember(),
    createMember({ isModerator: true }),
  ]);
  const cafe = await addCafe(author);
  await uploadPhoto(author, await logVisit(author, cafe, { note: 'See my photo' }));
  await followMember(member, author);
  const reporterPage = await openApp(member, '/feed');
  await reporterPage.getByRole('button', { name: 'Open photo' }).click();
  await reporterPage.getByRole('button', { name: 'Report photo' }).click();
  await reporterPage.getByRole('radio', { name: 'Offensive' }).click();
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await reporterPage.getByText(cafe.name).click();
  await expect(reporterPage.getByRole('button', { name: /^Photo by/ })).toBeVisible();

  const moderatorPage = await openApp(moderator, '/reports');
  const report = moderatorPage
    .getByRole('article')
    .filter({ hasText: `@${String(author.me.handle)}` });
  // The list is virtualized, and the newest report is its last row.
  await moderatorPage.getByRole('article').first().hover();
  await expect(async () => {
    await moderatorPage.mouse.wheel(0, 600);
    await expect(report).toBeAttached({ timeout: 500 });
  }).toPass();
  await expect(report.getByRole('img', { name: 'Reported photo' })).toBeVisible();
  await report.getByRole('button', { name: 'Hide' }).click();
  await moderatorPage.getByRole('alertdialog').getByRole('button', { name: 'Hide' }).click();
  await expect(report).toBeHidden();

  const page = await openApp(member, '/feed');
  await expect(page.getByText('See my photo')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeHidden();
  const photosResponse = page.waitForResponse(`**/cafes/${cafe.id}/photos`);
  await page.getByText(cafe.name).click();
  expect(await (await photosResponse).json()).toEqual({ results: [], next: null });
  await expect(page.getByRole('button', { name: /^Photo by/ })).toBeHidden();
});

test('a followee’s new visit waits behind the pill', async ({ member, createMember, openApp }) => {
  const author = await createMember();
  await followMember(member, author);
  await logVisit(author, await addCafe(author), { note: 'First cup' });
  const page = await openApp(member, '/feed');
  await expect(page.getByText('First cup')).toBeVisible();

  await logVisit(author, await addCafe(author), { note: 'Second cup' });
  await page.getByRole('button', { name: 'New visits' }).click();

  await expect(page.getByText('Second cup')).toBeInViewport();
});

test('a like and a comment reach the owner’s Activity live', async ({
  member,
  createMember,
  openApp,
}) => {
  const friend = await createMember({ displayName: 'Noor Haddad' });
  const cafe = await addCafe(member);
  const visit = await logVisit(member, cafe);
  const ownerPage = await openApp(member, '/feed');
  const friendPage = await openApp(friend, `/visits/${visit.id}`);

  await friendPage.getByRole('button', { name: 'Like, 0 likes' }).click();
  await friendPage.getByRole('textbox', { name: 'Add a comment' }).fill('Which beans?');
  await friendPage.getByRole('button', { name: 'Send comment' }).click();

  await ownerPage.getByRole('button', { name: 'Activity, 2 unread' }).click();
  await expect(ownerPage.getByText(`Noor Haddad liked your visit to ${cafe.name}`)).toBeVisible();
  await expect(ownerPage.getByText('Which beans?')).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(ownerPage.getByRole('button', { name: 'Activity', exact: true })).toBeVisible();
});
