import { expect, it } from 'vitest';
import { newMember } from '../../../testing/community.ts';
import { newEditor, WITH_EDITOR } from '../../../testing/editorial.ts';
import { startTestServer } from '../../../testing/test-server.ts';

const server = await startTestServer(WITH_EDITOR);
const editor = await newEditor(server);

const decide = (action: string, targetType: string, targetId: string) =>
  editor.ok('POST /api/editor/decisions', '', { action, targetType, targetId });

async function pageOf(view: string, cursor?: string) {
  const { items, ...page } = await editor.ok('GET /api/editor/cases', '', undefined, {
    view,
    cursor,
  });
  return { ...page, ids: items.map(({ targetId }) => targetId) };
}

it('pages through what is still hidden, each once and by its latest hiding', async () => {
  const [sam, leaver] = [await newMember(server), await newMember(server)];
  const ids: string[] = [];
  for (let nth = 0; nth < 23; nth++) ids.push((await sam.post()).id);
  const [again = '', restored = '', ...rest] = ids;
  const comment = await sam.comment(again);
  for (const id of [...ids, (await leaver.post()).id]) await decide('hide', 'post', id);
  await decide('hide', 'comment', comment.id);
  for (const id of [again, restored]) await decide('restore', 'post', id);
  await decide('hide', 'post', again);
  await leaver.ok('DELETE /api/me');

  const first = await pageOf('hidden');
  const second = await pageOf('hidden', first.nextCursor);
  expect([...first.ids, ...second.ids]).toEqual([again, comment.id, ...rest.toReversed()]);
  expect([first.total, second.total, second.nextCursor]).toEqual([23, 23, null]);
});

it('lists who is still suspended once, whatever they were suspended over', async () => {
  const [sam, jo, kim] = [
    await newMember(server),
    await newMember(server),
    await newMember(server),
  ];
  const post = await sam.post();
  for (const { userId } of [sam, jo, kim]) await decide('suspend', 'profile', userId);
  for (const { userId } of [sam, kim]) await decide('reinstate', 'profile', userId);
  await decide('suspend', 'post', post.id);

  expect(await pageOf('suspended')).toMatchObject({ ids: [sam.userId, jo.userId], total: 2 });
});
