import { randomUUID } from 'node:crypto';
import { SIGN_IN_MINUTES } from '@tidy/domain';
import { DAY } from '../../durations.ts';
import type { Mail } from '../../services/mail/mailer.ts';
import { CODE_LIFETIME } from '../sign-in/index.ts';

export function codeMail(userId: string, to: string, code: string): Mail {
  return {
    id: randomUUID(),
    userId,
    to,
    lifetime: CODE_LIFETIME,
    subject: 'Confirm your new address',
    title: 'Confirm your new address',
    blocks: [
      { kind: 'text', text: 'Type this code in the app to sign in with this address from now on.' },
      { kind: 'code', text: code },
      {
        kind: 'small',
        text: `It works for ${SIGN_IN_MINUTES} minutes. If you did not ask for it, give it to nobody, and nothing changes.`,
      },
    ],
  };
}

/** It names no account, so that deleting the account cannot keep the news from its owner. */
export function changedMail(to: string, newAddress: string, publicUrl: string): Mail {
  return {
    id: randomUUID(),
    to,
    lifetime: 4 * DAY,
    subject: 'Your address was changed',
    title: 'Your address was changed',
    blocks: [
      {
        kind: 'text',
        text: `Your account now signs in with ${newAddress}, and no longer with this address.`,
      },
      {
        kind: 'text',
        text: 'If that was you, there is nothing to do. If not, tell the people who run this server straight away.',
      },
      { kind: 'button', text: 'Get in touch', url: `${publicUrl}/pages/contact` },
    ],
  };
}
