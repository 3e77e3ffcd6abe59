import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { aPhoto, shownWidth } from '../testing/photos.ts';
import { button, field, heading } from '../testing/screens.ts';

const LINE = 'Thank you for the long winters';

test('a farewell is added, reaches the server, and comes back after Undo', async ({
  phone,
  member,
}) => {
  const album = async () => (await member.journey()).farewells;
  await phone.goto('/profile');
  await button(phone, /^Farewell album/).click();
  await button(phone, 'Add a farewell').click();
  await field(phone, 'One line').fill(LINE);
  await button(phone, 'Add photo').click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Choose from library').click();
  await (await chooser).setFiles(await aPhoto());
  await expect.poll(() => shownWidth(button(phone, 'Change the photo'))).toBe(800);
  await expectAccessible(phone, 'a new farewell');
  await button(phone, 'Keep in my album').click();

  const tile = button(phone, new RegExp(LINE));
  await expect.poll(() => shownWidth(tile)).toBe(480);
  await expect.poll(album).toMatchObject([{ line: LINE, photo: { width: 800 } }]);
  await expectAccessible(phone, 'the album');
  await tile.click();
  await heading(phone, LINE).waitFor();
  await expectAccessible(phone, 'a farewell');

  await button(phone, 'Delete this farewell').click();
  await expect(tile).toBeHidden();
  await button(phone, 'Undo').click();
  await expect(tile).toBeVisible();
});
