import { expect, it } from 'vitest';
import { NotificationKinds1799400100000 } from '../../../db/migrations/1799400100000-notification-kinds.ts';
import { HOUR } from '../../../durations.ts';
import { newMember } from '../../../testing/community.ts';
import { addPhone } from '../../../testing/devices.ts';
import { newEditor, WITH_EDITOR } from '../../../testing/editorial.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { notifyNews } from '../index.ts';

const server = await startTestServer(WITH_EDITOR);
const editor = await newEditor(server);

it('sorts entries into interactions and highlights, and counts the unread', async () => {
  const [ada, ben] = [await newMember(server), await newMember(server)];
  const { id } = await ada.post();
  await ben.ok('PUT /api/posts/:id/encouragement', id);
  for (let nth = 0; nth < 5; nth++) await ben.comment(id);
  await ben.ok('PUT /api/users/:id/follow', ada.userId);
  const news = await editor.publish(await editor.write({ kind: 'news' }));
  await notifyNews(server.db, news.id, server.clock());
  const unread = async () => (await ada.ok('GET /api/notifications/unread')).count;

  expect((await ada.notifications())[0]).toMatchObject({
    kind: 'news',
    refId: news.id,
    payload: { title: news.title },
  });
  expect(await ada.list('GET /api/notifications/interactions')).toMatchObject(
    ['follow', 'comment', 'comment', 'comment', 'comment'].map((kind) => ({ kind })),
  );
  const highlights = await ada.list('GET /api/notifications/highlights');
  expect(highlights).toMatchObject([{ kind: 'encourage' }]);
  expect(await unread()).toBe(8);

  await ada.ok('PUT /api/notifications/:id/read', highlights[0]?.id);
  expect(await ada.list('GET /api/notifications/highlights')).toEqual([]);
  expect(await unread()).toBe(7);
  await ada.ok('PUT /api/notifications/read');
  expect(await unread()).toBe(0);
  expect(await ben.ok('GET /api/notifications/unread')).toEqual({ count: 1 });
});

it('lets the entry for a piece of news follow its correction, withdrawal and deletion', async () => {
  const ada = await newMember(server);
  const shown = async () => [
    (await ada.notifications()).map(({ payload }) => payload),
    (await ada.ok('GET /api/notifications/unread')).count,
  ];
  const first = await editor.publish(await editor.write({ kind: 'news', title: 'Sprnig' }));
  const news = await editor.write({ kind: 'news', title: 'Spring' }, first);
  expect(await shown()).toEqual([[{ title: 'Sprnig' }], 1]);
  await editor.publish(news);
  expect(await shown()).toEqual([[{ title: 'Spring' }], 1]);

  await editor.ok('DELETE /api/editor/content/:id/publication', news.id);
  expect(await shown()).toEqual([[], 0]);
  await editor.publish(news, new Date(server.clock() + HOUR).toISOString());
  expect(await shown()).toEqual([[], 0]);
  server.advance(HOUR);
  expect(await shown()).toEqual([[{ title: 'Spring' }], 1]);

  await editor.ok('DELETE /api/editor/content/:id', news.id);
  expect(await shown()).toEqual([[], 0]);
});

it('names the comment in its entry and in its push', async () => {
  const [ada, ben] = [await newMember(server), await newMember(server)];
  const phone = await addPhone(server, ada);
  const { id, postId } = await ben.comment((await ada.post()).id);
  const target = { kind: 'comment', refId: postId, commentId: id };
  expect(await ada.notifications()).toMatchObject([target]);
  expect(await phone.received()).toMatchObject([{ data: target }]);
});

it.each(['post', 'comment'])(
  'tells its author that a %s is hidden, for as long as it is',
  async (targetType) => {
    const ada = await newMember(server);
    const phone = await addPhone(server, ada);
    const post = await ada.post();
    const { id: targetId, text } = targetType === 'post' ? post : await ada.comment(post.id);
    const decide = (action: string) =>
      editor.ok('POST /api/editor/decisions', '', { action, targetType, targetId });
    const told = [{ kind: 'hidden', excerpt: text, actor: null, read: false }];

    await decide('hide');
    expect(await ada.notifications()).toMatchObject(told);
    expect(await phone.received()).toMatchObject([
      { title: `An editor has hidden your ${targetType}` },
    ]);
    await ada.ok('PUT /api/notifications/read');
    await decide('restore');
    expect(await ada.notifications()).toEqual([]);
    await decide('hide');
    expect(await ada.notifications()).toMatchObject(told);
  },
);

it('converts the entries that carried bags as a reminder and a join as news', async () => {
  const [ada, ben] = [await newMember(server), await newMember(server)];
  const { journeyId } = ada;
  const reminder = { reason: 'due', count: 1, journeyId };
  const next = { id: ada.item.id, title: 'Coats' };
  const bag = { label: 'Coats', destination: 'donate' };
  const stored = [
    ['reminder', 'due', null, { ...reminder, next }],
    ['reminder', 'bags', null, { ...reminder, next, bag }],
    ['news', 'joined', ben.userId, { title: 'Someone has joined', journeyId, joinedAs: 'helper' }],
  ];
  for (const [age, row] of stored.entries()) {
    await server.rows(
      `INSERT INTO notifications (id, user_id, created_at, kind, topic, actor_id, payload)
      VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)`,
      ada.userId,
      new Date(server.clock() - age),
      ...row,
    );
  }
  await server.db.transaction((tx) =>
    new NotificationKinds1799400100000().up(tx.manager.queryRunner),
  );
  expect((await ada.notifications()).map(({ kind, payload }) => [kind, payload])).toEqual([
    ['reminder', { ...reminder, next }],
    ['bags', { ...reminder, bag: { ...bag, id: next.id } }],
    ['joined', { journeyId, joinedAs: 'helper' }],
  ]);
});
