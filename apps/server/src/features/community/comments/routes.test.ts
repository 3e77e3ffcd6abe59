import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { idsOf, newMember } from '../../../testing/community.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { findMember } from '../members/index.ts';
import { addComment } from './actions.ts';
import { setCommentState } from './index.ts';

const server = await startTestServer();
const [ben, cat] = [await newMember(server, 'Ben'), await newMember(server, 'Cat')];
const LIST = 'GET /api/posts/:id/comments';
const ADD = 'POST /api/posts/:id/comments';

it('lists comments with the newest last, across pages', async () => {
  const { id } = await ben.post();
  const comments = [];
  for (let nth = 0; nth < 22; nth++) comments.push(await cat.comment(id, `Comment ${nth}`));
  expect(await cat.list(LIST, id)).toEqual(comments);
});

it('makes one comment and one notification however often it is sent', async () => {
  const ada = await newMember(server);
  const { id } = await ada.post();
  const body = { id: randomUUID(), text: '<b>Lovely</b>' };
  await Promise.all([1, 2, 3].map(() => ben.ok(ADD, id, body)));
  expect(await cat.refusal(ADD, id, body)).toBe('409 id_taken');
  expect((await ada.read(id)).commentCount).toBe(1);
  expect(await ada.notifications()).toMatchObject([
    { kind: 'comment', refId: id, excerpt: body.text },
  ]);
});

it("lets its author and the post's author delete a comment, and nobody else", async () => {
  const ada = await newMember(server);
  const { id } = await ada.post();
  const [first, second] = [await ben.comment(id), await ben.comment(id)];
  expect(await cat.refusal('DELETE /api/comments/:id', first.id)).toBe('403 forbidden');
  await ben.ok('DELETE /api/comments/:id', first.id);
  await ada.ok('DELETE /api/comments/:id', second.id);
  expect(await ada.list(LIST, id)).toEqual([]);
  expect(await ada.notifications()).toEqual([]);
});

it('shows a held comment to its author alone, and notifies once on release', async () => {
  const ada = await newMember(server);
  const { id: postId } = await ada.post();
  const createdAt = new Date(server.clock());
  const draft = { id: randomUUID(), postId, text: 'Hmm', createdAt };
  const { shown } = await findMember(server.db, ben.userId);
  const { id } = await addComment(server.db, shown, { ...draft, state: 'held' });
  expect(await ben.list(LIST, postId)).toMatchObject([{ id, held: true }]);
  expect(await ada.list(LIST, postId)).toEqual([]);
  expect(await server.rows('SELECT FROM notifications WHERE comment_id = $1', id)).toEqual([]);

  for (const state of ['visible', 'hidden', 'visible'] as const) {
    await server.db.transaction((tx) => setCommentState(tx, id, state, server.clock()));
  }
  expect(idsOf(await ada.list(LIST, postId))).toEqual([id]);
  expect(await ada.notifications()).toHaveLength(1);
});

it('stops at 600 comments an hour, and says when to try again', async () => {
  const eager = await newMember(server);
  const { id } = await eager.post();
  for (let batch = 0; batch < 30; batch++) {
    await Promise.all(Array.from({ length: 20 }, () => eager.comment(id)));
  }
  const reply = await eager.send(ADD, id, { id: randomUUID(), text: 'More' }).expect(429);
  expect(Number(reply.get('Retry-After'))).toBeGreaterThan(0);
  expect((await eager.read(id)).commentCount).toBe(600);
});
