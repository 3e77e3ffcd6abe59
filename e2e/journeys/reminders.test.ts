import { addDays, dayInZone, itemsOf, setItemDueDate } from '@tidy/domain';
import { signIn } from '../../scripts/harness/browser.ts';
import { createMember } from '../../scripts/harness/member.ts';
import { test } from '../testing/clocked.ts';
import { expect } from '../testing/fixtures.ts';
import { button } from '../testing/screens.ts';

test('check 9, reminder: a push arrives at the coming hour for the item that is due today', async ({
  page,
  clocked: server,
}) => {
  // The test lives tomorrow, because the server refuses changes that are ahead of its clock.
  const today = addDays(dayInZone(new Date(), 'UTC'), 1);
  const at = (time: string) => new Date(`${today}T${time}Z`);
  await server.setClock(at('14:30'));
  await page.clock.install({ time: at('14:30') });

  const member = await createMember(server);
  await signIn(page, server, member.email);
  const [item] = itemsOf(await member.category('clothing'));
  await member.edit(setItemDueDate(item, today));
  const token = 'ab'.repeat(32);
  await member.api('PUT /api/device-token', { body: { platform: 'ios', token } });
  await member.api('PATCH /api/me', { body: { timeZone: 'UTC', reminderHour: 15 } });

  await server.setClock(at('15:00'));
  const push = await server.readPush(token);
  expect(push.body).toContain(item.title);
  expect(push.data).toMatchObject({ kind: 'reminder', refId: item.id });
  expect((await member.api('GET /api/notifications', { query: {} })).items).toMatchObject([
    { id: push.data.notificationId, createdAt: at('15:00').toISOString() },
  ]);

  await page.clock.setSystemTime(at('15:00:30'));
  await page.goto('/notifications');
  await button(page, /Unread/).click();
  await expect(page).toHaveURL(`/items/${item.id}`);
});
