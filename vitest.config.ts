import { defineConfig } from 'vitest/config';

// Generous, because creating a database on a busy two-core machine takes seconds.
const timeouts = { testTimeout: 30_000, hookTimeout: 60_000 };
const S3_TESTS = 'apps/server/src/services/media/s3-media-store.test.ts';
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
    projects: [packages, serverEmbedded, serverPostgres, serverS3].map((test) => ({ test })),
  },
});
