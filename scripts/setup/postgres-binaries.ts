import { findProgram } from '../find-program.ts';
import { cachedPostgresDir, findPostgres } from '../postgres.ts';
import { announce } from '../progress.ts';
import { run } from '../run-program.ts';

export async function providePostgres(): Promise<void> {
  if (findPostgres()) return;
  if (!findProgram(['micromamba'])) {
    throw new Error('This needs Postgres. Install it and put `initdb` on PATH.');
  }
  announce('Fetching Postgres into .cache/postgres');
  const from = ['--override-channels', '--channel', 'conda-forge', 'postgresql'];
  await run(['micromamba', 'create', '--yes', '--quiet', '--prefix', cachedPostgresDir, ...from]);
}
