import { expect, test } from '../support/fixtures';
import { addCafe, logVisit } from '../support/records';

test('acceptance 1: a new account’s map is empty and leads to Explore', async ({
  member,
  openApp,
}) => {
  const page = await openApp(member);
  await expect(page.getByText('Your map is empty. Find a café in Explore.')).toBeVisible();

  await page.getByRole('button', { name: 'Explore cafés' }).click();

  await expect(page).toHaveURL('/explore');
});

test('a filter chip hides the pins of its state', async ({ member, openApp }) => {
  await logVisit(member, await addCafe(member, { name: 'Alba' }), { wouldGoBack: true });
  await logVisit(member, await addCafe(member, { name: 'Nove', lat: 38.72 }), {
    wouldGoBack: false,
  });
  const page = await openApp(member);
  await expect(page.getByRole('button', { name: 'Nove, visited' })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Visited, 1 café' }).click();

  await expect(page.getByRole('button', { name: 'Nove, visited' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Alba, go back' })).toBeVisible();
});

test('a café that shares its position opens its card from the cluster', async ({
  member,
  openApp,
}) => {
  await logVisit(member, await addCafe(member, { name: 'Upstairs' }), { cupScore: 5 });
  await logVisit(member, await addCafe(member, { name: 'Downstairs' }), { cupScore: 2 });
  const page = await openApp(member);

  await page.getByRole('button', { name: '2 cafés' }).click();
  await page.getByRole('button', { name: 'Upstairs, go back' }).click();

  await expect(page.getByLabel('Cup 5 out of 5')).toBeVisible();
});
