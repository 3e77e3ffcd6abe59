import { isSame, signatureOf } from '../http/signed-urls.ts';

type Purpose = 'calendar' | 'unsubscribe';

/** A token that never expires. It is derived, so no table or backup holds it. */
export function signId(secret: Buffer, purpose: Purpose, id: string): string {
  return `${id}.${signatureOf(secret, purpose, id, 'never')}`;
}

/** Null unless this server made the token, and for this purpose. */
export function signedIdIn(secret: Buffer, purpose: Purpose, token: string): string | null {
  const [id = ''] = token.split('.');
  return isSame(Buffer.from(token), Buffer.from(signId(secret, purpose, id))) ? id : null;
}
