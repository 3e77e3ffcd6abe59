import { ApiError } from '@tidy/api';
import type { Context } from '../../context.ts';
import { isSame, signatureOf } from '../../http/signed-urls.ts';

type Signer = Pick<Context, 'publicUrl' | 'urlSigningKey'>;

// It never expires, since people unsubscribe from old mails too.
function tokenOf({ urlSigningKey }: Signer, userId: string): string {
  return `${userId}.${signatureOf(urlSigningKey, 'unsubscribe', userId, 'never')}`;
}

export function unsubscribeUrl(context: Signer, userId: string): string {
  return `${context.publicUrl}/api/unsubscribe?token=${tokenOf(context, userId)}`;
}

export function subscriberOf(context: Signer, token: string): string {
  const [userId = ''] = token.split('.');
  if (isSame(Buffer.from(token), Buffer.from(tokenOf(context, userId)))) return userId;
  throw new ApiError('bad_signature', 'That link is not whole. Switch the mail off in Settings.');
}
