import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listen } from './http/listen.ts';
import { spawnServer } from './testing/server-process.ts';
import { freshEnv, onPostgres } from './testing/storage.ts';
import { tempFolder } from './testing/temp-folder.ts';

describe('the shipped server', { timeout: 120_000 }, () => {
  it('starts while its photo store is away', async () => {
    const gone = await listen('127.0.0.1', 0);
    await gone.close();
    const bucket = { S3_URL: `${gone.url}/a`, S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 'b' };
    const server = spawnServer({ ...(await freshEnv()), ...bucket });
    await (await server.ready()).call('GET /health').expect(200);
    expect((await server.stop('SIGTERM')).stderr).toContain('added at the next start');
  });

  it('refuses test tokens, and keeps sessions, codes and changes through a SIGKILL', async () => {
    const env = await freshEnv();
    const first = spawnServer({ ...env, NODE_ENV: 'test' });
    const { call, url } = await first.ready();
    const mailedCode = async (email: string) => {
      await call('POST /api/sign-in', { body: { email } }).expect(204);
      const line = `^Sign-in for ${email}: code (\\d{6}), link ${url}/sign-in/link#token=[\\w-]+$`;
      return { email, code: await first.printed(new RegExp(line, 'm')) };
    };
    const signedIn = await call('POST /api/sessions', { body: await mailedCode('a@example.com') });
    const { token, user } = signedIn.body;
    await call('GET /api/me', { token: `test-${user.id}` }).expect(401);

    const unusedCode = await mailedCode('b@example.com');
    const body = { displayName: 'Robin', timeZone: 'UTC' };
    const { journeyId: id } = (await call('POST /api/onboarding', { token, body })).body;
    const changes = [{ type: 'plan', id, at: Date.now(), set: { startDate: '2027-05-05' } }];
    const sync = { token, params: { id }, body: { cursor: null, changes } };
    await call('POST /api/journeys/:id/sync', sync).expect(200);
    await first.stop('SIGKILL');

    const second = await spawnServer(env).ready();
    const me = await second.call('GET /api/me', { token }).expect(200);
    expect(me.body).toMatchObject({ displayName: 'Robin', startDate: '2027-05-05' });
    await second.call('POST /api/sessions', { body: unusedCode }).expect(200);
  });

  it.skipIf(onPostgres)(
    'makes a private data folder, keeps it to itself and stops cleanly',
    async () => {
      const DATA_DIR = join(tempFolder(), 'new', 'data');
      const first = spawnServer({ DATA_DIR });
      const { call, url } = await first.ready();
      const modeOf = (path: string) => statSync(join(DATA_DIR, path)).mode & 0o777;
      expect(['.', 'database', 'keys/secret.key'].map(modeOf)).toEqual([0o700, 0o700, 0o600]);

      expect(await spawnServer({ DATA_DIR }).ended).toEqual({
        code: 1,
        stdout: '',
        stderr: `Another server is using the data folder ${DATA_DIR}. Stop it, or set another DATA_DIR.\n`,
      });
      await call('GET /health').expect(200, { status: 'ok' });
      expect(await first.stop('SIGINT')).toEqual({
        code: 0,
        stdout: expect.stringMatching(
          `^Pushes are only printed here for iOS .* Android .*\nOpen ${url}\n$`,
        ),
        stderr: '',
      });
      const all = readdirSync(DATA_DIR, { recursive: true, encoding: 'utf8' });
      expect(all.filter((path) => modeOf(path) & 0o077)).toEqual([]);
    },
  );

  it.runIf(onPostgres)('names a database that it cannot use, without the password', async () => {
    const url = new URL('/missing', process.env.TEST_DATABASE_URL);
    url.password ||= 'hunter2';
    expect(await spawnServer({ DATA_DIR: tempFolder(), DATABASE_URL: url.href }).ended).toEqual({
      code: 1,
      stdout: '',
      stderr: 'Cannot connect to DATABASE_URL: database "missing" does not exist\n',
    });
  });

  it.skipIf(onPostgres)('says in one line that its port is in use', async () => {
    const taken = await listen('127.0.0.1', 0);
    onTestFinished(() => taken.close());
    const PORT = new URL(taken.url).port;
    expect(await spawnServer({ PORT, DATA_DIR: tempFolder() }).ended).toEqual({
      code: 1,
      stdout: '',
      stderr: `Port ${PORT} is already in use. Stop what is using it, or set another PORT.\n`,
    });
  });
});
