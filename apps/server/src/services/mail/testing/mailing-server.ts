import { randomBytes } from 'node:crypto';
import { readSettings } from '../../../config/settings.ts';
import type { TestServer } from '../../../testing/test-server.ts';
import { createOutboxMailer } from '../outbox-mailer.ts';
import { smtpRelay } from '../smtp.ts';
import { startSmtpServer } from './smtp-server.ts';

const key = randomBytes(32);

/** Another server on the same database, whose mail goes through the outbox and over SMTP. */
export async function mailingServer(server: TestServer, timeout?: number) {
  const smtp = await startSmtpServer();
  const { smtp: settings } = readSettings(smtp.env);
  if (!settings) throw new Error('The SMTP settings were not read.');
  const relay = smtpRelay(settings.server, settings.from, timeout);
  const mailer = createOutboxMailer({ ...server, relay, key });
  const other = await server.another({}, { mailer });
  return { ...other, smtp, drain: async () => other.runJob('send-mail') };
}
