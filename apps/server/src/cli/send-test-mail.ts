import { randomUUID } from 'node:crypto';
import { cleanEmail, isEmail } from '@tidy/domain/email';
import { readSettings } from '../config/settings.ts';
import { StartupError } from '../config/startup-error.ts';
import { smtpRelay } from '../services/mail/smtp.ts';

/** Goes straight to the SMTP server and opens no database, so it can run beside the server. */
export async function sendTestMail(address: string): Promise<void> {
  if (!isEmail(address)) throw new StartupError(`"${address}" is not an e-mail address.`);
  const { smtp } = readSettings(process.env);
  if (!smtp) {
    throw new StartupError(
      'SMTP_URL is not set, so the server prints its mails. Set it and MAIL_FROM.',
    );
  }
  const { server, from } = smtp;
  const to = cleanEmail(address);
  const failure = await smtpRelay(server, from)(randomUUID(), {
    to,
    subject: 'A test from your tidying server',
    title: 'Mail works',
    blocks: [
      { kind: 'text', text: 'Sign-in codes and all other mails will arrive the way this one did.' },
      { kind: 'small', text: 'If it landed in spam, set up SPF and DKIM for the sender’s domain.' },
    ],
  });
  if (failure) throw new StartupError(`No mail was sent. ${failure.cause}\n${failure.detail}`);
  process.stdout.write(`${server.host} accepted a mail for ${to}. Look for it, in spam too.\n`);
}
