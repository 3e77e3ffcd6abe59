import type { Transporter } from 'nodemailer';
import { SECOND } from '../../durations.ts';
import { errorCode, errorReason } from '../../error-facts.ts';
import { wordsIn } from '../../languages/index.ts';
import { htmlOf } from './html.ts';
import type { Letter } from './mailer.ts';
import { plainTextOf, PRODUCT } from './plain-text.ts';
import type { Sender, SmtpServer } from './smtp-settings.ts';

export interface SmtpFailure {
  /** The server will never take this mail. Any other failure may pass, or be mended. */
  permanent: boolean;
  /** What went wrong and what to check. It names no recipient, so it can be logged. */
  cause: string;
  /** The server's or the system's own words, which may name the recipient. */
  detail: string;
}

/** Hands one mail to the SMTP server. Resolves with null once that has accepted it. */
export type Relay = (id: string, letter: Letter) => Promise<SmtpFailure | null>;

const SILENCE_ALLOWED = 20 * SECOND;
const LOGIN_REQUIRED = 530;

async function transportTo(
  { host, port, tls, auth }: SmtpServer,
  timeout: number,
): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    host,
    port,
    auth,
    secure: tls === 'implicit',
    requireTLS: tls === 'required',
    ignoreTLS: tls === 'none',
    dnsTimeout: timeout,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
}

function failureOf(error: unknown, { host, port }: SmtpServer): SmtpFailure {
  return { ...diagnose(error, `${host}:${port}`), detail: errorReason(error) };
}

/** Connects and logs in, and sends nothing. */
export async function trySmtpLogin(server: SmtpServer): Promise<SmtpFailure | null> {
  const transport = await transportTo(server, SILENCE_ALLOWED);
  return transport.verify().then(
    () => null,
    (error: unknown) => failureOf(error, server),
  );
}

export function smtpRelay(server: SmtpServer, from: Sender, timeout = SILENCE_ALLOWED): Relay {
  return async (id, letter) => {
    const transport = await transportTo(server, timeout);
    const { to, subject, unsubscribeUrl } = letter;
    const words = await wordsIn(letter.language);
    try {
      await transport.sendMail({
        // The same on every try, so that mail programs can drop a second copy.
        messageId: `<${id}@${from.address.replace(/.*@/, '')}>`,
        from: { name: from.name || PRODUCT, address: from.address },
        to: { name: '', address: to },
        subject,
        text: plainTextOf(letter, words),
        html: htmlOf(letter, words),
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(unsubscribeUrl && {
            'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }),
        },
      });
      return null;
    } catch (error) {
      return failureOf(error, server);
    }
  };
}

type SmtpError = Error & { command?: unknown; response?: unknown; responseCode?: unknown };

// Enhanced status codes, of RFC 3463: a bad or full mailbox, and a bad sender or a matter of policy.
const ABOUT_THE_RECIPIENT = /\b[45]\.(1\.([1-6]|10)|2\.\d+)\b/;
const ABOUT_THIS_SERVER = /\b5\.(1\.[78]|7\.\d+)\b|\b(relay|rcpthosts|authenticat|sender)/i;

/**
 * Mail servers reject a client only at the recipient's step, so only the reply's text tells whether
 * it is about this server or about the recipient.
 */
function refusesThisServer(reply: string): boolean {
  const words = reply.replaceAll(/\S+@\S+/g, '');
  return ABOUT_THIS_SERVER.test(words) && !ABOUT_THE_RECIPIENT.test(words);
}

function diagnose(error: unknown, place: string): Omit<SmtpFailure, 'detail'> {
  const { command, response, responseCode }: SmtpError =
    error instanceof Error ? error : new Error(String(error));
  const code = errorCode(error);
  const status = Number(responseCode ?? 0);
  const passing = (cause: string) => ({ permanent: false, cause });

  if (code === 'EAUTH' || status === LOGIN_REQUIRED) {
    return passing(`${place} wants another login. Check the user and password in SMTP_URL.`);
  }
  if (code === 'ETLS' || /certificate|ssl|tls/i.test(status ? '' : errorReason(error))) {
    return passing(
      `No trusted TLS connection to ${place} could be made. Check its certificate, and use smtps:// for port 465 and smtp:// for 587.`,
    );
  }
  if (command === 'RCPT TO' && refusesThisServer(String(response))) {
    return passing(
      `${place} will not relay mail for this server (${status}). Check the user and password in SMTP_URL, and that it lets this machine and MAIL_FROM send.`,
    );
  }
  if (status >= 400 && status < 500) return passing(`${place} asked to try later (${status}).`);
  if (command === 'MAIL FROM') {
    return passing(`${place} refused the sender (${status}). Check MAIL_FROM.`);
  }
  if (code === 'EENVELOPE') return { permanent: true, cause: `${place} refused the recipient.` };
  if (command === 'DATA' && status >= 500) {
    return { permanent: true, cause: `${place} refused the message (${status}).` };
  }
  return passing(
    code === 'ETIMEDOUT'
      ? `${place} did not answer in time. Check the port in SMTP_URL, and any firewall.`
      : `${place} could not be reached, or hung up. Check the host and port in SMTP_URL.`,
  );
}
