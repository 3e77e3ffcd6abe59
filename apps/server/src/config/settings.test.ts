import { expect, it } from 'vitest';
import { readSettings } from './settings.ts';

it('is local and trusts no proxy unless told otherwise, and reads blank values as not set', () => {
  expect(readSettings({ PORT: '', SMTP_URL: '', HOME: '/home' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    trustedProxies: 0,
    devOrigin: undefined,
    editorEmails: [],
  });
});

it('cleans addresses', () => {
  const env = { PUBLIC_URL: 'https://Tidy.example/', EDITOR_EMAILS: 'A@b.co, c@d.co' };
  expect(readSettings(env)).toMatchObject({
    publicUrl: 'https://tidy.example',
    editorEmails: ['a@b.co', 'c@d.co'],
  });
});

it.each([
  ['PORT', '70000', 'PORT must be a whole number from 0 to 65535, not "70000".'],
  ['TRUST_PROXY', 'true', 'TRUST_PROXY must be a whole number from 0 to 10, not "true".'],
  ['PUBLIC_URL', 'tidy.example', 'PUBLIC_URL must be an address without a path'],
  ['DEV_ORIGIN', 'http://localhost/app', 'DEV_ORIGIN must be an address without a path'],
  ['DATABASE_URL', 'mysql://me:secret@db', /^DATABASE_URL must look like (?!.*secret)/],
  ['EDITOR_EMAILS', 'a@b.co,nobody', 'EDITOR_EMAILS must list e-mail addresses, and "nobody"'],
  ['SMTP_URL', 'https://me:secret@mail', /^SMTP_URL must look like(?!.*secret)/],
  ['SMTP_URL', 'smtp://me:secret%@mail', /^SMTP_URL must look like.*percent-encoded/],
  ['SMTP_URL', 'smtp://mail?ignoreTLS=true', /^SMTP_URL must look like/],
  ['SMTP_URL', 'smtp://me:secret@mail', /^MAIL_FROM must name the address/],
  ['MAIL_FROM', 'Tidy <nobody>', /^MAIL_FROM must be an e-mail address/],
  ['IOS_APP_IDS', 'app.example', /^IOS_APP_IDS must list ids such as/],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD', /^ANDROID_CERT_FINGERPRINTS must list SHA-256/],
  ['LOG_LEVEL', 'loud', /^LOG_LEVEL must be .*"debug"/],
])('refuses %s=%s and names the cause', (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(message);
});
