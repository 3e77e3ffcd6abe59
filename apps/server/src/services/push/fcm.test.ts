import { expect, it } from 'vitest';
import { MINUTE, SECOND } from '../../durations.ts';
import { createFcmPusher } from './fcm.ts';
import { httpStandIn, newSigningKey, readJwt, reminderTo, type Reply } from './testing/stand-in.ts';

const { pem: key, publicKey } = newSigningKey('rsa');
const credentials = { key, projectId: 'tidy', email: 'pusher@example.org' };
const message = reminderTo({ platform: 'android', token: 'device:token', keys: null });
const TOKEN_PATH = '/oauth2.googleapis.com/token';
const GRANTED = { status: 200, json: { access_token: 'granted', expires_in: 3600 } };

function error(code: number, status: string, errorCode?: string) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status: code, json: { error: { code, status, details: errorCode && details } } };
}

async function google(replies: Reply[], { grants = [] as Reply[], timeout = 20_000 } = {}) {
  const standIn = await httpStandIn(
    ({ path }) =>
      path === TOKEN_PATH
        ? (grants.shift() ?? GRANTED)
        : (replies.shift() ?? { status: 200, json: { name: 'projects/tidy/messages/1' } }),
    timeout,
  );
  const pusher = createFcmPusher(credentials, standIn.transport);
  return { ...standIn, send: () => pusher.send(message) };
}

it('signs in once as the service account, and sends only strings as data', async () => {
  const { send, requests } = await google([]);
  expect([await send(), await send()]).toEqual([{ status: 'sent' }, { status: 'sent' }]);

  const sendPath = '/fcm.googleapis.com/v1/projects/tidy/messages:send';
  expect(requests.map(({ path }) => path)).toEqual([TOKEN_PATH, sendPath, sendPath]);
  const [grant, { headers, body }] = requests;
  expect(
    readJwt(new URLSearchParams(grant.body.toString()).get('assertion'), publicKey),
  ).toMatchObject({
    iss: credentials.email,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
  expect(headers.authorization).toBe('Bearer granted');
  const { notificationId } = message.data;
  expect(JSON.parse(body.toString()).message).toEqual({
    token: 'device:token',
    notification: { title: message.title, body: message.body },
    data: { kind: 'reminder', notificationId },
    android: { ttl: '43200s', notification: { channel_id: 'default', tag: notificationId } },
  });
});

it.each([
  [error(404, 'NOT_FOUND', 'UNREGISTERED'), { status: 'unregistered' }],
  [error(404, 'NOT_FOUND'), { status: 'refused', reason: '404 NOT_FOUND' }],
  [error(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT'), { status: 'refused' }],
  [error(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH'), { reason: '403 SENDER_ID_MISMATCH' }],
  [error(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'), { status: 'failed', wait: MINUTE }],
  [{ ...error(503, 'UNAVAILABLE'), headers: { 'Retry-After': '90' } }, { wait: 90 * SECOND }],
  [{ status: 502 }, { status: 'failed' }],
])('reads the reply %j', async (reply, outcome) => {
  expect(await (await google([reply])).send()).toMatchObject(outcome);
});

it.each(['stall', 'die'] as const)('recovers after the gateway does %s', async (fault) => {
  const { send } = await google([fault], { timeout: 2000 });
  expect([await send(), await send()]).toMatchObject([{ status: 'failed' }, { status: 'sent' }]);
});

it.each([{ status: 400, json: { error: 'invalid_grant' } }, 'stall'] as const)(
  'keeps the push for later when signing in meets %j',
  async (fault) => {
    const grants = Array(5).fill(fault);
    const { send } = await google([], { grants, timeout: 2000 });
    expect(await send()).toMatchObject({ status: 'failed' });
    grants.length = 0;
    expect(await send()).toEqual({ status: 'sent' });
  },
);
