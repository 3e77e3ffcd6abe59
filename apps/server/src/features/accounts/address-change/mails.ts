import { randomUUID } from 'node:crypto';
import { SIGN_IN_MINUTES } from '@tidy/domain';
import { DAY } from '../../../durations.ts';
import type { Words } from '../../../languages/index.ts';
import type { Mail } from '../../../services/mail/mailer.ts';
import { CODE_LIFETIME } from '../../sign-in/index.ts';

export function codeMail(userId: string, to: string, code: string, words: Words): Mail {
  const { title, body, small } = words.newAddress;
  return {
    id: randomUUID(),
    userId,
    to,
    language: words.language,
    lifetime: CODE_LIFETIME,
    subject: title,
    title,
    blocks: [
      { kind: 'text', text: body },
      { kind: 'code', text: code },
      { kind: 'small', text: small(SIGN_IN_MINUTES) },
    ],
  };
}

/** It names no account, so that deleting the account cannot keep the news from its owner. */
export function changedMail(to: string, newAddress: string, publicUrl: string, words: Words): Mail {
  const { title, body, advice, button } = words.addressChanged;
  return {
    id: randomUUID(),
    to,
    language: words.language,
    lifetime: 4 * DAY,
    subject: title,
    title,
    blocks: [
      { kind: 'text', text: body(newAddress) },
      { kind: 'text', text: advice },
      { kind: 'button', text: button, url: `${publicUrl}/pages/contact` },
    ],
  };
}
