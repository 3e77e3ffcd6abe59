import { DAY_MS, itemsOf, markAllDone } from '@tidy/domain';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { uploadPhoto } from '../testing/photos.ts';
import { button, field, heading, openTab, text } from '../testing/screens.ts';

test('a check-up is answered, komono gains a piece, and search finds it by its home', async ({
  member,
  openDevice,
}) => {
  const { categories } = await member.journey();
  const [clothing] = categories;
  const completedAt = new Date(Date.now() - 31 * DAY_MS).toISOString();
  await uploadPhoto(member, itemsOf(clothing)[0].id, 'after');
  await member.edit(categories.slice(0, 3).flatMap((each) => markAllDone(each, new Date())));
  await member.edit([{ type: 'category', id: clothing.id, set: { completedAt } }]);
  const phone = await openDevice(member);

  await expect(heading(phone, 'Does it still look like this?')).toBeVisible();
  await expect(button(phone, /, after tidying$/).locator('img')).not.toHaveCount(0);
  await expectAccessible(phone, 'the Dashboard with a check-up');
  await button(phone, 'Still tidy').click();

  await button(phone, 'Answer them').click();
  await phone.getByRole('radiogroup', { name: 'Any pets?' }).getByText('Yes').click();
  await expectAccessible(phone, 'the komono questions');
  await button(phone, 'Update my list').click();

  await openTab(phone, 'Checklists');
  await button(phone, 'Search').click();
  await field(phone, 'Items, notes and homes').fill('cages');
  await button(phone, /Carriers, cages and tanks/).click();
  await expect(text(phone, /^Try each latch/)).toBeVisible();
  await field(phone, 'Where it lives').fill('Großes Café');
  await button(phone, 'Back').click();
  await field(phone, 'Items, notes and homes').fill('GROSSES cafe');
  await expect(text(phone, 'Where it lives: Großes Café')).toBeVisible();
  await expectAccessible(phone, 'Search');

  await expect.poll(member.journey).toMatchObject({
    komonoAnswers: { pets: true },
    checkUps: [{ answer: 'stillTidy' }],
  });
});
