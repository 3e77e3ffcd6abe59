import { expect, it } from 'vitest';
import { DAY } from '../../durations.ts';
import { newSubscription } from '../../services/push/testing/browser.ts';
import { newMember } from '../../testing/community.ts';
import { addPhone } from '../../testing/devices.ts';
import { signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { loadVapidKeys } from './vapid-keys.ts';

const server = await startTestServer();
const fan = await newMember(server, 'Fan');

async function author() {
  const member = await newMember(server);
  const { id } = await member.post();
  return { ...member, getsComment: () => fan.comment(id), phone: await addPhone(server, member) };
}

it('sends nothing to a phone on which its user has signed out and another has signed in', async () => {
  const ada = await author();
  await ada.ok('DELETE /api/sessions/current');
  await addPhone(server, await newMember(server), ada.phone.token);
  await ada.getsComment();
  expect(await ada.phone.received()).toEqual([]);
});

it('moves a token that is registered again, without what was waiting for it', async () => {
  const [ada, ben] = [await author(), await author()];
  await ada.getsComment();
  await server.runJob('push-web');
  await addPhone(server, ben, ada.phone.token.toUpperCase());
  await ada.getsComment();
  const { postId } = await ben.getsComment();
  expect(await ada.phone.received()).toMatchObject([{ data: { refId: postId } }]);
  expect(await ben.phone.received()).toEqual([]);
});

it('leaves one owner when sessions register a token at the same time', async () => {
  const sessions = [await signIn(server), await signIn(server), await signIn(server)];
  const token = 'cd'.repeat(32);
  await Promise.all([...sessions, ...sessions].map((each) => addPhone(server, each, token)));
  expect(await server.rows('SELECT FROM device_tokens WHERE token = $1', token)).toHaveLength(1);
});

it("pushes to each of a member's sessions, and stops for the one that asks", async () => {
  const ada = await author();
  const tablet = await addPhone(server, await signIn(server, ada.email));
  await ada.getsComment();
  expect(await ada.phone.received()).toHaveLength(1);
  await ada.ok('DELETE /api/device-token');
  await ada.getsComment();
  expect(await ada.phone.received()).toHaveLength(1);
  expect(await tablet.received()).toHaveLength(2);
});

it("pushes to a browser's subscription and an Android token", async () => {
  const ada = await author();
  const { subscription } = newSubscription();
  const token = 'dXJ-9:APA91b_'.repeat(10);
  await ada.ok('PUT /api/device-token', '', { platform: 'web', subscription });
  const body = { platform: 'android', token };
  await server.call('PUT /api/device-token', { ...(await signIn(server, ada.email)), body });
  await ada.getsComment();
  for (const job of ['push-web', 'push-android']) await server.runJob(job);
  expect(server.pushes.slice(-2).map(({ to }) => to)).toEqual([
    { platform: 'web', token: subscription.endpoint, keys: subscription.keys },
    { ...body, keys: null },
  ]);
});

const web = (change: object) => ({
  platform: 'web',
  subscription: { ...newSubscription().subscription, ...change },
});

it.each([
  ['platform', { platform: 'pager', token: 'ab'.repeat(32) }],
  ['token', { platform: 'ios', token: '../'.repeat(30) }],
  ['token', { platform: 'android', token: '' }],
  ['token', { platform: 'android', token: 'a'.repeat(2001) }],
  [
    'subscription.keys.p256dh',
    web({ keys: { p256dh: `B${'A'.repeat(86)}`, auth: 'A'.repeat(22) } }),
  ],
  ...[
    'http://fcm.googleapis.com/a',
    'https://fcm.googleapis.com:8443/a',
    'https://fcm.googleapis.com.example.org/a',
    'https://fcm.googleapis.com@example.org/a',
    'https://user@fcm.googleapis.com/a',
    'https://notpush.apple.com/a',
    'https://127.0.0.1/a',
  ].map((endpoint) => ['subscription.endpoint', web({ endpoint })]),
])('refuses a wrong %s, case %#', async (field, body) => {
  const reply = await fan.send('PUT /api/device-token', '', body).expect(400);
  expect(reply.body.error).toMatchObject({ code: 'invalid_input', field });
});

it('gives all servers the same Web Push keys', async () => {
  const [first, second] = await Promise.all([loadVapidKeys(server.db), loadVapidKeys(server.db)]);
  expect(second).toEqual(first);
  expect(Object.values(first).map((key) => Buffer.from(key, 'base64url').length)).toEqual([65, 32]);
});

it('sends nothing to a session that has run out', async () => {
  const ada = await author();
  server.advance(89 * DAY);
  await fan.ok('GET /api/me');
  server.advance(2 * DAY);
  await ada.getsComment();
  expect(await ada.phone.received()).toEqual([]);
});
