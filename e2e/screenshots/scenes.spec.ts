import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/stack';
import { listLayoutProblems } from './audit';
import { COLOR_SCHEMES, expect, LARGE_PHONE, SMALL_PHONE, test } from './fixtures';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

for (const scene of SCENES) {
  test(scene.name, async ({ openScene }) => {
    const { page, setPhone, takeScreenshot } = await openScene(scene);

    for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
      await setPhone(phone);
      for (const colorScheme of COLOR_SCHEMES) {
        const fileName = `${scene.name}-${phone.width}-${colorScheme}.png`;
        await takeScreenshot(colorScheme, path.join(OUTPUT_DIRECTORY, fileName));
      }
      expect.soft(await page.evaluate(listLayoutProblems), `at ${phone.width} points`).toEqual([]);
    }
  });
}
