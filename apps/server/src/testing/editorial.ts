import { randomUUID } from 'node:crypto';
import { signIn } from './people.ts';
import { requestsOf } from './requests.ts';
import type { TestServer } from './test-server.ts';

export const EDITOR = 'editor@example.org';
export const WITH_EDITOR = { env: { EDITOR_EMAILS: EDITOR } };

export function draftOf(details: object = {}) {
  const words = { title: 'A clear table', bodyMarkdown: 'Start small.', imageDescription: '' };
  return { kind: 'article', categoryKind: null, imageId: null, ...words, ...details };
}

/** An editor who has never been through onboarding. */
export async function newEditor(server: TestServer) {
  const { token, userId } = await signIn(server, EDITOR);
  const { send, ok } = requestsOf(server, token);

  const write = (
    details: object = {},
    { id, version } = { id: String(randomUUID()), version: 0 },
  ) => ok('PUT /api/editor/content/:id', id, { version, draft: draftOf(details) });
  const publish = ({ id, version }: { id: string; version: number }, at?: string) =>
    ok('PUT /api/editor/content/:id/publication', id, { version, at });

  return { token, userId, send, ok, write, publish };
}
