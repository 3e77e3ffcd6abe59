import { expect, it } from 'vitest';
import { smtpUrl } from './smtp-settings.ts';
import { smtpRelay } from './smtp.ts';
import { startSmtpServer } from './testing/smtp-server.ts';

const serverAt = (url: string) => smtpUrl.assert(url);

it.each([
  ['smtp://mail.example', 587, 'required'],
  ['smtp://127.0.0.1.example:25', 25, 'required'],
  ['smtp://mail.example:465', 465, 'implicit'],
  ['smtps://mail.example', 465, 'implicit'],
  ['smtp://localhost:25', 25, 'none'],
  ['smtp://[::1]:1025', 1025, 'none'],
])('reads %s as port %i with TLS %s', (url, port, tls) => {
  expect(serverAt(url)).toMatchObject({ port, tls });
});

it.each(['required', 'implicit'] as const)(
  'sends nothing in the clear when TLS is %s',
  async (tls) => {
    const smtp = await startSmtpServer();
    const relay = smtpRelay(
      { ...serverAt(smtp.env.SMTP_URL), tls },
      { name: '', address: 'a@tidy.test' },
    );
    const failure = await relay('1', { to: 'b@example.com', subject: 'A', title: 'A', blocks: [] });
    expect(failure).toMatchObject({ permanent: false, cause: expect.stringContaining('TLS') });
    expect(smtp.received).toEqual([]);
  },
);

it.each([
  ['554 5.7.1 <b@example.com>: Relay access denied', 'will not relay', false],
  ['454 4.7.1 <b@example.com>: Relay access denied', 'will not relay', false],
  ['550 relay not permitted', 'will not relay', false],
  ['553 5.7.1 <a@tidy.test>: Sender address rejected: not owned by user', 'will not relay', false],
  ['450 4.7.1 Greylisted', 'try later', false],
  ['550 5.1.1 <b@example.com>: User unknown in relay recipient table', 'the recipient', true],
  ['550 <b@relay.example>: No such user', 'the recipient', true],
] as const)('tells whose fault "%s" is', async (reply, cause, permanent) => {
  const smtp = await startSmtpServer();
  smtp.faults.RCPT.push(reply);
  const relay = smtpRelay(serverAt(smtp.env.SMTP_URL), { name: '', address: 'a@tidy.test' });
  const failure = await relay('1', { to: 'b@example.com', subject: 'A', title: 'A', blocks: [] });
  expect(failure).toMatchObject({ permanent, cause: expect.stringContaining(cause) });
});
