import { expect, test } from '../support/fixtures';
import { addCafe, followMember, listNearbyCafes, logVisit } from '../support/records';
import { answerRequiredQuestions, saveNewVisit } from '../support/visitSteps';

const PORTO = { lat: 41.1496, lng: -8.611 };
const TROMSO = { lat: 69.65, lng: 18.96 };

test('acceptance 9: with location denied, a city search returns cafés', async ({
  member,
  openApp,
}) => {
  const page = await openApp(member, '/explore', { device: { locationPermission: 'blocked' } });
  await expect(page.getByText('Turn on location to see cafés near you')).toBeVisible();

  await page.getByRole('searchbox').fill('Helsinki');
  await page.getByRole('button', { name: /^Helsinki Uusimaa, Finland/ }).click();

  await expect(page.getByRole('heading', { name: 'Helsinki' })).toBeVisible();
  await expect(page.getByRole('button', { name: /\d+ (m|ft) / }).first()).toBeVisible();
});

test('seven taps lead from opening the app to the stamp of the nearest café', async ({
  member,
  openApp,
}) => {
  const [nearestCafe] = await listNearbyCafes(member);
  const page = await openApp(member);

  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByRole('button', { name: nearestCafe.name }).first().click();
  await page.getByRole('button', { name: 'Log visit' }).click();
  await answerRequiredQuestions(page);
  await page.getByRole('button', { name: 'Save visit' }).click();

  await expect(page.getByRole('heading', { name: 'Stamped.' })).toBeVisible();
});

test('a café in another city is found by its name', async ({ member, openApp }) => {
  const cafe = await addCafe(member);
  const page = await openApp(member, '/explore');

  await page.getByRole('searchbox').fill(cafe.name);

  await expect(page.getByRole('button', { name: cafe.name }).first()).toContainText('Lisbon');
});

test('"People I follow" keeps the cafés that a followee would go back to', async ({
  member,
  createMember,
  openApp,
}) => {
  const followee = await createMember({ displayName: 'Noa Berg' });
  await followMember(member, followee);
  const likedCafe = await addCafe(followee, PORTO);
  const dislikedCafe = await addCafe(followee, PORTO);
  await logVisit(followee, likedCafe, { wouldGoBack: true });
  await logVisit(followee, dislikedCafe, { wouldGoBack: false });
  const page = await openApp(member, '/explore', { device: { position: PORTO } });
  await expect(page.getByText(dislikedCafe.name)).toBeVisible();

  await page.getByRole('checkbox', { name: 'People I follow' }).click();

  await expect(page.getByText(dislikedCafe.name)).toBeHidden();
  await expect(page.getByRole('button', { name: likedCafe.name }).first()).toContainText(
    'Noa would go back',
  );
});

test('a café added and visited offline gets its city after reconnecting', async ({
  member,
  openApp,
}) => {
  const page = await openApp(member, '/explore', { device: { position: TROMSO } });
  await page.getByRole('button', { name: 'Add a café' }).click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Name' }).fill('Nordlys Kaffe');
  await page.getByRole('button', { name: 'Add café' }).click();
  await page.getByRole('button', { name: 'Log visit' }).click();
  await answerRequiredQuestions(page);
  await page.getByRole('radio', { name: 'Private' }).click();
  await saveNewVisit(page);

  await page.context().setOffline(false);

  await expect(page.getByText('Tromsø', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Go back' })).toBeChecked();
});
