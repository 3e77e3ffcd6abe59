import { randomUUID } from 'node:crypto';
import { createMember } from '../../scripts/harness/member.ts';
import { card, openFeed, writePost } from '../testing/feed.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, choose, field, heading, text } from '../testing/screens.ts';

async function writeComments(author, { id }, count: number, first = 1) {
  await author.api('PATCH /api/me', { body: { rulesAccepted: true } });
  for (let number = first; number < first + count; number++) {
    const body = { id: randomUUID(), text: `Remark ${number}.` };
    await author.api('POST /api/posts/:id/comments', { params: { id }, body });
  }
}

async function longConversation(server, member) {
  const post = await writePost(member, 'Where do cables go?');
  await writeComments(await createMember(server, { displayName: 'Mina' }), post, 25);
  await writeComments(await createMember(server, { displayName: 'Jo' }), post, 20, 26);
  return post;
}

test('a long conversation is read to its end, and a new comment comes last', async ({
  server,
  member,
  phone,
}) => {
  const post = await longConversation(server, member);
  await phone.goto(`/posts/${post.id}`);
  await expect(heading(phone, '45 comments')).toBeVisible();
  await card(phone, 'Remark 1.').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    await expect(card(phone, 'Remark 45.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await phone.reload();
  await field(phone, 'Add a comment').fill('Thank you all');
  await button(phone, 'Send').click();
  await expect(card(phone, 'Thank you all')).toBeInViewport();
  await expect(card(phone, 'Remark 45.')).toBeInViewport();
});

test("a comment's notification opens that comment, deep in a long conversation", async ({
  server,
  member,
  phone,
}) => {
  await longConversation(server, member);
  await phone.goto('/notifications');
  for (const number of [45, 42]) {
    await button(phone, new RegExp(`Remark ${number}`)).click();
    await expect(card(phone, `Remark ${number}.`)).toBeInViewport({ ratio: 1 });
    await button(phone, 'Back').click();
  }
});

test("an author deletes another member's comment, and the counts follow", async ({
  server,
  member,
  phone,
}) => {
  const post = await writePost(member, 'The hall is clear');
  await writeComments(await createMember(server, { displayName: 'Mina' }), post, 1);
  await writeComments(member, post, 1);
  await phone.goto(`/posts/${post.id}`);
  await expect(heading(phone, '2 comments')).toBeVisible();
  await choose(phone, 'Mina’s comment', 'Delete');
  await phone.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(heading(phone, '1 comment')).toBeVisible();
  await expect(button(phone, 'Options for Mina’s comment')).toHaveCount(0);
  await expect(button(phone, 'Options for Ada’s comment')).toBeVisible();
});

test('following someone who is suggested brings their posts into the empty feed', async ({
  server,
  member,
  phone,
}) => {
  await writePost(await createMember(server, { displayName: 'Noor' }), 'The attic is next');
  await openFeed(phone, 'Following');
  await expect(text(phone, 'Follow people or switch to Everyone')).toBeVisible();
  const [{ id, displayName }] = (await member.api('GET /api/suggestions')).items;
  const [post] = (await member.api('GET /api/users/:id/posts', { params: { id }, query: {} }))
    .items;
  const row = phone.getByRole('group', { name: displayName }).first();
  await row.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(card(phone, post.text)).toBeVisible();
  await expect(row.getByRole('button', { name: 'Unfollow' })).toBeVisible();
});

test('Enter opens a post, and then its author', async ({ server, phone }) => {
  await writePost(await createMember(server, { displayName: 'Ines' }), 'One drawer a day');
  await openFeed(phone);
  await phone.getByRole('link', { name: 'One drawer a day' }).press('Enter');
  await expect(field(phone, 'Add a comment')).toBeVisible();
  await phone.getByRole('link', { name: /^Ines/ }).press('Enter');
  await expect(heading(phone, 'Overall progress')).toBeVisible();
  await phone.goBack();
  await expect(field(phone, 'Add a comment')).toBeVisible();
});
