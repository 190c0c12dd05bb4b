import { expect, test } from '../support/fixtures';
import { addCafe, logVisit } from '../support/records';

test('acceptance 4: a café with two public visitors has not enough visits yet', async ({
  member,
  createMember,
  openApp,
}) => {
  const cafe = await addCafe(member);
  await logVisit(member, cafe);
  await logVisit(await createMember(), cafe);

  const page = await openApp(member, `/cafes/${cafe.id}`);

  await expect(page.getByText('Not enough visits yet')).toBeVisible();
  await expect(page.getByText('2 visitors so far')).toBeVisible();
});

test('acceptance 5: Yes, Yes and No show as 67% would go back', async ({
  member,
  createMember,
  openApp,
}) => {
  const cafe = await addCafe(member);
  await logVisit(member, cafe, { wouldGoBack: true });
  await logVisit(await createMember(), cafe, { wouldGoBack: true });
  await logVisit(await createMember(), cafe, { wouldGoBack: false });

  const page = await openApp(member, `/cafes/${cafe.id}`);

  await expect(page.getByRole('img', { name: '67% would go back' })).toBeVisible();
});
