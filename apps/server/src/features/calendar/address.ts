import { isSame, signatureOf } from '../../http/signed-urls.ts';

// Derived, so that Settings can show it again while no table or backup holds it.
function tokenOf(secret: Buffer, feedId: string): string {
  return `${feedId}.${signatureOf(secret, 'calendar', feedId, 'never')}`;
}

export function feedUrl(secret: Buffer, origin: string, feedId: string): string {
  return `${origin}/api/calendars/${tokenOf(secret, feedId)}/tidying.ics`;
}

/** Null unless this server made the token. */
export function feedIdOf(secret: Buffer, token: string): string | null {
  const [feedId = ''] = token.split('.');
  return isSame(Buffer.from(token), Buffer.from(tokenOf(secret, feedId))) ? feedId : null;
}
