import { findPgBouncer } from '../pgbouncer.ts';
import { installFromDebian } from './debian.ts';

export async function providePgBouncer(): Promise<void> {
  if (findPgBouncer()) return;
  await installFromDebian(['pgbouncer'], 'This needs PgBouncer. Install it and put it on PATH.');
}
