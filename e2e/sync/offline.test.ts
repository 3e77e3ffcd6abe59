import { itemsOf, writeNotes } from '@tidy/domain';
import { untilInstalled } from '../../scripts/harness/browser.ts';
import { createMember } from '../../scripts/harness/member.ts';
import { expect, test } from '../testing/fixtures.ts';
import {
  addItem,
  button,
  categoryCard,
  checkbox,
  field,
  openTab,
  text,
} from '../testing/screens.ts';

test.use({ viewport: { width: 390, height: 1400 } });

const clothesOf = async (member) => itemsOf(await member.category('clothing'));

test('two ticks and a new item made offline survive a restart and arrive once', async ({
  phone,
  member,
  openDevice,
}) => {
  const [first, second] = await clothesOf(member);
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await phone.goto('/checklists/clothing');
  await checkbox(phone, first.title).click();
  await checkbox(phone, second.title).click();
  await addItem(phone, 'Wardrobe', 'Scarves');
  await expect(text(phone, 'Scarves added')).toBeVisible();

  await phone.reload();
  await expect(text(phone, "You're offline · 3 changes saved here")).toBeVisible();
  await phone.context().setOffline(false);
  await expect
    .poll(() => member.category('clothing'))
    .toMatchObject({ doneCount: 2, itemCount: 11 });

  const tablet = await openDevice(member);
  await expect(button(tablet, 'Clothing, 18% done')).toBeVisible();
});

test('a 503 keeps the queue, which is sent when the server is back', async ({ phone, member }) => {
  const error = { code: 'unavailable', message: 'The database did not answer in time.' };
  await phone
    .context()
    .route('**/sync', (route) => route.fulfill({ status: 503, json: { error } }));
  await button(phone, 'Mark done').click();
  await expect(text(phone, '1 change saved here')).toBeVisible();

  await phone.context().unrouteAll();
  await expect
    .poll(async () => (await member.category('clothing')).doneCount, { timeout: 60_000 })
    .toBe(1);
});

test('a note that was also written on another device keeps both texts', async ({
  phone,
  member,
}) => {
  const [item] = await clothesOf(member);
  await phone.goto(`/items/${item.id}`);
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await field(phone, 'Notes').fill('Mend the blue one');
  await expect(text(phone, '1 change saved here')).toBeVisible();
  await member.edit(writeNotes(item, 'Two bags by the door'));
  await phone.context().setOffline(false);

  await expect(field(phone, 'Notes')).toHaveValue('Mend the blue one\nTwo bags by the door');
});

test("two tabs show each other's ticks without a connection", async ({ phone, member }) => {
  const [first, second] = await clothesOf(member);
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  const otherTab = await phone.context().newPage();
  for (const tab of [phone, otherTab]) await tab.goto('/checklists/clothing');
  await checkbox(phone, first.title).click();
  await checkbox(otherTab, second.title).click();
  for (const tab of [phone, otherTab]) await expect(text(tab, '2 of 10')).toBeVisible();
});

for (const behind of [1, 120]) {
  test(`a tab that missed ${behind} of another's changes catches up before it writes`, async ({
    phone,
    member,
  }) => {
    const [first, second] = await clothesOf(member);
    await untilInstalled(phone);
    await phone.context().setOffline(true);
    // As in a frozen tab, no word of the other's changes arrives.
    await phone.context().addInitScript(() => (BroadcastChannel.prototype.postMessage = () => {}));
    const sleeper = await phone.context().newPage();
    await sleeper.goto('/checklists/clothing');
    await expect(text(sleeper, '0 of 10')).toBeVisible();

    await phone.goto(`/items/${first.id}`);
    for (let length = 1; length < behind; length += 1) {
      await field(phone, 'Notes').fill('x'.repeat(length));
    }
    await phone.goto('/checklists/clothing');
    await checkbox(phone, first.title).click();
    await expect(text(phone, '1 of 10')).toBeVisible();

    await checkbox(sleeper, second.title).click();
    await expect(text(sleeper, '2 of 10')).toBeVisible();
    await phone.reload();
    await expect(text(phone, '2 of 10')).toBeVisible();
  });
}

test('a journey begun in Los Angeles has the same dates in Auckland', async ({
  server,
  openDevice,
}) => {
  const member = await createMember(server, {
    startDate: '2099-03-01',
    timeZone: 'America/Los_Angeles',
  });
  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const device = await openDevice(member, { timezoneId });
    await openTab(device, 'Checklists');
    await expect(categoryCard(device, 'Papers')).toContainText('due 22 March');
  }
});
