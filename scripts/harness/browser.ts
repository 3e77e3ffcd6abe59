import type { LaunchOptions, Page } from '@playwright/test';
import { createClient } from '@tidy/api';
import { findProgram } from '../find-program.ts';
import type { RunningServer } from './running-server.ts';

export const launchOptions: LaunchOptions = { executablePath: process.env.CHROMIUM_PATH };

/** The headless shell draws no window around the page, and so needs far less of the processor. */
export const shellLaunchOptions: LaunchOptions = {
  executablePath: findProgram(['chromium-headless-shell']) ?? launchOptions.executablePath,
};

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** Signs a page in through the link of a new mail, and waits for the Dashboard. */
export async function signIn(page: Page, server: RunningServer, email: string): Promise<void> {
  await createClient({ baseUrl: server.url })('POST /api/sign-in', { body: { email } });
  await page.goto((await server.readMail(email)).link);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('progressbar', { name: 'Overall progress' }).waitFor();
}

/** Resolves once the service worker holds the whole app, so that it opens offline. */
export async function untilInstalled(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { active } = await navigator.serviceWorker.ready;
    if (active?.state === 'activated') return;
    await new Promise((resolve) => active?.addEventListener('statechange', resolve));
  });
}
