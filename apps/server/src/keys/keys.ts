import { hkdfSync } from 'node:crypto';
import { EntitySchema } from 'typeorm';

import type { Settings } from '../config/settings.ts';
import { statement, type Database } from '../db/database.ts';
import { KEY_BYTES, loadKey } from './key-file.ts';
import { newToken } from './tokens.ts';

export interface Keys {
  signInCodeKey: Buffer;
  urlSigningKey: Buffer;
  mailOutboxKey: Buffer;
  suspensionKey: Buffer;
}

export const SharedSecrets = new EntitySchema<{ name: string; secret: string }>({
  name: 'shared_secrets',
  columns: { name: { type: 'text', primary: true }, secret: { type: 'text' } },
});

// The update changes nothing. It makes the statement return the secret of whoever was first.
const offerSecret = statement<[secret: string], { secret: string }>(`
  INSERT INTO shared_secrets VALUES ('keys', $1)
  ON CONFLICT (name) DO UPDATE SET name = excluded.name RETURNING secret`);

/**
 * A single machine keeps the secret in a file, apart from the data. Several machines share only the
 * database, so there it is stored in a table.
 */
async function generatedSecret(db: Database, dataDir: string): Promise<Buffer | string> {
  if (db.kind === 'embedded') return loadKey(dataDir, 'secret');
  const [row] = await offerSecret(db, newToken());
  if (!row) throw new Error('The database returned no secret.');
  return row.secret;
}

/** A key for each purpose, all derived from the one secret that every server sees. */
export async function loadKeys({ secretKey, dataDir }: Settings, db: Database): Promise<Keys> {
  const secret = secretKey ?? (await generatedSecret(db, dataDir));
  const keyFor = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
  return {
    signInCodeKey: keyFor('sign-in-code'),
    urlSigningKey: keyFor('url-signing'),
    mailOutboxKey: keyFor('mail-outbox'),
    suspensionKey: keyFor('suspended-address'),
  };
}
