import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, field, openTab, text } from '../testing/screens.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a bag is in the calendar until it is gone', async ({ phone, request }) => {
  await openTab(phone, 'Checklists');
  await button(phone, 'Out the door').click();
  await button(phone, 'New bag').click();
  await field(phone, 'What’s in it (optional)').fill('Winter coats');
  await expectAccessible(phone, 'a new bag');
  await button(phone, 'Add bag').click();
  await text(phone, '1 bag is waiting').waitFor();
  await expectAccessible(phone, 'the bags');

  await phone.goto('/calendar');
  await button(phone, 'Turn on the calendar').click();
  await button(phone, 'Copy address').click();
  await text(phone, 'Address copied').waitFor();
  await expectAccessible(phone, 'the calendar');
  const url = await phone.evaluate(() => navigator.clipboard.readText());
  const feed = async () => (await request.get(url)).text();
  await expect.poll(feed).toContain('SUMMARY:Donate: Winter coats');

  await phone.goto('/');
  await button(phone, /^Out the door.*1 bag/).click();
  await button(phone, 'It’s gone').click();
  await expect.poll(feed).not.toContain('Winter coats');
});
