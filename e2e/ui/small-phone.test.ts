import { newAddress } from '../../scripts/harness/member.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { stubPushService } from '../testing/pushes.ts';
import { button, choose, field, signInWithCode, text } from '../testing/screens.ts';

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

const WHOLE = { ratio: 1 };

test('a title of one long word leaves Undo and the reorder buttons in view', async ({ phone }) => {
  const title = 'W'.repeat(80);
  await phone.setViewportSize({ width: 320, height: 1600 });
  await button(phone, 'Clothing, 0% done').click();
  await button(phone, 'Add an item to Wardrobe').click();
  await field(phone, 'Title').fill(title);
  await button(phone, 'Add').click();
  await expect(button(phone, 'Undo')).toBeInViewport(WHOLE);

  await choose(phone, 'Clothing', 'Reorder items');
  await expect(button(phone, `Move ${title} up`)).toBeInViewport(WHOLE);
});

test('the next step and a new sub-category are in view', async ({ phone }) => {
  await expect(button(phone, 'Start tidying')).toBeInViewport(WHOLE);
  await button(phone, 'Clothing, 0% done').click();
  await choose(phone, 'Clothing', 'Add a sub-category');
  await field(phone, 'Name').fill('Attic');
  await button(phone, 'Add').click();
  await expect(button(phone, 'Add an item to Attic')).toBeInViewport(WHOLE);
});

test('a long address wraps in Settings', async ({ page, server }) => {
  await stubPushService(page);
  const email = `${'a'.repeat(50)}${newAddress()}`;
  await page.goto('/');
  await signInWithCode(page, server, email);
  await field(page, 'Your name').fill('Ada');
  await button(page, 'Start my journey').click();
  await button(page, 'Not now').click();
  await expect(button(page, 'Start tidying')).toBeVisible();
  await page.goto('/settings');
  await text(page, email).scrollIntoViewIfNeeded();
  await expect(text(page, email)).toBeInViewport(WHOLE);
});

test('a missing start date is named beside the button that it stops', async ({ page, server }) => {
  await page.goto('/');
  await signInWithCode(page, server, newAddress());
  await field(page, 'Start date').fill('');
  await field(page, 'Your name').fill('Ada');
  await button(page, 'Start my journey').click();
  await expect(text(page, 'Check the start date first.')).toBeInViewport(WHOLE);
});

test('the completion moment shows its ways out without scrolling', async ({ phone }) => {
  await button(phone, 'Clothing, 0% done').click();
  await choose(phone, 'Clothing', 'Mark all done');
  for (const name of ['Go on to Books', 'Not now', 'Undo']) {
    await expect(button(phone, name)).toBeInViewport(WHOLE);
  }
  await expectAccessible(phone, 'the completion moment');
});
