import type { Page } from '@playwright/test';
import { untilInstalled } from '../../scripts/harness/browser.ts';
import { newAddress } from '../../scripts/harness/member.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { stubPushService } from '../testing/pushes.ts';
import { button, field, heading, openTab, signInWithCode, text } from '../testing/screens.ts';

const box = (page: Page, nth: number) => page.getByRole('checkbox').nth(nth);

async function openClothing(page: Page) {
  await openTab(page, 'Home');
  await button(page, /^Clothing/).click();
  await box(page, 0).waitFor();
}

/** The names of all that the browser stores. */
const stored = (page: Page) =>
  page.evaluate(async () =>
    [...(await indexedDB.databases()).map(({ name }) => name), ...Object.keys(localStorage)].join(),
  );

test('two people share a journey, live and offline, until one is removed', async ({
  phone: ada,
  member,
  browser,
  server,
  pageFaults,
}) => {
  await ada.goto('/together');
  await button(ada, 'Invite someone').click();
  await expectAccessible(ada, 'inviting');
  await button(ada, 'Make a link').click();
  const link = await text(ada, /\/join#token=/).innerText();
  await button(ada, 'Close').click();

  const ben = await (await browser.newContext()).newPage();
  await stubPushService(ben);
  ben.on('pageerror', ({ message }) => pageFaults.push(message));
  await ben.goto(link);
  await button(ben, 'Sign in to join').click();
  await signInWithCode(ben, server, newAddress());
  await field(ben, 'Your name').fill('Ben');
  await expectAccessible(ben, 'the invitation');
  await button(ben, 'Join this journey').click();
  await heading(ben, 'Would you like reminders?').waitFor();
  await button(ben, 'Not now').click();
  await text(ben, 'You’re helping').waitFor();
  await button(ada, /^Ben/).waitFor();
  await expectAccessible(ada, 'the people');

  await button(ada, 'Back').click();
  await Promise.all([openClothing(ada), openClothing(ben)]);
  await expectAccessible(ben, "a helper's checklist");
  // Polling alone would take 30 s, far longer than these wait.
  await box(ben, 0).click();
  await expect(text(ada, 'Done by Ben')).toBeVisible();

  await untilInstalled(ben);
  await ben.context().setOffline(true);
  await box(ben, 1).click();
  await box(ada, 2).click();
  await text(ben, /1 change saved here/).waitFor();
  await ben.context().setOffline(false);
  await expect(box(ada, 1)).toBeChecked();
  await expect(box(ben, 2)).toBeChecked();
  expect(await stored(ben)).toContain(member.journeyId);

  await ada.goto('/together');
  await button(ada, /^Ben/).click();
  await button(ada, 'Remove from this journey').click();
  await button(ada, 'Remove').click();
  await expect(text(ben, 'You are no longer part of Ada’s journey')).toBeVisible();
  await expect(heading(ben, /, Ben$/)).toBeVisible();
  await expect.poll(() => stored(ben)).not.toContain(member.journeyId);
  await ben.context().close();
});
