import { randomBytes, randomUUID } from 'node:crypto';
import { splitRouteName } from '@tidy/api';
import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { createApp } from '../app.ts';
import { readSettings } from '../config/settings.ts';
import type { Context } from '../context.ts';
import { DATABASE_TIMEOUT } from '../db/database.ts';
import { openDatabase } from '../db/open.ts';
import { entities } from '../features/entities.ts';
import { createFeatures } from '../features/index.ts';
import { listen } from '../http/listen.ts';
import { createLog } from '../log.ts';
import type { Mail } from '../services/mail/mailer.ts';
import { openDiskMedia } from '../services/media/disk-media-store.ts';
import type { PushMessage } from '../services/push/pusher.ts';
import { createStorage } from './storage.ts';

const START = Date.parse('2027-03-01T09:00:00Z');

export interface Call {
  token?: string;
  params?: Record<string, string>;
  body?: object;
}

/** Calls a server's routes by their names in the route table. */
export function callerOf(url: string) {
  return (name: string, { token, params = {}, body }: Call = {}) => {
    const { method, path } = splitRouteName(name);
    const filled = path.replace(/:(\w+)/g, (_, param) => params[param] ?? randomUUID());
    const request = supertest(url)[method.toLowerCase() as 'get'](filled);
    return (token ? request.auth(token, { type: 'bearer' }) : request).send(body);
  };
}

async function serve(base: Context, env: Record<string, string>) {
  const { dataDir, databaseUrl } = base.settings;
  const context = {
    ...base,
    // Most tests write far faster than people do.
    settings: readSettings({
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl,
      SLOW_BURSTS: 'off',
      ...env,
    }),
    publicUrl: env.PUBLIC_URL ?? base.publicUrl,
  };
  const features = createFeatures(context);
  const listener = await listen('127.0.0.1', 0);
  listener.serve(
    createApp(context, {
      ...features,
      // The stand-in token exists only here. No setting turns it on in the shipped server.
      authenticate: async (token, now) =>
        /^test-[\da-f-]{36}$/.test(token)
          ? { userId: token.slice('test-'.length), sessionId: randomUUID() }
          : features.authenticate(token, now),
    }),
    features.upgrades,
  );
  const url = listener.url.replace('localhost', '127.0.0.1');
  return {
    url,
    call: callerOf(url),
    http: supertest(url),
    runJob: (name: string) => features.jobs.find((job) => job.name === name)?.run(),
    close: () => listener.close(),
  };
}

/** The real app on a new database, for one test file, with a clock that moves only when told. */
export async function startTestServer({ env = {}, timeout = DATABASE_TIMEOUT } = {}) {
  const storage = await createStorage();
  const settings = readSettings(storage.env);
  const allMails: Mail[] = [];
  const mails: { to: string; code: string; link: string }[] = [];
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => void logLines.push(line) });
  const pushes: PushMessage[] = [];
  let now = START;

  const context: Context = {
    settings,
    publicUrl: 'http://tidy.test',
    db: await openDatabase(settings, { entities, timeout }, log),
    mailer: {
      async send(_tx, mail) {
        allMails.push(mail);
        if (mail.signIn) mails.push({ to: mail.to, ...mail.signIn });
      },
      async sendNow(id, letter) {
        allMails.push({ id, lifetime: 0, ...letter });
        return true;
      },
      drain: async () => {},
    },
    pusher: {
      async send(message) {
        pushes.push(message);
        return { status: 'sent' };
      },
      close: async () => {},
    },
    vapidPublicKey: 'none',
    log,
    clock: () => now,
    suspensionKey: randomBytes(32),
    signInCodeKey: randomBytes(32),
    urlSigningKey: randomBytes(32),
    ...(await openDiskMedia(settings.dataDir)),
  };
  const server = await serve(context, env);
  afterAll(async () => {
    await server.close();
    await context.db.close();
    await storage.remove();
  });

  return {
    ...server,
    ...context,
    /** The sign-in mails. */
    mails,
    mailsTo: (address: string) => allMails.filter(({ to, signIn }) => to === address && !signIn),
    pushes,
    logLines,
    advance: (milliseconds: number) => void (now += milliseconds),
    rows: async (text: string, ...values: unknown[]) =>
      (await context.db.query({ text, values })).rows,
    /** Another server on the same database, for the running test. */
    async another(otherEnv: Record<string, string> = {}, parts: Partial<Context> = {}) {
      const other = await serve({ ...context, ...parts }, otherEnv);
      onTestFinished(other.close);
      return other;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
