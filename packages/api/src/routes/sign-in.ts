import { type } from 'arktype';
import { CODE_LENGTH } from '@tidy/domain';
import { email } from '@tidy/domain/schemas';
import { user } from './account.ts';
import type { RouteTable } from './route.ts';

const linkToken = type('1 <= string <= 200');

const code = type.string.narrow(
  (value, context) =>
    (value.length === CODE_LENGTH && /^\d+$/.test(value)) ||
    context.reject({ message: `must be ${CODE_LENGTH} digits` }),
);

export const signInRoutes = {
  'POST /api/sign-in': {
    summary: 'Mail a sign-in link and code. Known and unknown addresses get the same reply',
    access: 'public',
    body: type({ '+': 'reject', email }),
  },
  'POST /api/sign-in/link': {
    summary: 'Tell whose a sign-in link is, without spending it',
    access: 'public',
    body: type({ '+': 'reject', linkToken }),
    reply: type({ email: 'string' }),
  },
  'POST /api/sessions': {
    summary: 'Trade a code or a link for a session',
    access: 'public',
    body: type({ '+': 'reject', email, code }).or({ '+': 'reject', linkToken }),
    reply: type({ token: 'string', user }),
  },
  'DELETE /api/sessions/current': { summary: 'End this session', access: 'member' },
} satisfies RouteTable;
