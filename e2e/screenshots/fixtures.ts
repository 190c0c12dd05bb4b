import type { Page, Request } from '@playwright/test';

import { fillPath } from '@/api/client';

import { expect, test as baseTest } from '../support/fixtures';
import { getSampleData } from './sampleData';
import type { Scene } from './scene';

const POLL_INTERVAL_MS = 150;

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

type Phone = typeof LARGE_PHONE;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

interface OpenScene {
  page: Page;
  setPhone: (phone: Phone) => Promise<void>;
  takeScreenshot: (colorScheme: ColorScheme, path?: string) => Promise<Buffer>;
}

/** A `ResizeObserver` reports at the next frame, even while a scene has paused the page's clock. */
async function readHtmlAfterFrame(): Promise<string> {
  await new Promise((resolve) => new ResizeObserver(resolve).observe(document.documentElement));
  return document.body.innerHTML;
}

/** Returns a function that waits until `page` has no open request and its DOM stops changing. */
function watchActivity(page: Page): () => Promise<void> {
  const openRequests = new Set<Request>();
  page.on('request', (request) => openRequests.add(request));
  page.on('requestfinished', (request) => openRequests.delete(request));
  page.on('requestfailed', (request) => openRequests.delete(request));

  return async function waitUntilIdle() {
    let previousHtml = '';
    async function isIdle() {
      const html = await page.evaluate(readHtmlAfterFrame);
      const isUnchanged = html === previousHtml;
      previousHtml = openRequests.size === 0 ? html : '';
      return isUnchanged && openRequests.size === 0;
    }
    await expect.poll(isIdle, { intervals: [POLL_INTERVAL_MS] }).toBe(true);
  };
}

export const test = baseTest.extend<{ openScene: (scene: Scene) => Promise<OpenScene> }>({
  openScene: async ({ openApp, createMember }, provide) => {
    async function getSession({ account = 'demo' }: Scene) {
      if (account === 'signedOut') return null;
      if (account === 'new') return createMember({ displayName: 'Noor Haddad' });
      return getSampleData().sessions[account];
    }

    await provide(async (scene) => {
      const page = await openApp(await getSession(scene), 'about:blank', { device: scene.device });
      const devTools = await page.context().newCDPSession(page);
      const waitUntilIdle = watchActivity(page);

      async function setPhone({ insets, ...viewport }: Phone) {
        await page.setViewportSize(viewport);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await waitUntilIdle();
      }

      async function takeScreenshot(colorScheme: ColorScheme, path?: string) {
        await page.emulateMedia({ colorScheme });
        await waitUntilIdle();
        return page.screenshot({ path, animations: 'disabled' });
      }

      await setPhone(LARGE_PHONE);
      await scene.beforeLoad?.(page);
      await page.goto(fillPath(scene.path, getSampleData().ids));
      await page.locator('[role]').first().waitFor({ state: 'attached' });
      await waitUntilIdle();
      for (const step of scene.steps ?? []) {
        await step(page);
        await waitUntilIdle();
      }
      return { page, setPhone, takeScreenshot };
    });
  },
});

export { expect };
