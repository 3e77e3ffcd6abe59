import { type } from 'arktype';
import type { RouteTable } from './route.ts';

export const serviceRoutes = {
  'GET /health': {
    summary: 'Tell whether the server and its database answer',
    access: 'public',
    reply: type({ status: "'ok'" }),
  },
  'GET /config': {
    summary: "Get the flags that override the app's bundled ones",
    access: 'public',
    reply: type({ flags: { 'everyoneFeed?': 'boolean', 'content?': 'boolean' } }),
  },
} satisfies RouteTable;
