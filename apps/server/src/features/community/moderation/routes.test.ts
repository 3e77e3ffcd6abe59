import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { idsOf, newMember } from '../../../testing/community.ts';
import { EDITOR, newEditor, WITH_EDITOR } from '../../../testing/editorial.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { outcome, photosOf } from '../../photos/testing/uploading.ts';
import { setPostState } from '../posts/index.ts';

const server = await startTestServer(WITH_EDITOR);
const editor = await newEditor(server);
const [ada, jo, mina] = [
  await newMember(server, 'Ada'),
  await newMember(server, 'Jo'),
  await newMember(server, 'Mina'),
];

const reportOf = (targetType, targetId, details = {}) => ({
  id: randomUUID(),
  targetType,
  targetId,
  reason: 'spam',
  ...details,
});
const report = (member, ...target) => member.ok('POST /api/reports', '', reportOf(...target));
const decide = (action, targetType, targetId) =>
  editor.ok('POST /api/editor/decisions', '', { action, targetType, targetId });
const log = async () => (await editor.ok('GET /api/editor/log')).items;
const everyone = async (member) => idsOf(await member.feed({ scope: 'everyone' }));

async function caseOf(id, view = 'waiting') {
  const page = await editor.ok('GET /api/editor/cases', '', undefined, { view });
  return page.items.find(({ targetId }) => targetId === id);
}

it('groups reports by target, counting each member once', async () => {
  const post = await ada.post({ text: 'Buy my boxes' });
  await report(jo, 'post', post.id);
  await report(jo, 'post', post.id);
  await report(mina, 'post', post.id, { reason: 'other', note: 'An advert' });
  expect(await caseOf(post.id)).toMatchObject({
    text: 'Buy my boxes',
    author: { displayName: 'Ada' },
    reportCount: 2,
    reports: [
      { reporterName: 'Mina', note: 'An advert' },
      { reporterName: 'Jo', reason: 'spam' },
    ],
  });
  await ada.ok('DELETE /api/posts/:id', post.id);
  expect(await caseOf(post.id)).toBeUndefined();
});

it('hides a post and its photos from members but not from editors, and restores it', async () => {
  const post = await ada.post({ photoIds: [(await photosOf(server, ada).add()).id] });
  await report(jo, 'post', post.id);
  await decide('hide', 'post', post.id);
  await decide('hide', 'post', post.id);
  expect(await everyone(jo)).not.toContain(post.id);
  expect(await outcome(fetch(post.photos[0].url))).toBe('404 not_found');
  expect(await mina.refusal('POST /api/reports', '', reportOf('post', post.id))).toBe(
    '404 not_found',
  );
  expect(await caseOf(post.id)).toBeUndefined();
  expect(await outcome(fetch((await caseOf(post.id, 'hidden')).photos[0].url))).toBe('200');

  await decide('restore', 'post', post.id);
  expect(await everyone(jo)).toContain(post.id);
  expect(await caseOf(post.id, 'hidden')).toBeUndefined();
  const entry = { editorEmail: EDITOR, memberName: 'Ada', excerpt: 'One drawer done' };
  expect(await log()).toMatchObject([
    { action: 'restore', ...entry },
    { action: 'hide', ...entry },
  ]);
});

it('keeps dismissed reports settled when their request is repeated', async () => {
  const comment = await jo.comment((await ada.post()).id);
  const body = reportOf('comment', comment.id);
  await ada.ok('POST /api/reports', '', body);
  expect(await caseOf(comment.id)).toMatchObject({ text: 'Well done', state: 'visible' });
  await decide('dismiss', 'comment', comment.id);
  await ada.ok('POST /api/reports', '', body);
  expect(await caseOf(comment.id)).toBeUndefined();
  expect(await mina.refusal('POST /api/reports', '', body)).toBe('409 id_taken');
});

it('suspends a member from the community alone, and reinstates them', async () => {
  const sam = await newMember(server, 'Sam');
  await sam.ok('PATCH /api/me', '', {
    bio: 'Rude words',
    idealLifeGoal: 'Secret',
    goalsPrivate: true,
  });
  const post = await sam.post();
  await report(jo, 'profile', sam.userId);
  expect((await caseOf(sam.userId)).text).toBe('Rude words');

  await decide('suspend', 'post', post.id);
  expect(await everyone(jo)).not.toContain(post.id);
  await sam.sync([]).expect(200);
  expect(await caseOf(sam.userId)).toBeUndefined();
  expect((await caseOf(sam.userId, 'suspended')).author.suspended).toBe(true);

  await decide('reinstate', 'profile', sam.userId);
  expect(await everyone(jo)).toContain(post.id);
  expect(await caseOf(sam.userId, 'suspended')).toBeUndefined();
});

