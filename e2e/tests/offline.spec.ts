import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { addCafe, logVisit } from '../support/records';
import { answerRequiredQuestions, saveNewVisit, takePhoto } from '../support/visitSteps';

/** Starts on a café page, goes offline and logs a visit there. */
async function logVisitOffline(page: Page, note: string) {
  await page.getByRole('button', { name: 'Log visit' }).click();
  await page.context().setOffline(true);
  await answerRequiredQuestions(page);
  await page.getByLabel('Note', { exact: true }).fill(note);
  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await saveNewVisit(page);
}

/** The preview's own offline setting lets the page load while every API call fails. */
async function restartOffline(page: Page) {
  await page.evaluate(() => {
    const settings = JSON.parse(localStorage.getItem('preview-settings') ?? '{}') as object;
    localStorage.setItem('preview-settings', JSON.stringify({ ...settings, isOffline: true }));
  });
  await page.goto('/');
}

test('acceptance 7: a visit logged offline is stamped, then reaches another device with its photo', async ({
  member,
  openApp,
}) => {
  const cafe = await addCafe(member);
  const stampName = `Stamp: ${cafe.name}`;
  const otherDevice = await openApp(member, '/passport');
  const page = await openApp(member, `/cafes/${cafe.id}`);

  await logVisitOffline(page, 'Logged in a basement');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expect(page.getByRole('button', { name: stampName })).toBeVisible();
  await expect(otherDevice.getByText('No stamps yet')).toBeVisible();
  await page.context().setOffline(false);

  await otherDevice.getByRole('button', { name: stampName }).click();
  await expect(otherDevice.getByText('Logged in a basement')).toBeVisible();
  const photo = otherDevice.getByRole('button', { name: 'Open photo 1 of 1' }).locator('img');
  await expect(photo.last()).not.toHaveJSProperty('naturalWidth', 0);
});

test('a visit logged elsewhere appears live', async ({ member, openApp }) => {
  const cafe = await addCafe(member);
  const page = await openApp(member, '/passport');
  await expect(page.getByText('No stamps yet')).toBeVisible();
  // The first visit may arrive with the sync that follows connecting; the second needs an event.
  await logVisit(member, cafe, { visitedOn: '2025-01-01' });
  await expect(page.getByLabel('1 stamp', { exact: true })).toBeVisible();

  await logVisit(member, cafe);

  await expect(page.getByLabel('2 stamps', { exact: true })).toBeVisible();
});

test('the map, the passport and a visit open after a cold start offline', async ({
  member,
  openApp,
}) => {
  const cafe = await addCafe(member);
  await logVisit(member, cafe, { note: 'Kept on the phone' });
  const page = await openApp(member);
  const pin = page.getByRole('button', { name: `${cafe.name}, go back` });
  await expect(pin).toBeVisible();

  await restartOffline(page);

  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(pin).toBeVisible();
  await page.getByRole('tab', { name: 'Passport' }).click();
  await page.getByRole('button', { name: `Stamp: ${cafe.name}` }).click();
  await expect(page.getByText('Kept on the phone')).toBeVisible();
});

test('a visit that collides with another device’s is merged into it', async ({
  member,
  openApp,
}) => {
  const cafe = await addCafe(member);
  const page = await openApp(member, `/cafes/${cafe.id}`);
  await logVisitOffline(page, 'From the phone');
  await logVisit(member, cafe, { note: 'From the tablet' });
  await page.context().setOffline(false);

  await page.getByRole('button', { name: '1 change needs your attention' }).click();
  await page.getByRole('button', { name: 'Merge visits' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Merge' }).click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect((await member.api.get('/me/changes')).visits).toMatchObject([
    { note: 'From the tablet\n\nFrom the phone', photos: [{ hidden: false }] },
  ]);
});
