import { afterEach, expect, it, vi } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../durations.ts';
import { newMember } from '../../testing/community.ts';
import { addPhone } from '../../testing/devices.ts';
import { newEditor, WITH_EDITOR } from '../../testing/editorial.ts';
import { itemChange, signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { setCommentState } from '../community/comments/index.ts';
import { setPostState } from '../community/posts/index.ts';

const server = await startTestServer(WITH_EDITOR);
const editor = await newEditor(server);

afterEach(async () => {
  vi.restoreAllMocks();
  await server.rows('DELETE FROM device_tokens');
});

async function scene() {
  const [ada, ben] = [await newMember(server, 'Ada'), await newMember(server, 'Ben')];
  return { ada, ben, post: await ada.post(), phone: await addPhone(server, ada) };
}

async function publishNews() {
  const news = await editor.write({ kind: 'news', title: 'Spring challenge' });
  await editor.publish(news);
  return news;
}

it('pushes each comment, and only the first encouragement and follow', async () => {
  const { ada, ben, post, phone } = await scene();
  await ben.comment(post.id, 'Lovely shelves');
  await ada.comment(post.id, 'Thank you');
  for (const method of ['PUT', 'DELETE', 'PUT']) {
    await phone.received();
    await ben.ok(`${method} /api/posts/:id/encouragement`, post.id);
    await phone.received();
    await ben.ok(`${method} /api/users/:id/follow`, ada.userId);
  }
  const pushes = await phone.received();
  expect(pushes).toMatchObject([
    {
      title: 'Ben commented on your post',
      body: 'Lovely shelves',
      data: { kind: 'comment', refId: post.id },
    },
    { title: 'Ben encouraged your post', data: { kind: 'encourage', refId: post.id } },
    { title: 'Ben started following you', data: { kind: 'follow', refId: ben.userId } },
  ]);
  for (const { data } of pushes)
    await ada.ok('PUT /api/notifications/:id/read', data.notificationId);
  expect(await ada.ok('GET /api/notifications/unread')).toEqual({ count: 0 });
});

it('pushes news, and no milestone', async () => {
  const { ada, phone } = await scene();
  await ada.sync((await ada.clothes()).map(({ id }) => itemChange(server, id, { done: true })));
  const { id } = await publishNews();
  expect(await phone.received()).toMatchObject([
    { body: 'Spring challenge', data: { kind: 'news', refId: id } },
  ]);
  expect(await ada.notifications()).toHaveLength(2);
});

it.each([
  ['social', 'news'],
  ['news', 'comment'],
])('stops the push and keeps the entry when %s is off', async (name, pushed) => {
  const { ada, ben, post, phone } = await scene();
  await ada.ok('PATCH /api/me', '', { notifyPrefs: { [name]: false } });
  await ben.comment(post.id);
  await publishNews();
  expect(await phone.received()).toMatchObject([{ data: { kind: pushed } }]);
  expect(await ada.notifications()).toHaveLength(2);
});

it('keeps the longest comment within what gateways take', async () => {
  const { ben, post, phone } = await scene();
  await ben.comment(post.id, '👍🏽'.repeat(500));
  const [{ to: _, ...shown }] = await phone.received();
  expect(shown.body).toMatch(/^👍🏽.*…$/u);
  expect(Buffer.byteLength(JSON.stringify(shown))).toBeLessThan(2000);
});

const withdrawals = {
  'the comment is deleted': ({ ben, comment }) => ben.ok('DELETE /api/comments/:id', comment.id),
  'the comment is hidden': ({ comment }) =>
    server.db.transaction((tx) => setCommentState(tx, comment.id, 'hidden', 0)),
  'the post is hidden': ({ post }) =>
    server.db.transaction((tx) => setPostState(tx, post.id, 'hidden')),
  'its writer is suspended': ({ ben }) =>
    server.rows('UPDATE users SET suspended = true WHERE id = $1', ben.userId),
  'it has been read': ({ ada }) => ada.ok('PUT /api/notifications/read'),
  'a day has passed': () => server.advance(DAY + SECOND),
};

it.each(Object.entries(withdrawals))('does not push late when %s', async (_, withdraw) => {
  const { phone, ...given } = await scene();
  const comment = await given.ben.comment(given.post.id);
  vi.spyOn(server.pusher, 'send').mockResolvedValueOnce({ status: 'failed', reason: '503' });
  await phone.received();
  await withdraw({ ...given, comment });
  server.advance(MINUTE);
  expect(await phone.received()).toEqual([]);
  expect(await server.rows('SELECT FROM pushes')).toEqual([]);
});

it('does not push news that has been withdrawn', async () => {
  const { phone } = await scene();
  await editor.ok('DELETE /api/editor/content/:id/publication', (await publishNews()).id);
  expect(await phone.received()).toEqual([]);
});

it('tries again with growing waits, and no sooner than the gateway asks', async () => {
  const { ben, post, phone } = await scene();
  await ben.comment(post.id);
  const send = vi
    .spyOn(server.pusher, 'send')
    .mockResolvedValueOnce({ status: 'failed', reason: '503' })
    .mockResolvedValueOnce({ status: 'failed', reason: '503' })
    .mockResolvedValueOnce({ status: 'failed', reason: '429', wait: 400 * SECOND });
  const tries = [];
  for (const seconds of [0, 9, 4, 19, 6, 399, 101, 3600]) {
    server.advance(seconds * SECOND);
    await phone.received();
    tries.push(send.mock.calls.length);
  }
  expect(tries).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
  expect(new Set(send.mock.calls.map(([{ data }]) => data.notificationId)).size).toBe(1);
  expect(await phone.received()).toHaveLength(1);
});

it('logs a refusal without the token, does not repeat the push, and keeps the token', async () => {
  const { ben, post, phone } = await scene();
  await ben.comment(post.id, 'First');
  vi.spyOn(server.pusher, 'send').mockResolvedValueOnce({ status: 'refused', reason: 'BadTopic' });
  await phone.received();
  server.advance(MINUTE);
  await ben.comment(post.id, 'Second');
  expect(await phone.received()).toMatchObject([{ body: 'Second' }]);
  expect(server.logLines.join('')).toContain('refused: BadTopic');
  expect(server.logLines.join('')).not.toContain(phone.token);
});

it('deletes an unregistered token, unless it has been registered since', async () => {
  const { ben, post, phone } = await scene();
  const left = [];
  for (const since of [server.clock() - MINUTE, undefined]) {
    vi.spyOn(server.pusher, 'send').mockResolvedValueOnce({ status: 'unregistered', since });
    await ben.comment(post.id);
    await phone.received();
    left.push((await server.rows('SELECT FROM device_tokens')).length);
  }
  expect(left).toEqual([1, 0]);
});

it('holds up neither requests nor other platforms for a stuck worker, and takes over its push', async () => {
  const { ada, ben, post, phone } = await scene();
  const body = { platform: 'android', token: 'a'.repeat(140) };
  await server.call('PUT /api/device-token', { ...(await signIn(server, ada.email)), body });
  await ben.comment(post.id);
  const send = vi.spyOn(server.pusher, 'send').mockReturnValueOnce(new Promise(() => {}));
  void server.runJob('push-ios');
  await vi.waitFor(() => expect(send).toHaveBeenCalled(), 10_000);

  await ada.ok('GET /api/me');
  await server.runJob('push-android');
  expect(server.pushes.at(-1)?.to).toMatchObject(body);
  expect(await phone.received()).toEqual([]);
  server.advance(2 * MINUTE);
  expect(await phone.received()).toHaveLength(1);
});
