import { randomUUID } from 'node:crypto';
import { addItem, itemsOf } from '@tidy/domain';
import { expect, test } from '../testing/fixtures.ts';
import { button, choose, text } from '../testing/screens.ts';

const TOPS = 'Tops and shirts';

const placeOfTops = (member) => async () =>
  itemsOf(await member.category('clothing')).findIndex(({ title }) => title === TOPS) + 1;

test('an item follows a drag that sets off at once', async ({ phone, member }) => {
  await button(phone, 'Clothing, 0% done').click();
  await choose(phone, 'Clothing', 'Reorder items');
  const handles = phone.getByTestId('drag-handle');
  // For its first frames the list measures its rows, and a hand is not that quick.
  const placed = 'xpath=ancestor::*[position() < 8][contains(@style, "position: absolute")]';
  await handles.last().locator(placed).first().waitFor();
  await handles.first().hover();
  const { x, y, height } = await handles.nth(3).boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(x, y - height);
  await phone.mouse.move(x, y + height / 2, { steps: 30 });
  await phone.mouse.up();
  await expect.poll(placeOfTops(member)).toBe(4);
});

for (const length of [30, 130]) {
  test(`the keyboard keeps hold of an item that it moves down a list of ${length}`, async ({
    member,
    openDevice,
  }) => {
    const [wardrobe] = (await member.category('clothing')).subCategories;
    const more = Array.from({ length: length - wardrobe.items.length }, (_, nth) => `Hat ${nth}`);
    await member.edit(more.flatMap((title) => addItem(wardrobe, randomUUID(), title)));
    const phone = await openDevice(member);
    await phone.goto(`/reorder/${wardrobe.id}`);
    const down = button(phone, `Move ${TOPS} down`);
    await down.click({ trial: true });
    await down.focus();
    for (let place = 2; place <= 25; place += 1) {
      await phone.keyboard.press('Enter');
      await text(phone, `is now number ${place}`).waitFor();
    }
    await expect(down).toBeFocused();
    await expect(down).toBeInViewport();
    await expect.poll(placeOfTops(member)).toBe(25);
  });
}
