import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/stack';
import { COLOR_SCHEMES, test } from './fixtures';
import { SCENES } from './scenes';

const SCENE_NAMES = [
  'map/content',
  'explore/content',
  'cafe/content',
  'passport/content',
  'feed/content',
];

for (const colorScheme of COLOR_SCHEMES) {
  test(`readme/${colorScheme}`, async ({ openScene, page }) => {
    const figures: string[] = [];
    for (const scene of SCENES.filter(({ name }) => SCENE_NAMES.includes(name))) {
      const { takeScreenshot } = await openScene(scene);
      const png = await takeScreenshot(colorScheme);
      figures.push(`<figure><img src="data:image/png;base64,${png.toString('base64')}"></figure>`);
    }

    await page.emulateMedia({ colorScheme });
    await page.setContent(`<main>${figures.join('')}</main>`);
    await page.addStyleTag({ path: path.join(__dirname, 'readme.css') });
    await page.locator('main').screenshot({
      path: path.join(ROOT_DIRECTORY, `docs/images/${colorScheme}.png`),
      omitBackground: true,
    });
  });
}
