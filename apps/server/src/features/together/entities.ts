import type { GuestRole } from '@tidy/domain';
import { EntitySchema } from 'typeorm';
import { belongsTo } from '../../db/columns.ts';

export interface Invitation {
  id: string;
  journeyId: string;
  tokenHash: string;
  role: GuestRole;
  /** The row stays until it expires, so that its guest can repeat a request whose reply was lost. */
  spent: boolean;
  /** Someone has made an account with it while sign-up was closed. It does that only once. */
  hasAdmitted?: boolean;
  expiresAt: Date;
}

export const Invitations = new EntitySchema<Invitation>({
  name: 'invitations',
  columns: {
    id: { type: 'uuid', primary: true },
    journeyId: belongsTo('journeys', 'journey_id', 'invitations_journey'),
    tokenHash: { name: 'token_hash', type: 'text' },
    role: { type: 'text' },
    spent: { type: 'boolean' },
    hasAdmitted: { name: 'has_admitted', type: 'boolean', default: false },
    expiresAt: { name: 'expires_at', type: 'timestamptz' },
  },
  uniques: [{ name: 'invitations_token', columns: ['tokenHash'] }],
  indices: [{ name: 'invitations_by_journey', columns: ['journeyId'] }],
});
