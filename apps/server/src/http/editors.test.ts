import { routes, type Route } from '@tidy/api/routes';
import { describe, expect, it } from 'vitest';
import { newMember } from '../testing/community.ts';
import { draftOf, newEditor, WITH_EDITOR } from '../testing/editorial.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer(WITH_EDITOR);
const [editor, member] = [await newEditor(server), await newMember(server)];
const post = await member.post();
const table: [string, Route][] = Object.entries(routes);
const forEditors = table.filter(([, route]) => route.access === 'editor');

it('keeps every route under /api/editor, and no other, for editors', () => {
  expect(forEditors).toEqual(table.filter(([name]) => name.includes(' /api/editor/')));
});

describe.each(forEditors)('%s', (name) => {
  it('refuses a missing session, a member, and an editor who is no longer listed', async () => {
    await server.call(name).expect(401);
    const unlisted = await server.another();
    for (const request of [() => server.call(name, member), () => unlisted.call(name, editor)]) {
      expect((await request().expect(403)).body.error.code).toBe('editors_only');
    }
  });
});

it.each(forEditors.filter(([, route]) => !route.body))(
  '%s lets an editor in',
  async (name, route) => {
    const { id } = await editor.write();
    const decision = { id, action: 'hide', targetType: 'post', targetId: post.id };
    if (name.includes('decisions')) await editor.ok('POST /api/editor/decisions', '', decision);
    const reply = await editor.send(name, id).expect(route.reply ? 200 : 204);
    expect(route.reply?.allows(reply.body) ?? reply.text === '').toBe(true);
  },
);

const samples = {
  'PUT /api/editor/content/:id': { version: 0, draft: draftOf() },
  'PUT /api/editor/content/:id/publication': { version: 1 },
  'PUT /api/editor/quotes/:id': { text: 'Less', sourceBook: 'Home', active: true },
  'PATCH /api/editor/quotes/:id': { active: false },
  'POST /api/editor/quotes': { quotes: [] },
  'POST /api/editor/decisions': {
    action: 'dismiss',
    targetType: 'profile',
    targetId: member.userId,
  },
  'POST /api/editor/suspended-addresses/removal': { email: 'sam@example.org' },
  'POST /api/editor/words': { words: [] },
};

it.each(forEditors.filter(([, route]) => route.body))(
  '%s takes its own keys, and no other',
  async (name) => {
    const { id } = await editor.write();
    await editor.ok('PUT /api/editor/quotes/:id', id, {
      text: id,
      sourceBook: 'Home',
      active: true,
    });
    await editor.ok(name, id, samples[name]);
    const reply = await editor.send(name, id, { ...samples[name], role: 'editor' }).expect(400);
    expect(reply.body.error).toMatchObject({ code: 'invalid_input', field: 'role' });
  },
);
