import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/importSteps';
import type { Member } from '../support/members';
import { addCafe, listNearbyCafes, logVisit } from '../support/records';

async function listMapEntries({ api }: Member) {
  const { savedCafes, cafes } = await api.get('/me/changes', { query: { sinceRevision: 0 } });
  const entries = savedCafes.map(({ cafeId, state, note }) => {
    const cafe = cafes.find(({ id }) => id === cafeId);
    return { name: cafe?.name, lat: cafe?.lat, lng: cafe?.lng, state, note };
  });
  return new Set(entries);
}

test('a Takeout list is matched in a chosen city and lands on the map', async ({
  member,
  openApp,
}) => {
  await addCafe(member, { name: 'Two Owls Coffee' });
  await addCafe(member, { name: 'Norr Baixa', lat: 38.71 });
  await addCafe(member, { name: 'Norr Graça', lat: 38.718 });
  const page = await openApp(member, '/import');

  await chooseImportFile(page, 'Lisbon.csv', 'Title,Note,URL\nTwo Owls,Upstairs,\nNorr,,\n');
  await page.getByRole('searchbox', { name: 'Search a city' }).fill('Lisbon, Portugal');
  await page
    .getByRole('button', { name: /^Lisbon/ })
    .first()
    .click();
  await page.getByRole('button', { name: /Choose from 2 cafés/ }).click();
  await page.getByRole('radio', { name: /Norr Graça/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save 2 cafés' }).click();
  await page.getByRole('button', { name: 'Show my map' }).click();

  await expect(page.getByRole('button', { name: 'Two Owls Coffee, want to try' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Norr Graça, want to try' })).toBeVisible();
});

test('an export imported into a new account gives the same map', async ({
  member,
  createMember,
  openApp,
}) => {
  const [bundledCafe] = await listNearbyCafes(member);
  const path = { cafe_id: bundledCafe.id };
  await member.api.put('/saved-cafes/{cafe_id}', { path, body: { state: 'visited' } });
  await member.api.patch('/saved-cafes/{cafe_id}', { path, body: { note: 'The back room' } });
  await logVisit(member, await addCafe(member), { visibility: 'private' });
  const exportPage = await openApp(member, '/export');
  await exportPage.getByRole('button', { name: 'Create my export' }).click();
  const download = exportPage.waitForEvent('download');
  await exportPage.getByRole('button', { name: /Save or share/ }).click();
  const archive = unzipSync(readFileSync(await (await download).path()));
  const geojson = strFromU8(archive['saved-cafes.geojson'] ?? new Uint8Array());
  const newMember = await createMember();
  const importPage = await openApp(newMember, '/import');

  await chooseImportFile(importPage, 'saved-cafes.geojson', geojson);
  await importPage.getByRole('button', { name: 'Save 2 cafés' }).click();

  await expect(importPage.getByRole('heading', { name: '2 cafés imported' })).toBeVisible();
  expect(await listMapEntries(newMember)).toEqual(await listMapEntries(member));
});
