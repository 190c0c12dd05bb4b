import {
  expect,
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';

import type { PreviewSettings } from '../../dev/preview/src/settings';
import { createOnboardedMember, type Member, type MemberOptions, type Session } from './members';
import { STACK, type Stack } from './stack';

export interface AppOptions extends BrowserContextOptions {
  /** The state of the simulated phone: permissions, position and network. */
  device?: Partial<PreviewSettings>;
}

interface Fixtures {
  stack: Stack;
  createMember: (options?: MemberOptions) => Promise<Member>;
  member: Member;
  /** Each call is another device. With a null `member`, the app is signed out. */
  openApp: (member: Session | null, path?: string, options?: AppOptions) => Promise<Page>;
}

function buildLocalStorage(member: Session | null, settings: Partial<PreviewSettings>) {
  const session = member && {
    'storage:me': { version: 1, value: member.me },
    'keychain:tokens': { ...member.tokens, profileId: member.me.id },
  };
  return Object.entries({ 'preview-settings': settings, ...session }).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
}

/** Chromium logs every 4xx response and failed connection, which tests cause on purpose. */
function isAppProblem(message: ConsoleMessage): boolean {
  const isNetworkLog = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
  return ['error', 'warning'].includes(message.type()) && !isNetworkLog;
}

export const test = baseTest.extend<Fixtures>({
  stack: [STACK, { option: true }],
  createMember: ({ stack }, provide) => provide((options) => createOnboardedMember(stack, options)),
  member: async ({ createMember }, provide) => provide(await createMember()),

  openApp: async ({ browser, stack }, provide) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async (member, path = '/', { device, ...contextOptions } = {}) => {
      const { apiUrl, inboxUrl, previewUrl } = stack;
      const localStorage = buildLocalStorage(member, { apiUrl, inboxUrl, ...device });
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => isAppProblem(message) && problems.push(message.text()));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'console warnings and uncaught errors').toEqual([]);
  },
});

export { expect };
