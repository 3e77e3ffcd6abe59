import { ApiError } from '@tidy/api';
import type { Context } from '../../context.ts';
import { signedIdIn, signId } from '../../keys/signed-ids.ts';

type Signer = Pick<Context, 'publicUrl' | 'urlSigningKey'>;

/** It never expires, since people unsubscribe from old mails too. */
export function unsubscribeUrl({ publicUrl, urlSigningKey }: Signer, userId: string): string {
  return `${publicUrl}/api/unsubscribe?token=${signId(urlSigningKey, 'unsubscribe', userId)}`;
}

export function subscriberOf({ urlSigningKey }: Signer, token: string): string {
  const userId = signedIdIn(urlSigningKey, 'unsubscribe', token);
  if (userId) return userId;
  throw new ApiError('bad_signature', 'That link is not whole. Switch the mail off in Settings.');
}
