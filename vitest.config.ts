import { defineConfig } from 'vitest/config';
import { findPostgres } from './scripts/postgres.ts';

const withPostgres = Boolean(process.env.CI) || findPostgres() !== undefined;
if (!withPostgres)
  console.warn('Postgres was not found: API tests use the embedded database only.');

// Generous, because creating a database on a busy two-core machine takes seconds.
const timeouts = { testTimeout: 30_000, hookTimeout: 60_000 };
const server = { ...timeouts, include: ['apps/server/src/**/*.test.ts'] };

const packages = {
  ...timeouts,
  name: 'packages',
  include: ['packages/*/src/**/*.test.ts', 'apps/console/src/**/*.test.ts', 'scripts/**/*.test.ts'],
};
const serverEmbedded = { ...server, name: 'server-embedded' };
const serverPostgres = {
  ...server,
  name: 'server-postgres',
  globalSetup: 'scripts/testing/postgres-setup.ts',
};

export default defineConfig({
  test: {
    projects: [packages, serverEmbedded, ...(withPostgres ? [serverPostgres] : [])].map((test) => ({
      test,
    })),
  },
});
