import { isEmail } from '@tidy/domain/email';
import { type } from 'arktype';

export interface SmtpServer {
  host: string;
  port: number;
  /** `none` is only for a mail server on this machine. */
  tls: 'implicit' | 'required' | 'none';
  auth: { user: string; pass: string } | undefined;
}

export interface Sender {
  name: string;
  address: string;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/;
const IMPLICIT_TLS_PORT = 465;
const SUBMISSION_PORT = 587;

function decoded(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** Takes no options from the query, so that none can switch TLS off. */
function serverAt(text: string): SmtpServer | null {
  const url = URL.parse(text);
  if (!url || !/^smtps?:$/.test(url.protocol) || !url.hostname) return null;
  if (url.search || url.hash || url.pathname.length > 1) return null;
  const [user, pass] = [decoded(url.username), decoded(url.password)];
  if (user === null || pass === null) return null;

  const host = url.hostname.toLowerCase().replace(/^\[|\]$/g, '');
  const isSmtps = url.protocol === 'smtps:';
  const port = Number(url.port || (isSmtps ? IMPLICIT_TLS_PORT : SUBMISSION_PORT));
  const startTls = LOOPBACK.test(host) ? 'none' : 'required';
  const tls = isSmtps || port === IMPLICIT_TLS_PORT ? 'implicit' : startTls;
  return { host, port, tls, auth: user ? { user, pass } : undefined };
}

// The message leaves the value out, because it holds a password.
export const smtpUrl = type('string').pipe(
  (text, ctx) =>
    serverAt(text) ??
    ctx.error({
      message:
        'must look like smtp://user:password@host:587 or smtps://…, with any special character of the password percent-encoded',
    }),
);

export const sender = type('string').pipe((text, ctx) => {
  const [, name = '', address = text] = /^"?(.*?)"?\s*<(.+)>$/.exec(text) ?? [];
  return isEmail(address)
    ? { name, address: address.trim() }
    : ctx.error({ message: 'must be an e-mail address, alone or as Name <address>' });
});
