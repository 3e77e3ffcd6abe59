import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpServer } from '../services/mail/testing/smtp-server.ts';
import { spawnServer } from '../testing/server-process.ts';
import { createStorage, onPostgres } from '../testing/storage.ts';
import { tempFolder } from '../testing/temp-folder.ts';

const check = (env: Record<string, string>) => spawnServer(env, ['check']).ended;

async function freshEnv() {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  return storage.env;
}

describe('check', { timeout: 120_000 }, () => {
  it('passes a sound set-up before, during and after serving, and sends nothing', async () => {
    const smtp = await startSmtpServer();
    const env = { ...(await freshEnv()), ...smtp.env };
    // The tests' Postgres runs without fsync, which earns it a note.
    const before = await check(env);
    expect(before).toMatchObject({ code: 0, stderr: '' });
    expect(before.stdout).toMatch(/^(ok|note) +database .*The next start applies \d+ migrations/m);
    expect(before.stdout).toMatch(/^ok +media .*\nok +mail .*\nnote +push .*browsers/m);

    const server = spawnServer(env);
    await server.ready();
    expect((await check(env)).stdout).toMatch(onPostgres ? /up to date/ : /A running server has/);
    await server.stop('SIGTERM');
    const { stdout } = await check(env);
    expect(stdout).toMatch(/^(ok|note) +database .*up to date/m);
    expect(stdout.includes('The embedded Postgres')).toBe(!onPostgres);
    expect(smtp.received).toEqual([]);
  });

  it.skipIf(onPostgres)('names every fault with its mend, and no password', async () => {
    const [smtp, closed] = [await startSmtpServer(), await startSmtpServer()];
    await closed.close();
    const { code, stdout, stderr } = await check({
      ...smtp.env,
      DATA_DIR: tempFolder(),
      PUBLIC_URL: 'http://tidy.example',
      DATABASE_URL: `postgres://tidy:hunter2@${new URL(closed.env.SMTP_URL).host}/tidy`,
      DISK_RESERVE_MB: '1000000000',
      SMTP_URL: smtp.env.SMTP_URL.replace('word', 'hunter2'),
    });
    expect(stdout).toMatch(/^FAIL +settings .*TLS proxy/m);
    expect(stdout).toMatch(/^FAIL +database .*ECONNREFUSED.*DATABASE_URL/m);
    expect(stdout).toMatch(/^FAIL +media .*lower DISK_RESERVE_MB/m);
    expect(stdout).toMatch(/^FAIL +mail .*user and password in SMTP_URL/m);
    expect(stdout).not.toContain('hunter2');
    expect([code, stderr]).toEqual([1, 'Mend before serving: settings, database, media, mail.\n']);
  });

  it.skipIf(onPostgres)('advises on a proxy that is not trusted', async () => {
    const { env } = await startSmtpServer();
    const ended = await check({
      ...env,
      DATA_DIR: tempFolder(),
      PUBLIC_URL: 'https://tidy.example',
    });
    expect(ended).toMatchObject({ code: 0, stdout: expect.stringContaining('Set TRUST_PROXY') });
  });

  it('names what a running server has met: a refusal to relay, and a proxy', async () => {
    const smtp = await startSmtpServer();
    smtp.faults.RCPT.push(...Array(100).fill('554 5.7.1 Relay access denied'));
    const env = { ...(await freshEnv()), ...smtp.env };
    const { call } = await spawnServer(env).ready();
    await call('POST /api/sign-in', { body: { email: 'ada@example.com' } })
      .set('X-Forwarded-For', '203.0.113.7')
      .expect(204);
    await vi.waitUntil(() => smtp.faults.RCPT.length < 99, 30_000);

    const { stdout, stderr } = await check(env);
    expect(stdout).toMatch(/^FAIL +mail +1 mail is waiting.*will not relay/m);
    expect(stdout).toMatch(/^FAIL +proxy .*Set TRUST_PROXY=1/m);
    expect(stderr).toBe('Mend before serving: proxy, mail.\n');
  });

  it.runIf(onPostgres)('fails a database of a newer release', async () => {
    const env = await freshEnv();
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query('CREATE TABLE migrations AS SELECT generate_series(1, 9999) AS id');
    await client.end();
    expect((await check(env)).stdout).toMatch(/^FAIL +database .*newer release/m);
  });
});
