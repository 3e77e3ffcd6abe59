import { stringThat } from '@tidy/domain/schemas';
import { type } from 'arktype';
import type { RouteTable } from './route.ts';

const LONGEST_VALUE = 2048;

const shaped = (pattern: RegExp, message: string) =>
  stringThat((value) => pattern.test(value), message, LONGEST_VALUE);

/** As a browser's `PushSubscription.toJSON()` gives it. */
const subscription = type({
  '+': 'reject',
  endpoint: shaped(/^https:\/\/[\w.~:/?@!$&*+,;=%-]{1,2000}$/, 'must be an https address'),
  'expirationTime?': 'number | null',
  keys: {
    '+': 'reject',
    p256dh: shaped(/^[\w-]{87}$/, 'must be 65 bytes in base64url'),
    auth: shaped(/^[\w-]{22}$/, 'must be 16 bytes in base64url'),
  },
});

const deviceToken = type.or(
  {
    '+': 'reject',
    platform: "'ios'",
    token: shaped(/^([\da-f]{2}){32,200}$/i, 'must be an APNs device token, in hexadecimal'),
  },
  {
    '+': 'reject',
    platform: "'android'",
    token: shaped(/^[\w:.-]{20,2000}$/, 'must be an FCM registration token'),
  },
  { '+': 'reject', platform: "'web'", subscription },
);

export const pushRoutes = {
  'PUT /api/device-token': {
    summary: "Set this session's one push token. Another session that has the same loses it",
    access: 'member',
    body: deviceToken,
  },
  'DELETE /api/device-token': { summary: 'Stop pushes to this session', access: 'member' },
} satisfies RouteTable;
