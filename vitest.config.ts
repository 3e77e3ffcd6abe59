import { defineConfig } from 'vitest/config';
import { findPostgres } from './scripts/postgres.ts';
import { findSeaweed } from './scripts/seaweed.ts';

const withPostgres = Boolean(process.env.CI) || findPostgres() !== undefined;
if (!withPostgres)
  console.warn('Postgres was not found: API tests use the embedded database only.');
const withS3 = Boolean(process.env.CI) || findSeaweed() !== undefined;
if (!withS3) console.warn('SeaweedFS was not found: the S3 store is not tested.');

// Generous, because creating a database on a busy two-core machine takes seconds.
const timeouts = { testTimeout: 30_000, hookTimeout: 60_000 };
const S3_TESTS = 'apps/server/src/services/s3-media-store.test.ts';
const server = { ...timeouts, include: ['apps/server/src/**/*.test.ts'], exclude: [S3_TESTS] };

const packages = {
  ...timeouts,
  name: 'packages',
  include: [
    'packages/*/src/**/*.test.ts',
    'apps/console/src/**/*.test.ts',
    'apps/mobile/scripts/*.test.ts',
    'scripts/**/*.test.ts',
  ],
};
const serverEmbedded = { ...server, name: 'server-embedded' };
const serverPostgres = {
  ...server,
  name: 'server-postgres',
  globalSetup: 'scripts/testing/postgres-setup.ts',
};
const serverS3 = {
  ...timeouts,
  name: 'server-s3',
  include: [S3_TESTS],
  globalSetup: 'scripts/testing/seaweed-setup.ts',
};

export default defineConfig({
  test: {
    projects: [
      packages,
      serverEmbedded,
      ...(withPostgres ? [serverPostgres] : []),
      ...(withS3 ? [serverS3] : []),
    ].map((test) => ({
      test,
    })),
  },
});
