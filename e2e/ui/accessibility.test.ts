import { itemsOf, markAllDone } from '@tidy/domain';
import { newAddress } from '../../scripts/harness/member.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, checkbox, choose, field, heading, text } from '../testing/screens.ts';

for (const { name, ...look } of LOOKS) {
  test.describe(`on ${name}`, () => {
    test.use({ ...look, reducedMotion: 'reduce' });

    test('axe finds nothing on the way in', async ({ page, server }) => {
      const email = newAddress();
      await page.goto('/');
      await field(page, 'E-mail address').fill(email);
      await expectAccessible(page, 'Welcome');
      await button(page, 'Send me a code').click();
      await field(page, 'Six-digit code').waitFor();
      await expectAccessible(page, 'the code screen');
      await page.goto((await server.readMail(email)).link);
      await heading(page, 'Sign in as').waitFor();
      await expectAccessible(page, 'the link screen');
      await button(page, 'Sign in').click();
      await field(page, 'Your name').waitFor();
      await expectAccessible(page, 'Onboarding');
    });

    test("axe finds nothing on a member's screens", async ({ phone, member }) => {
      const [item] = itemsOf(await member.category('clothing'));
      const paths = [
        '/',
        '/checklists',
        '/checklists/clothing',
        '/checklists/komono',
        `/items/${item.id}`,
        `/reorder/${item.subCategoryId}`,
        '/profile',
        '/settings',
        '/nowhere',
      ];
      for (const path of paths) {
        await phone.goto(path);
        await phone.getByRole('heading').first().waitFor();
        await expectAccessible(phone, path);
      }
    });

    test('axe finds nothing in sheets, toasts and the completion moment', async ({ phone }) => {
      await button(phone, 'Clothing, 0% done').click();
      await phone.getByRole('checkbox').first().click();
      await button(phone, 'Undo').waitFor();
      await expectAccessible(phone, 'a toast');
      await choose(phone, 'Clothing', 'Change due date');
      await expectAccessible(phone, 'the due date sheet');
      await phone.keyboard.press('Escape');
      await choose(phone, 'Clothing', 'Mark all done');
      await heading(phone, 'Clothing complete').waitFor();
      await expectAccessible(phone, 'the completion moment');
    });
  });
}

test('a checklist row tells its name, role and state, and is ticked from the keyboard', async ({
  phone,
  member,
}) => {
  const [{ title }] = itemsOf(await member.category('clothing'));
  await button(phone, 'Clothing, 0% done').press('Enter');
  await expect(checkbox(phone, title)).not.toBeChecked();
  await checkbox(phone, title).press('Space');
  await expect(checkbox(phone, title)).toBeChecked();
  await expect(checkbox(phone, title)).toBeFocused();
  await expect(text(phone, '1 of 10')).toBeVisible();
});

test('Tab reaches every item of a long list, in order', async ({ member, openDevice }) => {
  for (const kind of ['clothing', 'books', 'papers'] as const) {
    await member.edit(markAllDone(await member.category(kind), new Date()));
  }
  const titles = itemsOf(await member.category('komono')).map(({ title }) => title);
  const phone = await openDevice(member);
  await phone.goto('/checklists/komono');
  await checkbox(phone, titles[0]).focus();
  const reached = [];
  for (let presses = 0; reached.length < titles.length && presses < 400; presses += 1) {
    const name = await phone.evaluate(() =>
      document.activeElement?.closest('[role=checkbox]')?.getAttribute('aria-label'),
    );
    if (name) reached.push(name);
    await phone.keyboard.press('Tab', { delay: 20 });
  }
  expect(reached).toEqual(titles);
});

test('Enter saves a typed date', async ({ phone, member }) => {
  await button(phone, 'Clothing, 0% done').click();
  await choose(phone, 'Clothing', 'Change due date');
  await field(phone, 'Due date').fill('2099-05-04');
  await field(phone, 'Due date').press('Enter');
  await expect.poll(async () => (await member.category('clothing')).dueDate).toBe('2099-05-04');
});

test('the keyboard cannot reach a tab that lies behind the open one', async ({ phone }) => {
  const behind = await button(phone, 'Clothing, 0% done').elementHandle();
  const takesFocus = () =>
    behind.evaluate((ring) => {
      ring.focus();
      return ring === document.activeElement;
    });
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await expect.poll(takesFocus).toBe(false);
  await phone.getByRole('tab', { name: 'Home' }).click();
  await expect.poll(takesFocus).toBe(true);
});

test('a checkbox is dimmed while it is pressed, and ticked on release', async ({ phone }) => {
  await button(phone, 'Clothing, 0% done').click();
  const box = phone.getByRole('checkbox').first();
  await box.hover();
  await phone.mouse.down();
  await expect(box).not.toHaveCSS('opacity', '1');
  await expect(box).not.toBeChecked();
  await phone.mouse.up();
  await expect(box).toHaveCSS('opacity', '1');
  await expect(box).toBeChecked();
});
