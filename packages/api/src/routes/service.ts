import { type } from 'arktype';
import type { RouteTable } from './route.ts';

export const serviceRoutes = {
  'GET /health': {
    summary: 'Tell whether the server is alive',
    access: 'public',
    reply: type({ status: "'ok'" }),
  },
  'GET /api/editor/status': {
    summary: "Run the server's checks, and get what each found, in English",
    access: 'editor',
    reply: type({
      version: 'string',
      checks: type({
        name: "'settings' | 'proxy' | 'database' | 'media' | 'mail' | 'push' | 'backups' | 'jobs'",
        verdict: "'ok' | 'note' | 'fail'",
        found: 'string',
        advice: 'string[]',
      }).array(),
    }),
  },
  'GET /ready': {
    summary:
      'Tell whether to send this server requests: its database answers and it is not stopping',
    access: 'public',
    reply: type({ status: "'ok'" }),
  },
  'GET /config': {
    summary: "Get the flags that override the app's bundled ones, and the key for Web Push",
    access: 'public',
    reply: type({
      flags: { 'everyoneFeed?': 'boolean', 'content?': 'boolean' },
      /** What a browser subscribes with: its `applicationServerKey`, in base64url. */
      'vapidPublicKey?': 'string',
      /** There when only invited or listed addresses can make an account. */
      'signUpClosed?': 'boolean',
    }),
  },
} satisfies RouteTable;
