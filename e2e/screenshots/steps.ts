import type { Page } from '@playwright/test';

import { STACK } from '../support/stack';

export type Step = (page: Page) => Promise<unknown>;

type Role = Parameters<Page['getByRole']>[0];

export function pressControl(name: string | RegExp, role: Role = 'button'): Step {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).first().waitFor();
}

/** Adds `fields` to the API's responses to GET `path`, to hold a state that passes quickly. */
export function overrideResponse(path: string, fields: object): Step {
  return (page) =>
    page.route(STACK.apiUrl + path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...((await response.json()) as object), ...fields },
      });
    });
}

export const scrollToEnd: Step = async (page) => {
  await page.mouse.move(10, 400);
  await page.mouse.wheel(0, 10_000);
};

export const goOffline: Step = (page) => page.context().setOffline(true);

export const failRequests: Step = (page) =>
  page.route(`${STACK.apiUrl}/**`, (route) => route.fulfill({ status: 500 }));

export const expireSession: Step = (page) =>
  page.route(`${STACK.apiUrl}/**`, (route) =>
    route.fulfill({ status: 401, json: { code: 'session_expired', message: '', fields: {} } }),
  );

/** An unsent request never times out, so the loading state lasts. */
export const stallRequests: Step = (page) =>
  page.addInitScript(() => {
    XMLHttpRequest.prototype.send = () => undefined;
  });
