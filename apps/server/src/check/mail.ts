import type { Settings } from '../config/settings.ts';
import { StartupError } from '../config/startup-error.ts';
import { trySmtpLogin } from '../services/mail/smtp.ts';
import { adviceOf, type Finding } from './finding.ts';
import { counted, moment, troubleWith, type Site } from './site.ts';

export async function tryMailLogin({ smtp }: Settings): Promise<Finding> {
  if (!smtp) return { found: '' };
  const failure = await trySmtpLogin(smtp.server);
  if (failure) throw new StartupError(failure.cause);
  return { found: `${smtp.server.host} lets us in. \`test-mail\` tries a real delivery.` };
}

export function checkMail(site: Site): Finding {
  if (!site.settings.smtp) {
    return {
      found: 'Mails are printed, sign-in codes too.',
      advice: ['To send them, set SMTP_URL and MAIL_FROM.'],
    };
  }
  if (!site.readings) return { found: '' };
  const { waiting } = site.readings.backlogs.mails;
  const found = `${counted(waiting, 'mail is', 'mails are')} waiting.`;
  const trouble = troubleWith(site, 'mail');
  const failure = trouble && `The last try failed, on ${moment(trouble.seenAt)}: ${trouble.cause}`;
  // A failure counts only while mail is waiting. Otherwise its cause may have been mended since.
  if (failure && waiting > 0) throw new StartupError(`${found} ${failure}`);
  return { found, advice: adviceOf(failure) };
}
