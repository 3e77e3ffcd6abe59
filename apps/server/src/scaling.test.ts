import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import { spawnServer } from './testing/server-process.ts';
import { freshEnv, onPostgres } from './testing/storage.ts';
import { tempFolder } from './testing/temp-folder.ts';

describe.runIf(onPostgres)('processes on one Postgres', { timeout: 180_000 }, () => {
  it('start together without a shared folder, and act as one', async () => {
    const env = await freshEnv();
    const start = (ROLE: string) => spawnServer({ ...env, DATA_DIR: tempFolder(), ROLE });
    const all = [start('serve'), start('serve'), start('work'), start('work')] as const;
    const [a, b, worker] = await Promise.all([
      all[0].ready(),
      all[1].ready(),
      all[2].ready(),
      all[3].ready(),
    ]);
    await worker.call('GET /ready').expect(200);
    await worker.call('GET /config').expect(404);

    const email = 'a@example.com';
    await a.call('POST /api/sign-in', { body: { email } }).expect(204);
    const code = await all[0].printed(/code (\d{6})/);
    const { token } = (await b.call('POST /api/sessions', { body: { email, code } }).expect(200))
      .body;
    const { url } = (await a.call('POST /api/me/export', { token })).body;
    const download = await fetch(url.replace(a.url, b.url));
    expect([download.status, (await download.bytes()).length > 0]).toEqual([200, true]);
    expect((await b.call('GET /api/content', { token })).body.items).toHaveLength(5);

    for (const each of all) expect((await each.stop('SIGTERM')).code).toBe(0);
  });

  it('keeps metrics on a port of their own, and free of ids', async () => {
    const server = spawnServer({ ...(await freshEnv()), METRICS_PORT: '0' });
    const { url, call } = await server.ready();
    await call('GET /api/posts/:id').expect(401);
    const scrape = async (from: string) => (await fetch(from)).text();

    const metrics = await scrape(await server.printed(/^Metrics at (\S+)/m));
    expect(metrics).toContain(
      'tidy_request_seconds_count{route="GET /api/posts/:id",status="401"} 1',
    );
    expect(metrics).toContain('tidy_job_seconds_count{name="send-mail",outcome="done"}');
    expect(metrics).toContain('tidy_backlog{work="mails"} 0');
    expect(metrics).toContain('tidy_database_up 1');
    expect(metrics).toContain('tidy_check_ok{check="jobs"} 1');
    expect(await scrape(`${url}/metrics`)).not.toContain('tidy_');
  });

  it('is first no longer ready, and then finishes a request that is under way', async () => {
    const server = spawnServer({ ...(await freshEnv()), DRAIN_SECONDS: '5' });
    const { url, call } = await server.ready();
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const slow = request(`${url}/api/sign-in`, { method: 'POST', headers });
    await once(slow, 'continue');

    const ended = server.stop('SIGTERM');
    const patiently = { timeout: 30_000 };
    await vi.waitFor(() => call('GET /ready').expect(503), patiently);
    await call('GET /health').expect(200);
    await vi.waitFor(() => expect(call('GET /health')).rejects.toThrow('ECONNREFUSED'), patiently);

    const [reply] = (await once(slow.end('{"email": "a@example.com"}'), 'response')) as [
      IncomingMessage,
    ];
    expect([reply.statusCode, reply.headers.connection]).toEqual([204, 'close']);
    expect((await ended).code).toBe(0);
  });
});
