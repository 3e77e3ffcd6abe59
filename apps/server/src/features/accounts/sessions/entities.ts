import { EntitySchema } from 'typeorm';
import { belongsTo } from '../../../db/columns.ts';

export interface SessionRow {
  id: string;
  tokenHash: string;
  userId: string;
  label: string | null;
  createdAt: Date;
  expiresAt: Date;
}

export const Sessions = new EntitySchema<SessionRow>({
  name: 'sessions',
  columns: {
    id: { type: 'uuid', primary: true },
    tokenHash: { name: 'token_hash', type: 'text' },
    userId: belongsTo('users', 'user_id', 'sessions_user'),
    label: { type: 'text', nullable: true },
    createdAt: { name: 'created_at', type: 'timestamptz' },
    expiresAt: { name: 'expires_at', type: 'timestamptz' },
  },
  uniques: [{ name: 'sessions_token', columns: ['tokenHash'] }],
  indices: [{ name: 'sessions_by_user', columns: ['userId'] }],
});
