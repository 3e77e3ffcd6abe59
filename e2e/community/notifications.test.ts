import { randomUUID } from 'node:crypto';
import { markAllDone } from '@tidy/domain';
import { createMember } from '../../scripts/harness/member.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, heading, text } from '../testing/screens.ts';

async function hearFromBen(server, member) {
  const ben = await createMember(server, { displayName: 'Ben' });
  for (const { api } of [ben, member])
    await api('PATCH /api/me', { body: { rulesAccepted: true } });
  const params = { id: randomUUID() };
  await member.api('POST /api/posts', {
    body: { ...params, type: 'progress', text: 'Socks are paired' },
  });
  await member.edit(markAllDone(await member.category('clothing'), new Date()));
  await ben.api('PUT /api/posts/:id/encouragement', { params });
  await ben.api('POST /api/posts/:id/comments', {
    params,
    body: { id: randomUUID(), text: 'Well done' },
  });
  await ben.api('PUT /api/users/:id/follow', { params: { id: member.id } });
  return { ben, params };
}

for (const { name, ...look } of LOOKS) {
  test(`entries open their targets and the bell counts down, on ${name}`, async ({
    member,
    server,
    openDevice,
  }) => {
    const { ben, params } = await hearFromBen(server, member);
    const page = await openDevice(member, look);
    await button(page, /^Ben commented on your post/).waitFor();
    await heading(page, 'New to read').waitFor();
    await expectAccessible(page, 'the Dashboard’s cards');
    await button(page, /^Ben commented on your post/).click();
    await expect(page).toHaveURL(new RegExp(`/posts/${params.id}\\?comment=`));
    await button(page, 'Back').click();

    await button(page, 'Notifications, 3 unread').click();
    await expect(button(page, /Unread$/)).toHaveCount(3);
    await expectAccessible(page, 'Notifications');
    await button(page, /^Ben started following you/).click();
    await expect(page).toHaveURL(`/users/${ben.id}`);
    await button(page, 'Back').click();
    await expect(button(page, /Unread$/)).toHaveCount(2);

    await button(page, 'Mark all read').click();
    await expect(button(page, /Unread$/)).toHaveCount(0);
    await button(page, /^You completed Clothing/).click();
    await expect(page.getByRole('img', { name: 'Clothing badge' })).toBeVisible();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(button(page, 'Notifications')).toBeVisible();
  });
}

test('an entry whose post has gone says so', async ({ member, server, phone }) => {
  await phone.goto('/notifications');
  await expect(text(phone, 'Nothing yet')).toBeVisible();
  const { params } = await hearFromBen(server, member);
  await button(phone, 'Refresh').click();
  await button(phone, /^Ben encouraged your post/).waitFor();
  await member.api('DELETE /api/posts/:id', { params });
  await button(phone, /^Ben encouraged your post/).click();
  await expect(heading(phone, 'No longer available')).toBeVisible();
});
