import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { newFolder, removeFolder } from '../../testing/temp-folder.ts';
import { createPusher } from './gateways.ts';
import { readPushSettings } from './settings.ts';
import { newSigningKey, reminderTo } from './testing/stand-in.ts';

const folder = newFolder();
afterAll(() => removeFolder(folder));

function file(name: string, content: string) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const [ec, rsa] = [newSigningKey('ec').pem, newSigningKey('rsa').pem];
const account = { project_id: 'tidy', client_email: 'pusher@example.org', private_key: rsa };
const apple = {
  APNS_KEY_FILE: file('apple.p8', ec),
  APNS_KEY_ID: 'KEY1',
  APNS_TEAM_ID: 'TEAM1',
  APNS_BUNDLE_ID: 'org.example.tidy',
};
const google = { FCM_KEY_FILE: file('google.json', JSON.stringify(account)) };

function start(env: Record<string, string>) {
  const lines: string[] = [];
  const pusher = createPusher(readPushSettings(env), {
    vapid: { publicKey: '', privateKey: '' },
    publicUrl: 'http://tidy.test',
    clock: () => 0,
    print: (line) => lines.push(line),
  });
  return { pusher, lines };
}

it("reads both gateways' credentials, and then has nothing to say", () => {
  expect(readPushSettings({ ...apple, ...google, APNS_SANDBOX: 'on' })).toEqual({
    apns: { key: ec, keyId: 'KEY1', teamId: 'TEAM1', bundleId: 'org.example.tidy', sandbox: true },
    fcm: { key: rsa, projectId: 'tidy', email: 'pusher@example.org' },
    webPush: true,
  });
  expect(start({ ...apple, ...google }).lines).toEqual([]);
});

it.each([
  [{ ...apple, APNS_TEAM_ID: '' }, 'Pushes to iOS also need APNS_TEAM_ID.'],
  [{ ...apple, APNS_KEY_FILE: join(folder, 'none') }, 'cannot be read (ENOENT)'],
  [{ ...apple, APNS_KEY_FILE: google.FCM_KEY_FILE }, "must be Apple's .p8 key"],
  [{ FCM_KEY_FILE: apple.APNS_KEY_FILE }, "must be a service account's JSON key"],
  [{ WEB_PUSH: 'yes' }, 'WEB_PUSH must be "off" or "on"'],
])('names what is wrong with the settings, case %#', (env, message) => {
  expect(() => readPushSettings(env)).toThrow(message);
});

it('says once which gateway is missing, and prints its pushes without the token', async () => {
  const { pusher, lines } = start(google);
  const { to, ...shown } = reminderTo({ platform: 'ios', token: 'abc', keys: null });
  expect(await pusher.send({ to, ...shown })).toEqual({ status: 'sent' });
  expect(lines).toEqual([
    'Pushes are only printed here for iOS (APNS_KEY_FILE is not set).',
    `Push for ba7816bf: ${JSON.stringify(shown)}`,
  ]);
});
