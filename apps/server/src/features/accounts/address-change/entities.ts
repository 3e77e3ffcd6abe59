import { EntitySchema, LessThanOrEqual } from 'typeorm';
import { belongsTo, counter } from '../../../db/columns.ts';
import type { Sql } from '../../../db/database.ts';

interface AddressChange {
  userId: string;
  email: string;
  codeHash: string;
  tries: number;
  expiresAt: Date;
}

/** The address that a user last asked for and has not confirmed yet. */
export const AddressChanges = new EntitySchema<AddressChange>({
  name: 'address_changes',
  columns: {
    userId: { ...belongsTo('users', 'user_id', 'address_changes_user'), primary: true },
    email: { type: 'text' },
    codeHash: { name: 'code_hash', type: 'text' },
    tries: counter('tries'),
    expiresAt: { name: 'expires_at', type: 'timestamptz' },
  },
});

export async function purgeAddressChanges(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(AddressChanges, { expiresAt: LessThanOrEqual(new Date(now)) });
}
