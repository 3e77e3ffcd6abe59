import { expect, it, onTestFinished } from 'vitest';
import { MINUTE } from '../../durations.ts';
import { createApnsPusher } from './apns.ts';
import {
  http2StandIn,
  newSigningKey,
  readJwt,
  reminderTo,
  type Reply,
} from './testing/stand-in.ts';

const { pem: key, publicKey } = newSigningKey('ec');
const credentials = {
  key,
  keyId: 'KEY1',
  teamId: 'TEAM1',
  bundleId: 'org.example.tidy',
  sandbox: false,
};
const message = reminderTo({ platform: 'ios', token: 'ab'.repeat(32), keys: null });
const error = (status: number, reason: string, more = {}) => ({
  status,
  json: { reason, ...more },
});

async function apple(replies: Reply[], options = {}) {
  const standIn = await http2StandIn(() => replies.shift() ?? { status: 200 });
  const connection = { ...standIn.connection, requestTimeout: 20_000, ...options };
  const pusher = createApnsPusher(credentials, connection, () => 1_000_000);
  onTestFinished(() => pusher.close());
  return { ...standIn, send: () => pusher.send(message) };
}

it('sends signed alerts over one connection', async () => {
  const { send, requests, sockets } = await apple([]);
  expect([await send(), await send()]).toEqual([{ status: 'sent' }, { status: 'sent' }]);
  expect(sockets).toHaveLength(1);

  const [{ path, headers, body }] = requests;
  expect(path).toBe(`/3/device/${message.to.token}`);
  expect(headers).toMatchObject({
    'apns-topic': 'org.example.tidy',
    'apns-push-type': 'alert',
    'apns-collapse-id': message.data.notificationId,
    'apns-expiration': '44200',
  });
  expect(readJwt(headers.authorization.replace('bearer ', ''), publicKey)).toMatchObject({
    alg: 'ES256',
    kid: 'KEY1',
    iss: 'TEAM1',
  });
  expect(JSON.parse(body.toString())).toEqual({
    aps: { alert: { title: message.title, body: message.body }, sound: 'default' },
    body: message.data,
  });
});

it.each([
  [error(410, 'Unregistered', { timestamp: 1234 }), { status: 'unregistered', since: 1234 }],
  [error(410, 'ExpiredToken'), { status: 'unregistered' }],
  [error(400, 'BadDeviceToken'), { status: 'refused', reason: 'BadDeviceToken' }],
  [error(403, 'InvalidProviderToken'), { status: 'refused' }],
  [error(413, 'PayloadTooLarge'), { status: 'refused' }],
  [error(429, 'TooManyRequests'), { status: 'failed', wait: MINUTE }],
  [error(500, 'InternalServerError'), { status: 'failed', wait: 15 * MINUTE }],
  [error(503, 'Shutdown'), { status: 'failed', wait: 15 * MINUTE }],
])('reads the reply %j, and does not resend by itself', async (reply, outcome) => {
  const { send, requests } = await apple([reply]);
  expect(await send()).toMatchObject(outcome);
  expect(requests).toHaveLength(1);
});

it('signs anew after its JWT has expired', async () => {
  const { send, requests } = await apple([error(403, 'ExpiredProviderToken')]);
  expect([await send(), await send()]).toMatchObject([{ status: 'failed' }, { status: 'sent' }]);
  expect(requests[1].headers.authorization).not.toBe(requests[0].headers.authorization);
});

it.each(['stall', 'die'] as const)('connects anew when the gateway does %s', async (fault) => {
  const { send, sockets } = await apple([fault], { requestTimeout: 2000 });
  expect([await send(), await send()]).toMatchObject([{ status: 'failed' }, { status: 'sent' }]);
  expect(sockets).toHaveLength(2);
});

it('fails for now when the gateway is down, or its certificate is not trusted', async () => {
  const [down, impostor] = [await apple([]), await apple([], { ca: undefined })];
  down.stop();
  expect([await down.send(), await impostor.send()]).toMatchObject([
    { status: 'failed' },
    { status: 'failed' },
  ]);
  expect(impostor.requests).toEqual([]);
});
