import { createPublicKey } from 'node:crypto';
import { expect, it } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { SECOND } from '../../durations.ts';
import { newSubscription } from './testing/browser.ts';
import { httpStandIn, readJwt, reminderTo, type Reply } from './testing/stand-in.ts';
import { createWebPusher } from './web-push.ts';

const vapid = generateVAPIDKeys();
const { subscription, decrypt } = newSubscription();
const message = reminderTo({
  platform: 'web',
  token: subscription.endpoint,
  keys: subscription.keys,
});

async function pushService(
  replies: Reply[],
  { timeout = 20_000, url = 'https://tidy.example' } = {},
) {
  const standIn = await httpStandIn(() => replies.shift() ?? { status: 201 }, timeout);
  const pusher = createWebPusher(vapid, url, standIn.transport);
  return { ...standIn, send: (to = message.to) => pusher.send({ ...message, to }) };
}

function keyFrom(point: string) {
  const bytes = Buffer.from(point, 'base64url');
  const [x, y] = [1, 33].map((from) => bytes.toString('base64url', from, from + 32));
  return createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
}

it.each([
  ['https://tidy.example', 'https://tidy.example'],
  ['http://localhost:3000', 'mailto:nobody@example.com'],
])('sends from %s a signed push that only the browser can read', async (url, sub) => {
  const { send, requests } = await pushService([], { url });
  expect(await send()).toEqual({ status: 'sent' });

  const [{ path, headers, body }] = requests;
  expect(`https:/${path}`).toBe(subscription.endpoint);
  expect(headers).toMatchObject({
    'content-encoding': 'aes128gcm',
    ttl: '43200',
    topic: '5f0c6a1e7b524c0d9a330e6f1d2c3b4a',
  });
  const [, jwt, key] = /^vapid t=(\S+), k=(\S+)$/.exec(headers.authorization);
  expect(key).toBe(vapid.publicKey);
  expect(readJwt(jwt, keyFrom(key))).toMatchObject({
    aud: new URL(subscription.endpoint).origin,
    sub,
  });
  expect(decrypt(body)).toEqual({ title: message.title, body: message.body, data: message.data });
});

it.each([
  [{ status: 404 }, { status: 'unregistered' }],
  [{ status: 410 }, { status: 'unregistered' }],
  [{ status: 403 }, { status: 'refused', reason: '403' }],
  [{ status: 413 }, { status: 'refused' }],
  [{ status: 307, headers: { Location: '/elsewhere' } }, { status: 'refused' }],
  [
    { status: 429, headers: { 'Retry-After': '120' } },
    { status: 'failed', wait: 120 * SECOND },
  ],
  [{ status: 503 }, { status: 'failed' }],
])('reads the reply %j, and asks no further', async (reply, outcome) => {
  const { send, requests } = await pushService([reply]);
  expect(await send()).toMatchObject(outcome);
  expect(requests).toHaveLength(1);
});

it.each(['stall', 'die'] as const)('recovers after the service does %s', async (fault) => {
  const { send } = await pushService([fault], { timeout: 2000 });
  expect([await send(), await send()]).toMatchObject([{ status: 'failed' }, { status: 'sent' }]);
});

it('fails for now when the service is down', async () => {
  const { send, stop } = await pushService([]);
  stop();
  expect(await send()).toMatchObject({
    status: 'failed',
    reason: expect.stringContaining('ECONNREFUSED'),
  });
});

it('calls no stored endpoint that is not at a push service', async () => {
  const { send, requests } = await pushService([]);
  expect(await send({ ...message.to, token: 'https://example.org/push' })).toMatchObject({
    status: 'refused',
  });
  expect(requests).toEqual([]);
});
