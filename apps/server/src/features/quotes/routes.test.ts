import { randomUUID } from 'node:crypto';
import { MAX_QUOTES } from '@tidy/domain';
import { beforeEach, expect, it } from 'vitest';
import { newMember } from '../../testing/community.ts';
import { newEditor, WITH_EDITOR } from '../../testing/editorial.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer(WITH_EDITOR);
const [editor, member] = [await newEditor(server), await newMember(server)];

const quote = (text, active = true) => ({ text, sourceBook: 'Home', active });
const save = (body, id = randomUUID()) => editor.send('PUT /api/editor/quotes/:id', id, body);
const add = (quotes) => editor.send('POST /api/editor/quotes', '', { quotes });
const shown = async () => (await member.ok('GET /api/quotes')).quotes.map(({ text }) => text);

beforeEach(() => server.rows('DELETE FROM quotes'));

it('gives members the active quotes, in an order that edits do not change', async () => {
  const id = randomUUID();
  await save(quote('First'), id).expect(204);
  await add([quote('Second'), quote('Resting', false)]).expect(200);
  await save(quote('First, reworded'), id).expect(204);
  expect(await shown()).toEqual(['First, reworded', 'Second']);
  await editor.ok('DELETE /api/editor/quotes/:id', id);
  expect(await shown()).toEqual(['Second']);
});

it("changes only the fields it is sent, and never over another editor's unseen text", async () => {
  const id = randomUUID();
  const change = (body) => editor.send('PATCH /api/editor/quotes/:id', id, body);
  await save(quote('First'), id);
  const rewording = { text: 'Second', typedOver: { text: 'First' } };
  await change(rewording).expect(204);
  await change(rewording).expect(204);
  await change({ active: false }).expect(204);
  const stale = await change({ ...rewording, text: 'Third' });
  expect(stale.body.error).toMatchObject({ code: 'edit_conflict', field: 'text' });
  expect((await editor.ok('GET /api/editor/quotes')).quotes).toEqual([
    { id, ...quote('Second', false) },
  ]);

  await editor.ok('DELETE /api/editor/quotes/:id', id);
  await change({ active: true }).expect(404);
});

it('adds no quote twice, however it is spelt or sent', async () => {
  const quotes = [quote("It's enough."), quote('it’s  enough'), quote('Other')];
  const replies = await Promise.all([add(quotes), add(quotes)]);
  expect(replies[0].body.added + replies[1].body.added).toBe(2);
  expect((await save(quote('OTHER'))).body.error.code).toBe('duplicate');
  expect(await shown()).toEqual(["It's enough.", 'Other']);
});

it('takes 280 characters and no more, and needs the book', async () => {
  await save(quote('🌿'.repeat(280))).expect(204);
  expect((await save(quote('a'.repeat(281)))).body.error.field).toBe('text');
  expect((await save({ ...quote('a'), sourceBook: ' ' })).body.error.field).toBe('sourceBook');
});

it("stops at the limit, and gives members a year's worth", async () => {
  await add(Array.from({ length: MAX_QUOTES }, (_, index) => quote(`Line ${index}`))).expect(200);
  expect((await add([quote('One more')])).body.error.code).toBe('no_room');
  expect(new Set(await shown()).size).toBe(366);
});
