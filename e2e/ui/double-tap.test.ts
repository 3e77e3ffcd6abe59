import { addGuest, createMember } from '../../scripts/harness/member.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, heading } from '../testing/screens.ts';

test('the second tap of a double tap reaches nothing that the first brought', async ({
  phone,
  member,
  server,
}) => {
  await addGuest(member, await createMember(server, { displayName: 'Ben' }), 'helper');
  await phone.goto('/together');

  // The sheet's backdrop comes to lie under the finger.
  await button(phone, /^Ben/).dblclick();
  // Cancel takes this button's place.
  await button(phone, 'Remove from this journey').dblclick();
  await expect(heading(phone, 'Remove Ben?')).toBeVisible();

  // Back lies beneath the backdrop.
  const back = await phone.getByLabel('Back').filter({ visible: true }).boundingBox();
  await phone.mouse.dblclick(back.x + back.width / 2, back.y + back.height / 2);
  await expect(phone.getByRole('dialog')).toBeHidden();
  await button(phone, 'Invite someone').click();
  await expect(button(phone, 'Make a link')).toBeVisible();
});

test('a double tap begins a sitting at its first step, and marks an item done once', async ({
  phone,
}) => {
  await button(phone, 'Start tidying').click();
  await button(phone, 'Begin').dblclick({ delay: 75 });
  await button(phone, 'Skip').click();
  await expect(heading(phone, 'Gather everything')).toBeVisible();
  await button(phone, 'Back').click();

  await button(phone, /^Open /).click();
  await button(phone, 'Mark done').dblclick({ delay: 75 });
  await button(phone, 'Mark not done').click({ trial: true });
  await phone.reload();
  await expect(button(phone, 'Mark not done')).toBeVisible();
});
