import { itemsOf, setHome } from '@tidy/domain';
import { expect, test } from '../testing/fixtures.ts';
import { button, checkbox, field, text } from '../testing/screens.ts';

test('two people who type in one note at once keep both texts', async ({
  phone,
  member,
  openDevice,
}) => {
  const [item] = itemsOf(await member.category('clothing'));
  const tablet = await openDevice(member);
  const typists = [
    [phone, 'Mend the blue coat first'],
    [tablet, 'Two bags are by the door'],
  ] as const;
  for (const [page] of typists) await page.goto(`/items/${item.id}`);
  await Promise.all(
    typists.map(([page, words]) => field(page, 'Notes').pressSequentially(words, { delay: 200 })),
  );
  await expect
    .poll(async () =>
      itemsOf(await member.category('clothing'))[0]
        .notes.split('\n')
        .sort(),
    )
    .toEqual(typists.map(([, words]) => words));
});

test('a home that lost to another device is offered back in view', async ({ phone, member }) => {
  const [item] = itemsOf(await member.category('clothing'));
  await phone.goto(`/items/${item.id}`);
  await field(phone, 'Notes').scrollIntoViewIfNeeded();
  await phone.context().setOffline(true);
  await field(phone, 'Where it lives').fill('Hall');
  await text(phone, /1 change saved here/).waitFor();
  await member.edit(setHome(item, 'Loft'));
  await phone.context().setOffline(false);
  await expect(text(phone, /^Another device changed “Where it lives”/)).toBeInViewport();
});

test('an overlong note has its error in view, and leaving asks', async ({ phone, member }) => {
  const [item] = itemsOf(await member.category('clothing'));
  await phone.goto(`/items/${item.id}`);
  await field(phone, 'Notes').fill('Mend it. '.repeat(120));
  await expect(text(phone, /^Not saved: This is too long/)).toBeInViewport();
  await button(phone, 'Back').click();
  await button(phone, 'Discard it').click();
  await expect(field(phone, 'Notes')).toBeHidden();
});

test('a tick is kept when the browser has cleared its store under the open app', async ({
  phone,
  member,
}) => {
  const [item] = itemsOf(await member.category('clothing'));
  await phone.goto('/checklists/clothing');
  await checkbox(phone, item.title).waitFor();
  const devtools = await phone.context().newCDPSession(phone);
  const { origin } = new URL(phone.url());
  await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await checkbox(phone, item.title).click();
  await text(phone, `${item.title} done`).waitFor();
  await phone.reload();
  await expect(checkbox(phone, item.title)).toBeChecked();
  await expect.poll(async () => (await member.category('clothing')).doneCount).toBe(1);
});
