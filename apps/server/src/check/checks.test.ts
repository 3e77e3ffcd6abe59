import { rm, writeFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { backupsFolder } from '../backup/backups-folder.ts';
import { dailyBackupJob } from '../backup/schedule.ts';
import { VERSION } from '../config/version.ts';
import { DAY, HOUR } from '../durations.ts';
import { proxyTrouble } from '../http/watch-proxies.ts';
import { bucketAnswering, VERSIONED } from '../services/media/testing/stand-in-bucket.ts';
import { newMember } from '../testing/community.ts';
import { newEditor, WITH_EDITOR } from '../testing/editorial.ts';
import { newAddress } from '../testing/people.ts';
import { onPostgres } from '../testing/storage.ts';
import { startTestServer } from '../testing/test-server.ts';
import { alertEditorsJob } from './alert-editors.ts';
import { runChecks, runningSite } from './checks.ts';
import { notingFailures } from './jobs.ts';

const server = await startTestServer(WITH_EDITOR);
const editor = await newEditor(server);
beforeEach(() => server.rows('DELETE FROM troubles; DELETE FROM failing_checks'));

async function pass(time: number) {
  server.advance(time);
  await server.runJob('send-reminders');
}

async function check(name: string) {
  const { checks, version } = await editor.ok('GET /api/editor/status');
  expect(version).toBe(VERSION);
  const { verdict, found } = checks.find((each) => each.name === name);
  return `${verdict}: ${found}`;
}

describe('the status', () => {
  it.skipIf(onPostgres)('shows why backups fail, until one is made', async () => {
    const job = notingFailures(server, dailyBackupJob(server));
    await writeFile(backupsFolder(server.settings.dataDir), '');
    await expect(job.run()).rejects.toThrow('ENOTDIR');
    await rm(backupsFolder(server.settings.dataDir));
    expect(await check('backups')).toMatch(/^fail: Backups fail.*ENOTDIR/);
    await job.run();
    expect(await check('backups')).toMatch(/^ok: The last backup was made on 2027-03/);
  });

  it('names TRUST_PROXY for a day after a request that does not fit it, as the log does once', async () => {
    const other = await server.another();
    server.logLines.length = 0;
    for (const ip of ['203.0.113.7', '203.0.113.8']) {
      await other.call('GET /api/me').set('X-Forwarded-For', ip);
    }
    expect(server.logLines.filter((line) => line.includes('TRUST_PROXY=1'))).toHaveLength(1);
    expect(await check('proxy')).toMatch(/^fail: .*TRUST_PROXY=1/);
    await pass(DAY);
    expect(await check('proxy')).toMatch(/^ok: TRUST_PROXY is 0/);
  });

  it('shows work that no worker takes up', async () => {
    await (await newMember(server)).ok('DELETE /api/me');
    expect(await check('jobs')).toMatch(/^ok/);
    await pass(HOUR);
    expect(await check('jobs')).toMatch(/^fail: Some work is overdue: deletions\./);
    await server.runJob('purge-accounts');
    expect(await check('jobs')).toMatch(/^ok/);
  });

  it.each([
    [200, 'fail', /versioned.*lifecycle rule/],
    [403, 'note', /does not say whether it keeps old versions/],
  ])('takes a versioned bucket that answers %i for a %s', async (status, verdict, words) => {
    const s3 = await bucketAnswering((url) =>
      url.includes('versioning') ? [status, VERSIONED] : [404, ''],
    );
    const site = await runningSite({ ...server, settings: { ...server.settings, s3 } });
    const media = (await runChecks(site)).find(({ name }) => name === 'media');
    expect([media?.verdict, JSON.stringify(media)]).toEqual([
      verdict,
      expect.stringMatching(words),
    ]);
  });
});

it.each([
  [0, '', '10.0.0.2', undefined],
  [0, '10.0.0.9', '203.0.113.7', undefined],
  [0, '192.168.1.5', '::1', 'TRUST_PROXY=1'],
  [1, '203.0.113.7', '::ffff:10.0.0.2', undefined],
  [1, '198.51.100.1, 10.0.0.9, 203.0.113.7', '10.0.0.2', undefined],
  [1, '203.0.113.7, 10.0.0.3', '10.0.0.2', 'TRUST_PROXY=2'],
  [2, '203.0.113.7, 198.51.100.1', '10.0.0.2', undefined],
  [2, '203.0.113.7', '10.0.0.2', 'TRUST_PROXY=1'],
  [1, '', '10.0.0.2', 'show no proxy'],
])('with TRUST_PROXY %i, "%s" from %s gives the advice %s', (trusted, header, peer, advice) => {
  const [, cause] = proxyTrouble(trusted, header, peer) ?? [];
  expect(cause?.replace(/.*(TRUST_PROXY=\d|show no proxy).*/, '$1')).toBe(advice);
});

describe('the editors are mailed', () => {
  function withFullDisk() {
    const to = newAddress();
    const settings = {
      ...server.settings,
      editorEmails: [to],
      dailyBackups: 0,
      diskReserveBytes: 1e18,
    };
    const context = { ...server, settings };
    async function mailsAfter(time: number, ...jobs: ReturnType<typeof alertEditorsJob>[]) {
      server.advance(time);
      await Promise.all(jobs.map((job) => job.run()));
      return server.mailsTo(to).filter(({ subject }) => subject.includes('media')).length;
    }
    return { context, mailsAfter, start: () => alertEditorsJob(context) };
  }

  it('once when a fault has lasted a day, across restarts and workers', async () => {
    const { context, mailsAfter, start } = withFullDisk();
    await mailsAfter(0, start());
    expect(await mailsAfter(23 * HOUR, start())).toBe(0);
    expect(await mailsAfter(HOUR, start(), start())).toBe(1);
    expect(await mailsAfter(2 * DAY, start())).toBe(1);

    context.settings.diskReserveBytes = 0;
    await mailsAfter(HOUR, start());
    context.settings.diskReserveBytes = 1e18;
    expect(await mailsAfter(HOUR, start())).toBe(1);
    expect(await mailsAfter(DAY, start())).toBe(2);
  });

  it('later, when the mail server does not take it at first', async () => {
    const { context, mailsAfter, start } = withFullDisk();
    const job = start();
    context.mailer = { ...server.mailer, sendNow: async () => false };
    await mailsAfter(0, job);
    await mailsAfter(DAY, job);
    context.mailer = server.mailer;
    expect(await mailsAfter(HOUR, job)).toBe(1);
  });

  it.skipIf(onPostgres)('also while the database takes no changes', async () => {
    const { mailsAfter, start } = withFullDisk();
    const job = start();
    await server.rows('SET default_transaction_read_only = true');
    onTestFinished(async () => {
      await server.rows('SET default_transaction_read_only = false');
    });
    await mailsAfter(0, job);
    expect([await mailsAfter(DAY, job), await mailsAfter(DAY, job)]).toEqual([1, 1]);
  });
});
