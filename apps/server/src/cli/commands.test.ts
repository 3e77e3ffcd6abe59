import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpServer } from '../services/mail/testing/smtp-server.ts';
import { spawnServer } from '../testing/server-process.ts';
import { createStorage, onPostgres } from '../testing/storage.ts';
import { tempFolder } from '../testing/temp-folder.ts';

it('signs in through a real SMTP server, and prints no secret', { timeout: 120_000 }, async () => {
  const [smtp, storage] = [await startSmtpServer(), await createStorage()];
  onTestFinished(() => storage.remove());
  const running = spawnServer({ ...storage.env, ...smtp.env }, ['serve']);
  const { call, url } = await running.ready();
  const email = 'robin@example.com';
  smtp.faults.RCPT.push(451);
  await call('POST /api/sign-in', { body: { email } }).expect(204);
  await vi.waitFor(() => expect(smtp.received).toHaveLength(1), 30_000);

  const [mail] = smtp.received;
  const code = /^ +(\d{6})$/m.exec(mail?.text ?? '')?.[1] ?? '';
  expect(mail?.from?.value).toEqual([{ name: 'Tidy', address: 'hello@tidy.test' }]);
  expect(mail?.html).toContain(`>${code}<`);
  expect(mail?.html).toContain(`href="${url}/sign-in/link#token=`);
  await call('POST /api/sessions', { body: { email, code } }).expect(200);

  const ended = await running.stop('SIGTERM');
  expect(ended.code).toBe(0);
  expect(ended.stdout + ended.stderr).not.toMatch(/token=|robin@/);
});

it.skipIf(onPostgres)('suggests the command that a mistyped one means', async () => {
  expect(await spawnServer({}, ['chek']).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("unknown command 'chek'\n(Did you mean check?)"),
  });
});

describe.skipIf(onPostgres)('test-mail', { timeout: 60_000 }, () => {
  const testMail = (env: Record<string, string>, to = 'robin@example.com') =>
    spawnServer(env, ['test-mail', to]).ended;
  const failure = (words: string) => ({ code: 1, stderr: expect.stringContaining(words) });

  it('sends a mail over TLS, but only to a server that it trusts', async () => {
    const { cert, private: key } = await generate([{ name: 'commonName', value: 'mail' }], {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    });
    const smtp = await startSmtpServer({ key, cert });
    expect(await testMail(smtp.env)).toMatchObject(failure('Check its certificate'));

    const NODE_EXTRA_CA_CERTS = join(tempFolder(), 'authority.pem');
    await writeFile(NODE_EXTRA_CA_CERTS, cert);
    expect(await testMail({ ...smtp.env, NODE_EXTRA_CA_CERTS })).toMatchObject({
      code: 0,
      stderr: '',
    });
    expect(smtp.received).toMatchObject([{ to: { text: 'robin@example.com' } }]);
  });

  it('says what to mend', async () => {
    const { env, faults, close } = await startSmtpServer();
    expect(await testMail({})).toMatchObject(failure('SMTP_URL is not set'));
    expect(await testMail(env, 'robin')).toMatchObject(failure('is not an e-mail address'));
    const SMTP_URL = env.SMTP_URL.replace('word', 'wrong');
    expect(await testMail({ ...env, SMTP_URL })).toMatchObject(failure('user and password'));
    faults.MAIL.push(553);
    expect(await testMail(env)).toMatchObject(failure('refused the sender (553). Check MAIL_FROM'));
    await close();
    expect(await testMail(env)).toMatchObject(failure('could not be reached'));
  });
});
