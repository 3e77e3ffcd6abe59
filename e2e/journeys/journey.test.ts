import { itemsOf, markAllDone, tickItem } from '@tidy/domain';
import { newAddress } from '../../scripts/harness/member.ts';
import { expect, test } from '../testing/fixtures.ts';
import { stubPushService } from '../testing/pushes.ts';
import {
  addItem,
  button,
  categoryCard,
  checkbox,
  choose,
  field,
  heading,
  openTab,
  signInWithCode,
  text,
} from '../testing/screens.ts';

test('check 1, new account: five categories, clothing active, papers due 22 March', async ({
  page,
  server,
}) => {
  await stubPushService(page);
  await page.goto('/');
  await signInWithCode(page, server, newAddress());
  await field(page, 'Your name').fill('Ada');
  await field(page, 'Start date').fill('2099-03-01');
  await expect(text(page, '22 Mar')).toBeVisible();
  await button(page, 'Start my journey').click();
  await button(page, 'Not now').click();

  await expect(heading(page, /Ada$/)).toBeVisible();
  await openTab(page, 'Checklists');
  await expect(categoryCard(page, 'Clothing')).toContainText('Active · due 8 March');
  await expect(categoryCard(page, 'Books')).toContainText('Locked · due 15 March');
  await expect(categoryCard(page, 'Papers')).toContainText('Locked · due 22 March');
  await expect(categoryCard(page, 'Komono')).toContainText('Locked · due 29 March');
  await expect(categoryCard(page, 'Sentimental')).toContainText('Locked · due 5 April');
});

test('check 2, progress: three ticks of ten show 30% on Dashboard and Checklists', async ({
  phone,
}) => {
  await button(phone, 'Clothing, 0% done').click();
  await expect(text(phone, '0 of 10')).toBeVisible();
  for (const nth of [0, 1, 2]) await phone.getByRole('checkbox').nth(nth).click();

  await button(phone, 'Back').click();
  await expect(categoryCard(phone, 'Clothing')).toContainText('30%');
  await openTab(phone, 'Home');
  await expect(button(phone, 'Clothing, 30% done')).toContainText('30%');
});

test('check 3, completion: the last tick completes clothing, opens books and earns a badge', async ({
  member,
  openDevice,
}) => {
  const [last, ...others] = itemsOf(await member.category('clothing'));
  await member.edit(others.flatMap((item) => tickItem(item, new Date())));
  const phone = await openDevice(member);
  await button(phone, 'Clothing, 90% done').click();
  await checkbox(phone, last.title).click();

  await expect(heading(phone, 'Clothing complete')).toBeVisible();
  await button(phone, 'Not now').click();
  await button(phone, 'Back').click();
  await expect(categoryCard(phone, 'Clothing')).toContainText('Completed');
  await expect(categoryCard(phone, 'Books')).toContainText('Active');
  await openTab(phone, 'Profile');
  await expect(phone.getByRole('img', { name: /badge$/ })).toHaveAccessibleName('Clothing badge');
});

test('check 4, reopening: an untick makes clothing active again and books stays active', async ({
  member,
  openDevice,
}) => {
  await member.edit(markAllDone(await member.category('clothing'), new Date()));
  const phone = await openDevice(member);
  await button(phone, 'Clothing, 100% done').click();
  await phone.getByRole('checkbox').first().click();

  await button(phone, 'Back').click();
  await expect(categoryCard(phone, 'Clothing')).toContainText('Active');
  await expect(categoryCard(phone, 'Books')).toContainText('Active');
});

test('check 5, books sub-categories: there are five, and a custom item survives a restart', async ({
  member,
  openDevice,
}) => {
  await member.edit(markAllDone(await member.category('clothing'), new Date()));
  const phone = await openDevice(member, { viewport: { width: 390, height: 2400 } });
  await phone.goto('/checklists/books');
  await expect(phone.getByRole('heading', { level: 2 })).toHaveText([
    'Read',
    'Unread',
    'Reference',
    'Magazines',
    'Visual',
  ]);

  await addItem(phone, 'Unread', 'Poetry from Jo');
  await phone.reload();
  await expect(checkbox(phone, 'Poetry from Jo')).toBeVisible();
});

test('a locked category can be read but not changed', async ({ phone }) => {
  await button(phone, 'Papers, 0% done').click();
  await expect(text(phone, 'Finish the previous category first')).toBeVisible();
  await expect(phone.getByRole('checkbox').first()).toBeDisabled();
  await expect(button(phone, /^Add an item/)).toHaveCount(0);
});

test('working through all five categories ends on a finished Dashboard', async ({
  phone,
  member,
}) => {
  const names = ['Clothing', 'Books', 'Papers', 'Komono', 'Sentimental'];
  await button(phone, 'Clothing, 0% done').click();
  for (const [nth, name] of names.entries()) {
    await choose(phone, name, 'Mark all done');
    await button(phone, nth < 4 ? `Go on to ${names[nth + 1]}` : 'See your badges').click();
  }
  await expect(phone.getByRole('img', { name: /badge$/ })).toHaveCount(5);
  await openTab(phone, 'Home');
  await expect(text(phone, 'Journey complete')).toBeVisible();
  await expect.poll(async () => (await member.journey()).overallPercent).toBe(100);
});

test('markup in a title stays text, and its deletion can be undone', async ({ phone }) => {
  const title = '<img src=x onerror=alert(1)> & {0}';
  await phone.setViewportSize({ width: 390, height: 1400 });
  await button(phone, 'Clothing, 0% done').click();
  await addItem(phone, 'Wardrobe', title);
  await choose(phone, title, 'Delete');
  await expect(text(phone, `${title} deleted`)).toBeVisible();
  await expect(checkbox(phone, title)).toHaveCount(0);

  await button(phone, 'Undo').click();
  await expect(checkbox(phone, title)).toBeVisible();
});
