import { resolve } from 'node:path';
import { type } from 'arktype';
import { StartupError } from './startup-error.ts';

const wholeNumber = (min: number, max: number) =>
  type('string')
    .narrow(
      (text, ctx) =>
        (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) ||
        ctx.reject({ message: `must be a whole number from ${min} to ${max}, not "${text}"` }),
    )
    .pipe(Number);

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

const addressList = type('string')
  .pipe((text) =>
    text
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .narrow((addresses, ctx) => {
    const wrong = addresses.find((address) => !/^[^@]+@[^@]+$/.test(address));
    return !wrong || ctx.reject({ message: `must list e-mail addresses, and "${wrong}" is none` });
  });

const unsupported = type('string').narrow((_, ctx) =>
  ctx.reject({ message: 'is not supported yet. Unset it, and sign-in mails are printed here' }),
);

const parseEnvironment = type({
  PORT: wholeNumber(0, 65_535).default('3000'),
  HOST: 'string = "127.0.0.1"',
  DATA_DIR: 'string = "data"',
  'DATABASE_URL?': databaseUrl,
  'PUBLIC_URL?': origin,
  'DEV_ORIGIN?': origin,
  'WEB_DIR?': 'string',
  'CONSOLE_DIR?': 'string',
  'SMTP_URL?': unsupported,
  EDITOR_EMAILS: addressList.default(''),
  TRUST_PROXY: wholeNumber(0, 10).default('0'),
  SIGN_IN_LIMIT_PER_IP: wholeNumber(1, 1_000_000_000).default('1000'),
  PHOTO_QUOTA_MB: wholeNumber(1, 1_000_000_000).default('5000'),
  DISK_RESERVE_MB: wholeNumber(0, 1_000_000_000).default('200'),
  FLAG_EVERYONE_FEED: "'on' | 'off' = 'on'",
  FLAG_CONTENT: "'on' | 'off' = 'on'",
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' | 'silent' = 'info'",
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  webDir: string;
  consoleDir: string;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  devOrigin: string | undefined;
  editorEmails: string[];
  trustedProxies: number;
  signInLimitPerIp: number;
  photoQuotaBytes: number;
  diskReserveBytes: number;
  flags: { everyoneFeed: boolean; content: boolean };
  logLevel: string;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // `PORT= npm start` and a blank line in a compose file both mean "not set".
  const given = Object.entries(environment).filter(([, value]) => value);
  const env = parseEnvironment(Object.fromEntries(given));
  if (env instanceof type.errors) {
    const faults = env.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new StartupError(faults.join(' '));
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    webDir: resolve(env.WEB_DIR ?? resolve(import.meta.dirname, '../../mobile/dist')),
    consoleDir: resolve(env.CONSOLE_DIR ?? resolve(import.meta.dirname, '../../console/dist')),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    devOrigin: env.DEV_ORIGIN,
    editorEmails: env.EDITOR_EMAILS,
    trustedProxies: env.TRUST_PROXY,
    signInLimitPerIp: env.SIGN_IN_LIMIT_PER_IP,
    photoQuotaBytes: env.PHOTO_QUOTA_MB * 1e6,
    diskReserveBytes: env.DISK_RESERVE_MB * 1e6,
    flags: { everyoneFeed: env.FLAG_EVERYONE_FEED === 'on', content: env.FLAG_CONTENT === 'on' },
    logLevel: env.LOG_LEVEL,
  };
}
