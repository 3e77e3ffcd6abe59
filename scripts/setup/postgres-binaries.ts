import { cachedPostgresDir, findPostgres } from '../postgres.ts';
import { fetchFromCondaForge } from './conda-forge.ts';

export async function providePostgres(): Promise<void> {
  if (findPostgres()) return;
  const otherwise = 'This needs Postgres. Install it and put `initdb` on PATH.';
  await fetchFromCondaForge('postgresql', cachedPostgresDir, otherwise);
}
