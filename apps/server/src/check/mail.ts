import { trySmtpLogin } from '../services/mail/smtp.ts';
import type { Settings } from '../settings.ts';
import { StartupError } from '../startup-error.ts';
import type { Finding } from './finding.ts';

export async function checkMail({ smtp }: Settings): Promise<Finding> {
  if (!smtp) {
    return {
      found: 'Mails are printed, sign-in codes too.',
      advice: ['To send them, set SMTP_URL and MAIL_FROM.'],
    };
  }
  const failure = await trySmtpLogin(smtp.server);
  if (failure) throw new StartupError(failure.cause);
  return { found: `${smtp.server.host} lets us in. \`test-mail\` tries a real delivery.` };
}
