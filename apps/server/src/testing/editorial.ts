import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { signIn } from './people.ts';
import type { TestServer } from './test-server.ts';

export const EDITOR = 'editor@example.org';
export const WITH_EDITOR = { env: { EDITOR_EMAILS: EDITOR } };

export function draftOf(details: object = {}) {
  const words = { title: 'A clear table', bodyMarkdown: 'Start small.', imageDescription: '' };
  return { kind: 'article', categoryKind: null, imageId: null, ...words, ...details };
}

/** An editor who has never been through onboarding. Each request comes a millisecond after the last. */
export async function newEditor(server: TestServer) {
  const { token, userId } = await signIn(server, EDITOR);

  function send(name: string, id = '', body?: object) {
    server.advance(1);
    return server.call(name, { token, params: { id }, body });
  }

  async function ok(name: string, id?: string, body?: object, query: object = {}) {
    const reply = await send(name, id, body).query(query);
    expect(reply.ok, reply.text).toBe(true);
    return reply.body;
  }

  const write = (
    details: object = {},
    { id, version } = { id: String(randomUUID()), version: 0 },
  ) => ok('PUT /api/editor/content/:id', id, { version, draft: draftOf(details) });
  const publish = ({ id, version }: { id: string; version: number }, at?: string) =>
    ok('PUT /api/editor/content/:id/publication', id, { version, at });

  return { token, userId, send, ok, write, publish };
}
