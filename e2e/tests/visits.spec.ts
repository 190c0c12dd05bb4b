import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { addCafe, listNearbyCafes, logVisit } from '../support/records';
import { answerRequiredQuestions, saveNewVisit, takePhoto } from '../support/visitSteps';

async function expectPassportCounts(page: Page, labels: string[]) {
  for (const label of labels) await expect(page.getByLabel(label, { exact: true })).toBeVisible();
}

test('acceptance 2: logging a visit turns the pin gold and stamps the passport', async ({
  member,
  openApp,
}) => {
  const [cafe] = await listNearbyCafes(member);
  const page = await openApp(member, '/explore');
  await page.getByText(cafe.name, { exact: true }).first().click();
  await page.getByRole('radio', { name: 'Want to try' }).click();

  await page.getByRole('button', { name: 'Log visit' }).click();
  await answerRequiredQuestions(page);
  await saveNewVisit(page);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: `${cafe.name}, go back` })).toBeVisible();
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expectPassportCounts(page, ['1 stamp', '1 café', '1 city', '1 country']);
});

test('acceptance 3: a second visit on one day is refused and makes no stamp', async ({
  member,
  openApp,
}) => {
  const cafe = await addCafe(member);
  await logVisit(member, cafe);
  const page = await openApp(member, `/cafes/${cafe.id}/log-visit`);

  await answerRequiredQuestions(page);
  await page.getByRole('button', { name: 'Save visit' }).click();

  await expect(page.getByText('You already logged this café today')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expectPassportCounts(page, ['1 stamp']);
});

test('acceptance 8: deleting a visit removes its stamp and lowers the counts', async ({
  member,
  openApp,
}) => {
  const cafe = await addCafe(member);
  await logVisit(member, cafe);
  await logVisit(member, await addCafe(member));
  const page = await openApp(member, '/passport');
  const stamp = page.getByRole('button', { name: `Stamp: ${cafe.name}` });
  await expectPassportCounts(page, ['2 stamps', '2 cafés']);

  await stamp.click();
  await page.getByRole('button', { name: 'Delete visit' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expectPassportCounts(page, ['1 stamp', '1 café']);
  await expect(stamp).toBeHidden();
  await expect.poll(async () => (await member.api.get('/me/changes')).visits).toHaveLength(1);
});

test('a draft’s photo survives a restart and reaches another member', async ({
  member,
  createMember,
  openApp,
}) => {
  const cafe = await addCafe(member);
  const page = await openApp(member, `/cafes/${cafe.id}/log-visit`);
  await answerRequiredQuestions(page);
  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  const fetchVisit = async () => (await member.api.get('/me/changes')).visits[0];

  await page.goto('/');
  await saveNewVisit(page);

  await expect.poll(async () => (await fetchVisit())?.photos.length).toBe(1);
  const otherPage = await openApp(
    await createMember(),
    `/visits/${(await fetchVisit())?.id ?? ''}`,
  );
  await otherPage.getByRole('button', { name: 'Open photo 1 of 1' }).click();
  const image = otherPage.getByRole('img', { name: 'Photo 1 of 1' }).locator('img').last();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});
