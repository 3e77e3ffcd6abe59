import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { DESKTOP, PHONE } from '../../scripts/harness/browser.ts';

export const LOOKS = [
  { name: 'a phone in light', viewport: PHONE, colorScheme: 'light' },
  { name: 'a desktop in dark', viewport: DESKTOP, colorScheme: 'dark' },
] as const;

/** Runs all of axe's default rules on the page as it stands. */
export async function expectAccessible(page: Page, screen: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`,
  );
  expect.soft(found, `axe on ${screen}`).toEqual([]);
}
