import { type } from 'arktype';
import { CODE_LENGTH, isSignInTarget, MAX_TARGET_LENGTH, textRules } from '@tidy/domain';
import { email, language, stringThat, text } from '@tidy/domain/schemas';
import { user } from './account.ts';
import type { RouteTable } from './route.ts';

const linkToken = type('1 <= string <= 200');

export const code = stringThat(
  (value) => value.length === CODE_LENGTH && /^\d+$/.test(value),
  `must be ${CODE_LENGTH} digits`,
);

/** Where the link leads after signing in. An invitation there also admits a newcomer. */
const target = stringThat(isSignInTarget, 'must be a path in the app, such as /plan').atMostLength(
  MAX_TARGET_LENGTH,
);

type Proof = { deviceLabel?: string } & (
  { email: string; code: string; linkToken?: never } | { linkToken: string }
);

// Not a union of two objects, whose error could not say which field is wrong.
const proof = type({
  '+': 'reject',
  'email?': email,
  'code?': code,
  'linkToken?': linkToken,
  /** What the list of signed-in devices calls this one. Without it, the user agent says. */
  'deviceLabel?': text(textRules.deviceLabel),
}).narrow(
  (body, context): body is Proof =>
    ['email', 'code'].every((key) => key in body !== 'linkToken' in body) ||
    context.reject({ message: 'must hold either email and code, or linkToken' }),
);

export const signInRoutes = {
  'POST /api/sign-in': {
    summary: 'Mail a sign-in link and code. Known and unknown addresses get the same reply',
    access: 'public',
    body: type({
      '+': 'reject',
      email,
      'opens?': "'app' | 'console'",
      'language?': language,
      'target?': target,
    }),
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
    body: proof,
    reply: type({ token: 'string', user }),
  },
  'DELETE /api/sessions/current': { summary: 'End this session', access: 'member' },
} satisfies RouteTable;
