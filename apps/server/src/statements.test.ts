import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { newMember } from './testing/community.ts';
import { itemChange } from './testing/people.ts';
import { startTestServer } from './testing/test-server.ts';

const server = await startTestServer();
const [ada, ben] = [await newMember(server), await newMember(server)];
await ben.ok('PUT /api/users/:id/follow', ada.userId);
const { id } = await ada.post();
for (let nth = 0; nth < 3; nth++) await ada.comment((await ada.post()).id);
await ada.comment(id);

/** Counts at the driver, so that the manager's statements, BEGIN and COMMIT count too. */
async function statementsOf(request: () => PromiseLike<unknown>) {
  using query = vi.spyOn(pg.Client.prototype, 'query');
  await request();
  return query.mock.calls.length;
}

const feed = (query: object) => ben.ok('GET /api/feed', '', undefined, query);

it('spends four statements on a comment: the session, its author, the limit and the write', async () => {
  expect(await statementsOf(() => ben.comment(id))).toBe(4);
});

it.each([
  ['the Everyone feed', () => feed({ scope: 'everyone' })],
  ['the Following feed', () => feed({ scope: 'following' })],
  ['a filtered feed', () => feed({ type: 'progress' })],
  ['a post', () => ben.read(id)],
  ['its comments', () => ben.ok('GET /api/posts/:id/comments', id)],
  ['encouraging', () => ben.ok('PUT /api/posts/:id/encouragement', id)],
  ['taking that back', () => ben.ok('DELETE /api/posts/:id/encouragement', id)],
  ['a profile', () => ben.profile(ada.userId)],
  ["a profile's posts", () => ben.ok('GET /api/users/:id/posts', ada.userId)],
  ['the notifications', () => ada.ok('GET /api/notifications')],
  ['the unread count', () => ada.ok('GET /api/notifications/unread')],
])('spends one statement on the session and one on %s', async (_, request) => {
  expect(await statementsOf(request)).toBe(2);
});

it('spends four on a tick: the session, the membership, its records and the write', async () => {
  const { cursor } = (await ada.sync([])).body;
  const tick = itemChange(server, ada.item.id, { done: true });
  expect(await statementsOf(() => ada.sync([tick], cursor).expect(200))).toBe(4);
});

it('spends two on a sync with nothing new, also on a server that has never seen the journey', async () => {
  const { cursor } = (await ada.sync([])).body;
  const other = await server.another();
  expect(await statementsOf(() => ada.sync([], cursor, other).expect(200))).toBe(2);
});
