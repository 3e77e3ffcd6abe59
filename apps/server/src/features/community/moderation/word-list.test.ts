import { expect, it, vi } from 'vitest';
import { SECOND } from '../../../durations.ts';
import { newMember, postBody } from '../../../testing/community.ts';
import { newEditor, WITH_EDITOR } from '../../../testing/editorial.ts';
import { startTestServer } from '../../../testing/test-server.ts';

const server = await startTestServer(WITH_EDITOR);

it('is not read for each text, and a change reaches other servers within five seconds', async () => {
  const [editor, { token }] = [await newEditor(server), await newMember(server)];
  const query = vi.fn(server.db.query);
  const other = await server.another({}, { db: { ...server.db, query } });
  const isHeld = async () =>
    (await other.call('POST /api/posts', { token, body: postBody({ text: 'A scam' }) })).body.held;

  expect([await isHeld(), await isHeld()]).toEqual([false, false]);
  expect(query.mock.calls.filter(([{ text }]) => text.includes('listed_words'))).toHaveLength(1);
  await editor.ok('POST /api/editor/words', '', { words: ['scam'] });
  server.advance(5 * SECOND + 1);
  expect(await isHeld()).toBe(true);
});
