import { globSync } from 'node:fs';
import { join } from 'node:path';
import { PHONE, signIn } from '../../scripts/harness/browser.ts';
import { projectRoot } from '../../scripts/project-paths.ts';
import { writePost } from '../testing/feed.ts';
import { expect, test } from '../testing/fixtures.ts';
import { firstItem, uploadPhoto } from '../testing/photos.ts';
import { button, checkbox, choose, field, openTab } from '../testing/screens.ts';

const INSETS = { top: 59, bottom: 34 };
const KEYBOARD = 336;

const MEMBER_ROUTES = globSync('**/[!_]*.tsx', {
  cwd: join(projectRoot, 'apps/mobile/src/app/(member)'),
}).map((file) => `/${file}`.replaceAll(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

/** The words and controls that lie under the status bar, or under what covers the bottom. */
const covered = (page, bottom = INSETS.bottom) =>
  page.evaluate(
    (insets) => {
      const found = new Set();
      for (let y = 1; y < innerHeight; y += 4) {
        if (y >= insets.top && y <= innerHeight - insets.bottom) continue;
        for (let x = 1; x < innerWidth; x += 16) {
          const hit = document.elementFromPoint(x, y);
          const thing = hit?.closest('[dir=auto], button, input, textarea, a, img, [role=tab]');
          if (thing) found.add(thing.ariaLabel ?? thing.textContent);
        }
      }
      return [...found];
    },
    { ...INSETS, bottom },
  );

const expectClear = (page, what, bottom?) =>
  expect.poll(() => covered(page, bottom), { message: what }).toEqual([]);

/** As on an iPhone, where the window keeps its size and only the part in view shrinks. */
const raiseKeyboard = (page, by = KEYBOARD) =>
  page.evaluate((value) => {
    Object.defineProperty(visualViewport, 'height', { value, configurable: true });
    visualViewport.dispatchEvent(new Event('resize'));
  }, PHONE.height - by);

test.beforeEach(async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
});

test('no screen reaches under the status bar or the home bar', async ({ page, server, member }) => {
  test.slow();
  const item = await firstItem(member);
  await uploadPhoto(member, item.id, 'before');
  const params = {
    checklists: 'komono',
    items: item.id,
    pages: 'privacy',
    posts: (await writePost(member, 'The hall is clear')).id,
    reorder: item.subCategoryId,
    share: item.id,
    users: member.id,
  };
  async function check(path) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await expectClear(page, path);
  }

  await check('/sign-in');
  await signIn(page, server, member.email);
  expect(MEMBER_ROUTES).toContain('/items/[id]');
  for (const route of MEMBER_ROUTES) {
    await check(route.replaceAll(/\[.+?\]/g, params[route.split('/')[1]] ?? member.journeyId));
  }
});

test('sheets, toasts and footers stay above the home bar and the keyboard', async ({
  phone,
  member,
}) => {
  await button(phone, 'Clothing, 0% done').click();
  await choose(phone, 'Clothing', 'Change due date');
  await expectClear(phone, 'a sheet');
  await raiseKeyboard(phone);
  await expectClear(phone, 'a sheet above the keyboard', KEYBOARD);
  await button(phone, 'Close').click();

  await checkbox(phone, (await firstItem(member)).title).click();
  await button(phone, 'Undo').hover();
  await expectClear(phone, 'a toast above the keyboard', KEYBOARD);
  await raiseKeyboard(phone, 0);
  const undo = await button(phone, 'Undo').boundingBox();
  expect(undo.y + undo.height).toBeLessThan((await phone.getByRole('tablist').boundingBox()).y);

  await phone.goto('/profile/edit');
  await field(phone, 'Bio').focus();
  await raiseKeyboard(phone);
  await expectClear(phone, 'a form and its footer', KEYBOARD);
  await expect(field(phone, 'Bio')).toBeInViewport({ ratio: 0.9 });
});

test('a visited tab is hidden in a browser without content-visibility', async ({ phone }) => {
  await phone.addStyleTag({ content: '* { content-visibility: visible !important }' });
  const ring = await button(phone, 'Clothing, 0% done').elementHandle();
  await openTab(phone, 'Profile');
  await expect.poll(() => ring.isVisible()).toBe(false);
});
