import { resolve } from 'node:path';
import { cleanEmail, isEmail } from '@tidy/domain/email';
import { email, language } from '@tidy/domain/schemas';
import { SOURCE_LANGUAGE, type Language } from '@tidy/domain/languages';
import { type } from 'arktype';
import { sender, smtpUrl, type Sender, type SmtpServer } from '../services/mail/smtp-settings.ts';
import { CONSOLE_FOLDER, WEB_APP_FOLDER } from '../shipped-folders.ts';
import { parseSettings, wholeNumber } from './parse-settings.ts';
import { readScalingSettings, type ScalingSettings } from './scaling-settings.ts';
import { StartupError } from './startup-error.ts';

const origin = type('string')
  .narrow((text, ctx) => {
    const url = URL.parse(text);
    return (
      (url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) ||
      ctx.reject({ message: 'must be an address without a path, such as https://tidy.example' })
    );
  })
  .pipe((text) => new URL(text).origin);

// The message leaves the value out, because it holds a password.
const databaseUrl = type('string').narrow(
  (text, ctx) =>
    /^postgres(ql)?:\/\//.test(text) ||
    ctx.reject({ message: 'must look like postgres://user:password@host:5432/database' }),
);

const listOf = (pattern: RegExp, example: string) =>
  type('string')
    .pipe((text) => text.split(/[\s,]+/).filter(Boolean))
    .narrow((entries, ctx) => {
      const wrong = entries.find((entry) => !pattern.test(entry));
      return !wrong || ctx.reject({ message: `must list ${example}, and "${wrong}" is none` });
    });

const addressList = listOf(/^[^@]+@[^@]+$/, 'e-mail addresses');
const iosAppIds = listOf(/^[A-Z\d]{10}(\.[\w-]+)+$/, 'ids such as ABCDE12345.app.example');
const fingerprints = listOf(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i, 'SHA-256 fingerprints with colons');

// `invitation` is the empty list, since an invitation admits its guest under any list.
const signUp = type('string').pipe((text, ctx) => {
  if (text === 'open') return text;
  const entries = text === 'invitation' ? [] : text.split(/[\s,]+/).filter(Boolean);
  const listed = entries.map((entry) => cleanEmail(entry.includes('@') ? entry : `@${entry}`));
  const wrong = listed.findIndex((entry) => !isEmail(entry.replace(/^@/, 'anyone@')));
  const message = `must be open, invitation, or a list of addresses and domains, and "${entries[wrong]}" is none`;
  return wrong < 0 ? listed : ctx.error({ message });
});

const parseEnvironment = type({
  PORT: wholeNumber(0, 65_535).default('3000'),
  HOST: 'string = "127.0.0.1"',
  DATA_DIR: 'string = "data"',
  'DATABASE_URL?': databaseUrl,
  'PUBLIC_URL?': origin,
  'DEV_ORIGIN?': origin,
  'WEB_DIR?': 'string',
  'CONSOLE_DIR?': 'string',
  'SMTP_URL?': smtpUrl,
  'MAIL_FROM?': sender,
  'CONTACT_EMAIL?': email,
  CONTENT_LANGUAGE: language.default(SOURCE_LANGUAGE),
  'PAGES_DIR?': 'string',
  IOS_APP_IDS: iosAppIds.default(''),
  ANDROID_PACKAGE: 'string = "app.hometidying.organizer"',
  ANDROID_CERT_FINGERPRINTS: fingerprints.default(''),
  EDITOR_EMAILS: addressList.default(''),
  SIGN_UP: signUp.default('open'),
  TRUST_PROXY: wholeNumber(0, 10).default('0'),
  SIGN_IN_LIMIT_PER_IP: wholeNumber(1, 1_000_000_000).default('1000'),
  PHOTO_QUOTA_MB: wholeNumber(1, 1_000_000_000).default('5000'),
  DAILY_BACKUPS: wholeNumber(0, 28).default('3'),
  DISK_RESERVE_MB: wholeNumber(0, 1_000_000_000).default('200'),
  SLOW_BURSTS: "'on' | 'off' = 'on'",
  FLAG_EVERYONE_FEED: "'on' | 'off' = 'on'",
  FLAG_CONTENT: "'on' | 'off' = 'on'",
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' | 'silent' = 'info'",
});

export interface Settings extends ScalingSettings {
  port: number;
  host: string;
  dataDir: string;
  webDir: string;
  consoleDir: string;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  devOrigin: string | undefined;
  smtp: { server: SmtpServer; from: Sender } | undefined;
  contactEmail: string | undefined;
  contentLanguage: Language;
  pagesDir: string;
  appLinks: { iosAppIds: string[]; androidPackage: string; androidFingerprints: string[] };
  editorEmails: string[];
  /** Unless it is open, the addresses and `@domains` that need no invitation. */
  signUp: 'open' | string[];
  trustedProxies: number;
  signInLimitPerIp: number;
  photoQuotaBytes: number;
  diskReserveBytes: number;
  dailyBackups: number;
  slowBursts: boolean;
  flags: { everyoneFeed: boolean; content: boolean };
  logLevel: string;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const env = parseSettings(parseEnvironment, environment);
  if (env.SMTP_URL && !env.MAIL_FROM) {
    throw new StartupError(
      'MAIL_FROM must name the address that mails come from, since SMTP_URL is set.',
    );
  }
  return {
    ...readScalingSettings(environment),
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    webDir: resolve(env.WEB_DIR ?? WEB_APP_FOLDER),
    consoleDir: resolve(env.CONSOLE_DIR ?? CONSOLE_FOLDER),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    devOrigin: env.DEV_ORIGIN,
    smtp: env.SMTP_URL && env.MAIL_FROM && { server: env.SMTP_URL, from: env.MAIL_FROM },
    contactEmail: env.CONTACT_EMAIL,
    contentLanguage: env.CONTENT_LANGUAGE,
    pagesDir: resolve(env.PAGES_DIR ?? resolve(env.DATA_DIR, 'pages')),
    appLinks: {
      iosAppIds: env.IOS_APP_IDS,
      androidPackage: env.ANDROID_PACKAGE,
      androidFingerprints: env.ANDROID_CERT_FINGERPRINTS.map((print) => print.toUpperCase()),
    },
    editorEmails: env.EDITOR_EMAILS.map(cleanEmail),
    signUp: env.SIGN_UP,
    trustedProxies: env.TRUST_PROXY,
    signInLimitPerIp: env.SIGN_IN_LIMIT_PER_IP,
    photoQuotaBytes: env.PHOTO_QUOTA_MB * 1e6,
    dailyBackups: env.DAILY_BACKUPS,
    diskReserveBytes: env.DISK_RESERVE_MB * 1e6,
    slowBursts: env.SLOW_BURSTS === 'on',
    flags: { everyoneFeed: env.FLAG_EVERYONE_FEED === 'on', content: env.FLAG_CONTENT === 'on' },
    logLevel: env.LOG_LEVEL,
  };
}
