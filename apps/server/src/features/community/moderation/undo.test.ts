import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { newMember, type TestMember } from '../../../testing/community.ts';
import { newEditor, WITH_EDITOR } from '../../../testing/editorial.ts';
import { startTestServer } from '../../../testing/test-server.ts';

const server = await startTestServer(WITH_EDITOR);
const editor = await newEditor(server);

const report = (member: TestMember, targetId: string) =>
  member.ok('POST /api/reports', '', {
    id: randomUUID(),
    targetType: 'post',
    targetId,
    reason: 'spam',
  });
const undo = ({ id }: { id: string }) => editor.send('DELETE /api/editor/decisions/:id', id);
const caseOf = async (id: string) =>
  (await editor.ok('GET /api/editor/cases')).items.find(({ targetId }) => targetId === id);

async function decide(action: string, targetId: string) {
  const decision = { id: randomUUID(), action, targetType: 'post', targetId };
  await editor.ok('POST /api/editor/decisions', '', decision);
  return decision;
}

async function quarrel() {
  const [ada, jo] = [await newMember(server), await newMember(server)];
  const [adas, jos] = [await ada.post(), await jo.post()];
  await report(jo, adas.id);
  await report(ada, jos.id);
  return { jo, adas, jos };
}

it.each(['hide', 'dismiss', 'suspend'])(
  'takes %s back, with the reports that it closed',
  async (action) => {
    const { jo, adas, jos } = await quarrel();
    const before = [await caseOf(adas.id), await caseOf(jos.id)];
    const decision = await decide(action, adas.id);
    expect(await caseOf(adas.id)).toBeUndefined();

    await undo(decision).expect(204);
    await undo(decision).expect(204);
    await editor.ok('POST /api/editor/decisions', '', decision);
    expect([await caseOf(adas.id), await caseOf(jos.id)]).toEqual(before);
    expect((await jo.profile(adas.author.id)).postCount).toBe(1);
    expect((await editor.ok('GET /api/editor/log')).items[0]).toMatchObject({
      action,
      undone: true,
    });
  },
);

it('holds a post again whose approval is taken back', async () => {
  await editor.ok('POST /api/editor/words', '', { words: ['lottery'] });
  const { id } = await (await newMember(server)).post({ text: 'A lottery' });
  await undo(await decide('restore', id)).expect(204);
  expect(await caseOf(id)).toMatchObject({ state: 'held' });
});

it('counts a member once who has reported again meanwhile', async () => {
  const { jo, adas } = await quarrel();
  const decision = await decide('dismiss', adas.id);
  await report(jo, adas.id);
  await undo(decision).expect(204);
  expect(await caseOf(adas.id)).toMatchObject({ reportCount: 1 });
});

it('refuses when another decision has followed, or when nothing was changed', async () => {
  const { adas } = await quarrel();
  const [hiding, repeat] = [await decide('hide', adas.id), await decide('hide', adas.id)];
  await decide('restore', adas.id);
  expect((await undo(hiding)).body.error.code).toBe('edit_conflict');
  await undo(repeat).expect(404);
});
