import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

type Step = 'MAIL' | 'RCPT' | 'DATA';
/** A status or a whole reply to refuse with, or a way to fail without one. */
export type Fault = number | `${number} ${string}` | 'stall' | 'hang up';

const SMTP_LOGIN = { user: 'tidy', pass: 'p@ss word' };

/** A real SMTP server on loopback, for the running test. Each fault strikes once. */
export async function startSmtpServer(tls?: { key: string; cert: string }) {
  const received: ParsedMail[] = [];
  const faults: Record<Step, Fault[]> = { MAIL: [], RCPT: [], DATA: [] };

  function answer(step: Step, done: (error?: Error) => void, accept = () => {}) {
    const fault = faults[step].shift();
    if (fault === undefined) {
      accept();
      done();
    } else if (fault === 'hang up') for (const each of server.connections) each.close();
    else if (fault !== 'stall') {
      const [status, ...words] = String(fault).split(' ');
      done(Object.assign(new Error(words.join(' ') || 'Not so'), { responseCode: Number(status) }));
    }
  }

  const server: SMTPServer = new SMTPServer({
    ...(tls && { ...tls, secure: true }),
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth({ username, password }, _, done) {
      const known = username === SMTP_LOGIN.user && password === SMTP_LOGIN.pass;
      done(known ? null : new Error('Unknown login'), { user: username });
    },
    onMailFrom: (_, __, done) => answer('MAIL', done),
    onRcptTo: (_, __, done) => answer('RCPT', done),
    onData(stream, _, done) {
      void simpleParser(stream).then((mail) => answer('DATA', done, () => received.push(mail)));
    },
  });
  // A client that gives up resets its connection, which is no fault of the test.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  const close = () => new Promise<void>((resolve) => server.close(resolve));
  onTestFinished(close);

  const login = `${SMTP_LOGIN.user}:${encodeURIComponent(SMTP_LOGIN.pass)}`;
  return {
    received,
    faults,
    close,
    env: {
      SMTP_URL: `${tls ? 'smtps' : 'smtp'}://${login}@127.0.0.1:${port}`,
      MAIL_FROM: 'Tidy <hello@tidy.test>',
    },
  };
}
