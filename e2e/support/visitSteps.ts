import type { Page } from '@playwright/test';

import { PHOTO_PATH } from './records';

/** Answers cup 4, room 3 and Yes in the open visit form. */
export async function answerRequiredQuestions(page: Page): Promise<void> {
  await page.getByRole('slider', { name: 'The cup' }).getByLabel('4 stars').click();
  await page.getByRole('slider', { name: 'The room' }).getByLabel('3 stars').click();
  await page.getByRole('radio', { name: 'Yes' }).click();
}

/** Adds a photo to the open visit form. */
export async function takePhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo with the camera' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
}

/** Saves the open visit form, then leaves the stamp for the café page. */
export async function saveNewVisit(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save visit' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}
