import { expect, it } from 'vitest';
import { CleanNames1799400400000 } from '../../../db/migrations/1799400400000-clean-names.ts';
import { newMember } from '../../../testing/community.ts';
import { startTestServer } from '../../../testing/test-server.ts';

const server = await startTestServer();

it('marks an editor wherever they appear, and nobody who copies their name', async () => {
  const [editor, copycat, reader] = [
    await newMember(server, 'Mari'),
    await newMember(server, 'Mari'),
    await newMember(server),
  ];
  const { id } = await reader.post();
  const site = await server.another({ EDITOR_EMAILS: editor.email });
  const read = async (name: string, about = '') => {
    const reply = await site.call(name, { token: reader.token, params: { id: about } }).expect(200);
    expect(reply.text).not.toContain('@');
    return reply.body.items ?? reply.body;
  };

  for (const member of [editor, copycat]) {
    await member.post();
    await member.comment(id);
    await member.ok('PUT /api/users/:id/follow', reader.userId);
    const shown = [
      await read('GET /api/users/:id', member.userId),
      (await read('GET /api/users/:id/posts', member.userId))[0].author,
      (await read('GET /api/posts/:id/comments', id)).at(-1).author,
      (await read('GET /api/users/:id/followers', reader.userId))[0],
      (await read('GET /api/notifications'))[0].actor,
    ];
    expect(shown.map((each) => [each.id, each.editor === true])).toEqual(
      Array.from({ length: 5 }, () => [member.userId, member === editor]),
    );
  }
});

it('cleans a name as it is saved, and refuses one that shows nothing', async () => {
  const sam = await newMember(server, 'Sam\u202E');
  expect((await sam.profile()).displayName).toBe('Sam');
  expect(await sam.refusal('PATCH /api/me', '', { displayName: '\uFFA0\uFFA0' })).toBe(
    '400 invalid_input',
  );
});

it('cleans the names that were stored before', async () => {
  const members = [];
  for (const name of ['\u202ESam', '\uFFA0\uFFA0', `Jo${'\u0301'.repeat(200)}`, 'Zoë 山田']) {
    const member = await newMember(server);
    await server.rows('UPDATE users SET display_name = $2 WHERE id = $1', member.userId, name);
    members.push(member);
  }
  await server.db.transaction((tx) => new CleanNames1799400400000().up(tx.manager.queryRunner));
  const profiles = await Promise.all(members.map((member) => member.profile()));
  expect(profiles.map(({ displayName }) => displayName)).toEqual([
    'Sam',
    'Member',
    'Jo\u0301',
    'Zoë 山田',
  ]);
});
