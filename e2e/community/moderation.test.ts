import { createMember } from '../../scripts/harness/member.ts';
import { card, openFeed, radio, writePost } from '../testing/feed.ts';
import { test as base, expect, serverWith } from '../testing/fixtures.ts';
import { button, choose, field, heading, text } from '../testing/screens.ts';

const EDITOR = 'editor@example.com';

const test = base.extend({ server: serverWith({ EDITOR_EMAILS: EDITOR }) });

test('check 12, a reported post that an editor hides leaves every feed on refresh', async ({
  server,
  member,
  page: desk,
  openDevice,
}) => {
  await writePost(member, 'One drawer done');
  const { id } = await writePost(member, 'Buy my boxes');
  const reader = await createMember(server, { displayName: 'Ben' });
  await reader.api('PUT /api/users/:id/follow', { params: { id: member.id } });
  const [ada, ben] = [await openDevice(member), await openDevice(reader)];
  const feeds = [ada, ben].flatMap((page) =>
    ['Following', 'Everyone'].map((scope) => ({ page, scope })),
  );
  for (const { page, scope } of feeds) {
    await openFeed(page, scope);
    await expect(card(page, 'Buy my boxes')).toBeVisible();
  }

  await card(ben, 'Buy my boxes').getByRole('link', { name: '0 comments' }).click();
  await heading(ben, 'Post').waitFor();
  await choose(ben, 'Ada’s post', 'Report');
  await radio(ben, 'Spam or selling').click();
  await button(ben, 'Send report').click();
  await expect(text(ben, 'An editor will take a look')).toBeVisible();
  await button(ben, 'Back').click();

  await desk.goto('/console/reports');
  await field(desk, 'Email address').fill(EDITOR);
  await button(desk, 'Send code').click();
  await field(desk, 'Code').fill((await server.readMail(EDITOR)).code);
  await desk.keyboard.press('Enter');
  await button(card(desk, 'Buy my boxes'), 'Hide').click();
  await expect(card(desk, 'Buy my boxes')).toHaveCount(0);

  for (const { page, scope } of feeds) {
    await radio(page, scope).click();
    await button(page, 'Refresh').click();
    await expect(card(page, 'Buy my boxes')).toHaveCount(0);
    await expect(card(page, 'One drawer done')).toBeVisible();
  }
  await ben.goto(`/posts/${id}`);
  await expect(heading(ben, 'No longer available')).toBeVisible();
});
