import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { spawnServer } from '../testing/server-process.ts';
import { tempFolder } from '../testing/temp-folder.ts';
import { requireSafeAddress } from './public-address.ts';
import { readSettings } from './settings.ts';

const printing = readSettings({});
const mailing = readSettings({ SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'a@tidy.example' });

it.each([
  'localhost:3000',
  '127.0.0.1',
  '[::1]',
  '192.168.1.20:3000',
  '10.0.0.2',
  '172.31.0.2',
  '100.101.102.103',
  '[fd00::2]',
  'attic',
  'attic.local',
  'attic.lan.',
  'attic.home.arpa',
])('lets %s do without HTTPS and mail', (host) => {
  expect(() => requireSafeAddress(`http://${host}`, printing)).not.toThrow();
});

it.each([
  'tidy.example',
  'localhost.tidy.example',
  '192.168.1.20.tidy.example',
  'tidy.mylan',
  '172.32.0.2',
  '203.0.113.7',
  '[2001:db8::7]',
  '[::ffff:203.0.113.7]',
])('asks for both HTTPS and mail at %s', (host) => {
  expect(() => requireSafeAddress(`http://${host}`, mailing)).toThrow(/TLS proxy.*to 1\.$/);
  expect(() => requireSafeAddress(`https://${host}`, printing)).toThrow(/address\. Without mail/);
  expect(() => requireSafeAddress(`https://${host}`, mailing)).not.toThrow();
});

it('refuses to start with both mends, before it has written anything', async () => {
  const DATA_DIR = join(tempFolder(), 'data');
  expect(await spawnServer({ DATA_DIR, PUBLIC_URL: 'http://tidy.example' }).ended).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^http:\/\/tidy.example is a public.*https:.*SMTP_URL.*\n$/),
  });
  expect(existsSync(DATA_DIR)).toBe(false);
});
