import { type } from 'arktype';
import { email } from '@tidy/domain/schemas';
import { user } from './account.ts';
import { idParams, type RouteTable } from './route.ts';
import { code } from './sign-in.ts';

const device = type({
  id: 'string',
  /** Null when neither the app nor its user agent named the device. */
  label: 'string | null',
  current: 'boolean',
  createdAt: 'string',
  /** Right to within an hour. */
  lastUsedAt: 'string',
});

const unsubscribe = {
  access: 'public',
  query: type({ token: 'string <= 200' }),
  document: 'text/html',
} as const;

export const accountControlRoutes = {
  'DELETE /api/me': {
    summary: 'Delete the account. Its tokens get `account_deleted` from then on',
    access: 'member',
  },
  'GET /api/accounts/:id/state': {
    summary:
      'Tell a signed-out device whether its account exists, was deleted, or is missing since a restore',
    access: 'public',
    params: idParams,
    reply: type({
      state: type("'exists' | 'deleted' | 'missing'").configure({ default: 'exists' }),
    }),
  },
  'POST /api/me/address': {
    summary: 'Mail a code to a new address. Known and unknown addresses get the same reply',
    access: 'member',
    body: type({ '+': 'reject', email }),
  },
  'POST /api/me/address/confirmation': {
    summary: 'Move the account to the address that was last sent a code, and tell the old one',
    access: 'member',
    body: type({ '+': 'reject', code }),
    reply: user,
  },
  'POST /api/me/export': {
    summary: "Get a URL that downloads all of the user's data for 10 to 20 minutes",
    access: 'member',
    reply: type({ url: 'string' }),
  },
  'GET /api/export': {
    summary: "Download all of a user's data",
    access: 'signed',
    document: 'application/zip',
  },
  'GET /api/sessions': {
    summary: 'List the signed-in devices: this one, and then the others by their last use',
    access: 'member',
    reply: type({ items: device.array() }),
  },

  'DELETE /api/sessions/others': { summary: 'Sign all other devices out', access: 'member' },
  'DELETE /api/sessions/:id': {
    summary: 'Sign one device out',
    access: 'member',
    params: idParams,
  },
  'GET /api/unsubscribe': { ...unsubscribe, summary: 'Show a button that stops the weekly mail' },
  'POST /api/unsubscribe': { ...unsubscribe, summary: 'Stop the weekly mail, in one click' },
} satisfies RouteTable;
