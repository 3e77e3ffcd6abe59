import { LANGUAGE_KEY } from '@tidy/api/catalog-preload';
import { itemsOf, markAllDone } from '@tidy/domain';
import { createMember } from '../../scripts/harness/member.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { openFeed, writePost } from '../testing/feed.ts';
import { expect, test } from '../testing/fixtures.ts';
import { doubleTextSize, linesOf } from '../testing/layout.ts';
import { button, field, openTab, text } from '../testing/screens.ts';
import { translation } from '../testing/translation.ts';

test.use({ viewport: { width: 320, height: 900 } });

const isCutShort = (words) =>
  words.evaluate(
    (element) =>
      element.scrollWidth + element.scrollHeight > element.clientWidth + element.clientHeight + 1,
  );

test('at twice the text size, a small phone has every tab and whole words', async ({
  server,
  member,
  phone,
}) => {
  const fan = await createMember(server, { displayName: 'Mina Okafor' });
  const { id } = await writePost(member, 'The hall is clear');
  await fan.api('PUT /api/posts/:id/encouragement', { params: { id } });
  await writePost(fan, 'Keep the manuals?', { type: 'question' });
  await member.edit(markAllDone(await member.category('clothing'), new Date()));
  await doubleTextSize(phone);
  await phone.goto('/');

  for (const name of ['Home', 'Checklists', 'Community', 'Profile']) {
    await expect(phone.getByRole('tab', { name })).toBeInViewport({ ratio: 0.99 });
  }
  const bell = button(phone, /^Notifications, \d unread/);
  const count = await bell.locator('..').getByText(/^\d$/).boundingBox();
  const { x, width } = await bell.locator('svg').boundingBox();
  expect(count.x).toBeGreaterThanOrEqual(x + width);

  await openFeed(phone);
  expect(await linesOf(text(phone, /^Following$/))).toBe(1);
  expect(await isCutShort(text(phone, 'Mina Okafor encouraged your post'))).toBe(false);
  expect(await isCutShort(text(phone, /^Mina Okafor$/))).toBe(false);
  await expectAccessible(phone, 'the feed in large text');

  await openTab(phone, 'Profile');
  for (const name of [/^Clothing$/, /^Sentimental$/]) {
    expect(await linesOf(text(phone, name))).toBe(1);
  }
});

test('in large text, a field holds the whole of its placeholder', async ({ phone, member }) => {
  const [item] = itemsOf(await member.category('clothing'));
  await doubleTextSize(phone);
  await phone.goto(`/items/${item.id}`);
  for (const label of ['Where it lives', 'Notes']) {
    const input = field(phone, label);
    const placeholder = text(phone, await input.getAttribute('placeholder'));
    expect(await isCutShort(placeholder)).toBe(false);
    expect(await placeholder.boundingBox()).toEqual(await input.boundingBox());
    await input.click();
    await phone.keyboard.type('Hall');
    await expect(placeholder).toHaveCSS('opacity', '0');
  }
});

for (const language of ['de', 'ja']) {
  test(`large text in ${language} has every tab, a whole toast and whole words`, async ({
    phone,
  }) => {
    const said = (id: string) => translation(language, id);
    const exactly = (id: string) =>
      phone.getByText(said(id), { exact: true }).filter({ visible: true });
    await phone.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [LANGUAGE_KEY, language],
    );
    await doubleTextSize(phone);
    await phone.goto('/checklists/clothing');

    for (const name of ['Home', 'Checklists', 'Community', 'Profile']) {
      await expect(phone.getByRole('tab', { name: said(name) })).toBeInViewport({ ratio: 0.99 });
    }
    const title = said('checklist.clothing.wardrobe.tops.title');
    await phone.getByRole('checkbox', { name: title }).click();
    await expect(button(phone, said('Undo'))).toBeInViewport({ ratio: 0.99 });
    const toast = button(phone, said('Undo')).locator('..').getByText(title);
    expect(await isCutShort(toast)).toBe(false);

    await openTab(phone, said('Profile'));
    expect(await linesOf(exactly('Overall progress'))).toBeLessThanOrEqual(2);
  });
}