it('holds what has a listed word until an editor approves it', async () => {
  await editor.ok('POST /api/editor/words', '', { words: ['Crétin', 'cretin', 'buy now'] });
  const { words } = await editor.ok('GET /api/editor/words');
  expect(words.map(({ word }) => word)).toEqual(['buy now', 'Crétin']);
  const post = await ada.post({ text: 'What a CRETIN I was' });
  const comment = await jo.comment((await ada.post()).id, 'Buy now');
  expect([post.held, comment.held]).toEqual([true, true]);
  expect(await everyone(jo)).not.toContain(post.id);
  expect(await caseOf(comment.id)).toMatchObject({ state: 'held', listedWords: ['buy now'] });

  await decide('restore', 'post', post.id);
  expect(await everyone(jo)).toContain(post.id);
  await editor.ok('DELETE /api/editor/words/:id', words[1].id);
  expect((await ada.post({ text: 'cretin' })).held).toBe(false);
  expect((await log()).slice(0, 3).map(({ action }) => action)).toEqual([
    'remove_word',
    'approve',
    'add_word',
  ]);
  await editor.send('POST /api/editor/words', '', { words: ['***'] }).expect(400);
});

it("refuses a report of one's own things, and one past the rate limit", async () => {
  const sam = await newMember(server);
  const post = await sam.post();
  const own = { post: post.id, comment: (await sam.comment(post.id)).id, profile: sam.userId };
  for (const target of Object.entries(own)) {
    expect(await sam.refusal('POST /api/reports', '', reportOf(...target))).toBe(
      '400 invalid_input',
    );
  }
  for (let count = 3; count < 60; count++) await report(sam, 'profile', ada.userId);
  expect(await sam.refusal('POST /api/reports', '', reportOf('profile', ada.userId))).toBe(
    '429 rate_limited',
  );
});

it('closes the reports of what has been deleted, and only those', async () => {
  const [gone, kept] = [await ada.post(), await ada.post()];
  for (const { id } of [gone, kept]) await report(mina, 'post', id);
  await ada.ok('DELETE /api/posts/:id', gone.id);
  await server.runJob('purge-expired');
  const open = `SELECT target_id AS id FROM reports WHERE status = 'open' AND target_id = ANY($1)`;
  expect(idsOf(await server.rows(open, [gone.id, kept.id]))).toEqual([kept.id]);
});

it('shows the post that a reported comment answers', async () => {
  const sam = await newMember(server, 'Sam');
  const post = await sam.post({ photoIds: [(await photosOf(server, sam).add()).id] });
  const comment = await jo.comment(post.id);
  await report(sam, 'comment', comment.id);
  const shown = await caseOf(comment.id);
  expect(shown).toMatchObject({ photos: [], post: { authorName: 'Sam', text: post.text } });
  expect(await outcome(fetch(shown.post.photos[0].url))).toBe('200');
});

it("takes all of a member's cases from the queue with one suspension, and refuses their reports", async () => {
  const [sam, kim] = [await newMember(server), await newMember(server)];
  const [own, held, smeared, doubted] = [
    await sam.post(),
    await sam.post(),
    await kim.post(),
    await kim.post(),
  ];
  await server.db.transaction((tx) => setPostState(tx, held.id, 'held'));
  for (const { id } of [own, doubted]) await report(jo, 'post', id);
  for (const { id } of [smeared, doubted]) await report(sam, 'post', id);
  const reportCounts = () =>
    Promise.all(
      [own, held, smeared, doubted].map(async ({ id }) => (await caseOf(id))?.reportCount),
    );

  await decide('suspend', 'profile', sam.userId);
  expect(await reportCounts()).toEqual([undefined, undefined, undefined, 1]);
  expect(await sam.refusal('POST /api/reports', '', reportOf('post', smeared.id))).toBe(
    '403 suspended',
  );

  await decide('reinstate', 'profile', sam.userId);
  expect(await reportCounts()).toEqual([1, 0, undefined, 1]);
});
