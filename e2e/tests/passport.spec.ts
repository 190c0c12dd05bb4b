import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { addCafe, logVisit } from '../support/records';

test('growth opens without a network', async ({ member, openApp }) => {
  await logVisit(member, await addCafe(member), { drink: 'Cortado' });
  const page = await openApp(member, '/passport');
  await expect(page.getByLabel('1 stamp')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Growth' }).click();

  await expect(page.getByText('Cortado')).toBeVisible();
});

test('the passport is shared as a PNG picture', async ({ member, openApp }) => {
  await logVisit(member, await addCafe(member));
  const page = await openApp(member, '/passport');
  await page.getByRole('button', { name: 'Share passport' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share picture' }).click(),
  ]);

  const picture = await readFile(await download.path());
  expect(picture.toString('ascii', 1, 4)).toBe('PNG');
});
