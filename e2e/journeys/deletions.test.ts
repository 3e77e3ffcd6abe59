import { randomUUID } from 'node:crypto';
import { addItem, addSubCategory, deleteItem, deleteSubCategory, itemsOf } from '@tidy/domain';
import { expectAccessible } from '../testing/accessibility.ts';
import { postsOf, writePost } from '../testing/feed.ts';
import { expect, test } from '../testing/fixtures.ts';
import { uploadPhoto } from '../testing/photos.ts';
import { button, checkbox, choose, openTab, text } from '../testing/screens.ts';

const OFFER = 'A photo you deleted is still in a post';

/** Adds the sub-category Hall, holding the item Hats. */
async function addHats(member) {
  const [hall, hats] = [{ id: randomUUID(), items: [] }, { id: randomUUID() }];
  await member.edit([
    ...addSubCategory(await member.category('clothing'), hall.id, 'Hall'),
    ...addItem(hall, hats.id, 'Hats'),
  ]);
  return { hall, hats };
}

async function postHats(member) {
  const { hats } = await addHats(member);
  for (const phase of ['before', 'after']) await uploadPhoto(member, hats.id, phase);
  const { photos } = itemsOf(await member.category('clothing')).find(({ id }) => id === hats.id);
  await writePost(member, 'Two hats left', { photoIds: photos.map(({ id }) => id) });
  return hats;
}

async function openHats(page) {
  await page.goto('/checklists/clothing');
  await button(page, /^Hats/).click();
  await button(page, 'Mark done').waitFor();
}

test('an item deleted from its own screen leaves the checklist', async ({ member, phone }) => {
  await addHats(member);
  await openHats(phone);
  await choose(phone, 'Hats', 'Delete');
  await expect(text(phone, '0 of 10')).toBeVisible();
  await expect(checkbox(phone, 'Hats')).toHaveCount(0);
  await button(phone, 'Undo').click();
  await expect(checkbox(phone, 'Hats')).toBeVisible();
});

test('deletions that arrive while the checklist is covered leave it working', async ({
  member,
  phone,
}) => {
  const { hall, hats } = await addHats(member);
  await openHats(phone);
  await member.edit([...deleteItem(hats), ...deleteSubCategory(hall)]);
  await phone.getByRole('switch', { name: 'Remind me' }).click();
  await expect(text(phone, 'No longer available')).toBeVisible();
  await phone.goBack();
  await expect(text(phone, '0 of 10')).toBeVisible();
  await expect(checkbox(phone, 'Hats')).toHaveCount(0);
});

test('deletions that arrive while another tab is open leave the checklist working', async ({
  member,
  phone,
}) => {
  const { hall } = await addHats(member);
  // Only a wide window keeps a category open behind another tab.
  await phone.setViewportSize({ width: 1280, height: 1400 });
  await phone.goto('/checklists');
  await checkbox(phone, 'Hats').waitFor();
  await openTab(phone, 'Home');
  await member.edit(deleteSubCategory(hall));
  await button(phone, 'Mark done').click();
  await expect(button(phone, 'Clothing, 10% done')).toBeVisible();
  await openTab(phone, 'Checklists');
  await expect(text(phone, '1 of 10')).toBeVisible();
});

test('deleting an item offers once to delete the post of its pair, until Undo', async ({
  member,
  phone,
}) => {
  await postHats(member);
  await openHats(phone);
  await choose(phone, 'Hats', 'Delete');
  await expect(text(phone, OFFER)).toBeVisible();
  await expect(button(phone, 'Delete the post too')).toHaveCount(1);
  await button(phone, 'Undo').click();
  await expect(text(phone, OFFER)).toBeHidden();
  expect(await postsOf(member)).toHaveLength(1);
});

test('deleting a sub-category makes that offer too, and Home repeats it after a restart', async ({
  member,
  phone,
}) => {
  await postHats(member);
  await phone.goto('/checklists/clothing');
  await choose(phone, 'sub-category Hall', 'Delete');
  await expect(text(phone, OFFER)).toBeInViewport();
  await expectAccessible(phone, 'the offer');
  await phone.goto('/');
  await button(phone, 'Delete the post too').click();
  await expect.poll(() => postsOf(member)).toEqual([]);
  await expect(text(phone, OFFER)).toBeHidden();
});
