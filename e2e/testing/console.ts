import type { Page } from '@playwright/test';
import type { RunningServer } from '../../scripts/harness/running-server.ts';
import { expect, serverWith, test as base } from './fixtures.ts';
import { button } from './screens.ts';

export const EDITOR = 'editor@example.com';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Fills in the console's sign-in screen, which must be showing. */
export async function enterConsole(page: Page, server: RunningServer, email = EDITOR) {
  await field(page, 'Email address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill((await server.readMail(email)).code);
  await button(page, 'Sign in').click();
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
}

/** Each test has its own server, since what editors do reaches every member. */
export const test = base.extend<{ desk: Page }>({
  server: serverWith({ EDITOR_EMAILS: EDITOR }),
  /** The console, signed in as an editor. */
  desk: async ({ page, server }, provide) => {
    await page.goto('/console');
    await enterConsole(page, server);
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
    await provide(page);
  },
});

export { button, expect };
