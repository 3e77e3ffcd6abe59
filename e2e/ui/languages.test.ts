import type { Page } from '@playwright/test';
import { untilInstalled } from '../../scripts/harness/browser.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, checkbox, field, heading } from '../testing/screens.ts';
import { translation } from '../testing/translation.ts';

const CATALOG = /\/(en|ja|es|de)-\w{32}\.js$/;

function watchCatalogs(page: Page) {
  const fetched = new Set<string>();
  page.context().on('request', (request) => {
    const language = CATALOG.exec(request.url())?.[1];
    // The service worker stores every catalog, in the background.
    if (language && !request.serviceWorker()) fetched.add(language);
  });
  return fetched;
}

test.describe('in a browser set to French, then Japanese', () => {
  test.use({ locale: 'fr-FR' });

  test('only Japanese is loaded, and a switch keeps what was typed', async ({ page }) => {
    await page.addInitScript(() =>
      Object.defineProperty(navigator, 'languages', { value: ['fr-FR', 'ja-JP'] }),
    );
    const fetched = watchCatalogs(page);
    await page.goto('/');
    await field(page, translation('ja', 'E-mail address')).fill('ada@example.com');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
    await untilInstalled(page);
    expect([...fetched]).toEqual(['ja']);

    await button(page, /日本語/).click();
    await page.getByRole('radio', { name: 'English' }).click();
    await page.keyboard.press('Escape');
    await expect(field(page, 'E-mail address')).toHaveValue('ada@example.com');
  });
});

test('German, chosen in Settings, reaches the server and opens offline', async ({ phone }) => {
  const fetched = watchCatalogs(phone);
  await phone.goto('/settings');
  await untilInstalled(phone);
  await button(phone, /^Language/).click();
  const reported = phone.waitForRequest(
    (request) => request.method() === 'PATCH' && request.postDataJSON().language === 'de',
  );
  await phone.getByRole('radio', { name: 'Deutsch' }).click();
  await reported;
  await expectAccessible(phone, 'The language sheet');
  await phone.keyboard.press('Escape');
  await expect(heading(phone, translation('de', 'Settings'))).toBeVisible();
  expect([...fetched]).toEqual(['en', 'de']);

  fetched.clear();
  await phone.context().setOffline(true);
  await phone.goto('/checklists/books');
  const title = translation('de', 'checklist.books.read.fiction.title');
  await expect(checkbox(phone, title)).toBeVisible();
  expect([...fetched]).toEqual(['de']);
});

test('a language that was never shown can be chosen offline', async ({ phone }) => {
  await phone.goto('/settings');
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await button(phone, /^Language/).click();
  await phone.getByRole('radio', { name: 'Español' }).click();
  await expect(phone.locator('html')).toHaveAttribute('lang', 'es');
});

test('Enter and Escape during a Japanese conversion leave the sheet open', async ({ phone }) => {
  await phone.goto('/bags');
  await button(phone, 'New bag').click();
  const label = field(phone, 'What’s in it (optional)');
  await label.focus();
  const keyboard = await phone.context().newCDPSession(phone);
  const convert = (text: string) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 0, selectionEnd: 0 });

  for (const key of ['Enter', 'Escape']) {
    await convert('ふく');
    await phone.keyboard.down(key);
    await convert('');
    await phone.keyboard.up(key);
  }
  await label.fill('服');
  await expect(label).toHaveValue('服');

  await label.clear();
  await phone.keyboard.press('Escape');
  await expect(label).toBeHidden();
});
