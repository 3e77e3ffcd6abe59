import { routes, type Route } from '@tidy/api/routes';
import { expect } from 'vitest';
import type { TestServer } from './test-server.ts';

const table: Record<string, Route> = routes;

/** Calls routes in one session. Each request comes a millisecond after the last. */
export function requestsOf(server: TestServer, token: string) {
  function send(name: string, id = '', body?: object) {
    server.advance(1);
    return server.call(name, { token, params: { id }, body });
  }

  /** Also holds the reply to its schema, and to naming no member's address. */
  async function ok(name: string, id?: string, body?: object, query: object = {}) {
    const reply = await send(name, id, body).query(query);
    expect(reply.ok, reply.text).toBe(true);
    expect(table[name]?.reply?.allows(reply.body) ?? true, reply.text).toBe(true);
    if (!name.endsWith('/api/me')) expect(reply.text).not.toContain('@example.com');
    return reply.body;
  }

  return { send, ok };
}
