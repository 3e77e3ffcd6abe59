import { defineConfig } from 'vitest/config';

const common = {
  // Generous, because creating a database on a busy two-core machine takes many seconds.
  testTimeout: 120_000,
  hookTimeout: 120_000,
  // Loading the server anew for every file would take longer than the tests. Each has its own data.
  isolate: false,
};
const S3_TESTS = 'apps/server/src/services/media/s3-media-store.test.ts';
/** These start the server as a program, or make and restore whole databases. */
const OPERATIONS_TESTS = [
  'apps/server/src/{backup,check,cli}/*.test.ts',
  'apps/server/src/**/{main,crash}.test.ts',
  'scripts/demo/*.test.ts',
];
const server = { ...common, include: ['apps/server/src/**/*.test.ts'], exclude: [S3_TESTS] };

const packages = {
  ...common,
  name: 'packages',
  include: [
    'packages/*/src/**/*.test.ts',
    'apps/console/src/**/*.test.ts',
    'apps/mobile/scripts/*.test.ts',
    'scripts/**/*.test.ts',
  ],
  exclude: OPERATIONS_TESTS,
};
const serverEmbedded = {
  ...server,
  name: 'server-embedded',
  exclude: [S3_TESTS, ...OPERATIONS_TESTS],
};
// Isolated, since the server bars sharp from SVG for the whole process, and the demo draws with it.
const operations = { ...common, name: 'operations', include: OPERATIONS_TESTS, isolate: true };
const serverPostgres = {
  ...server,
  name: 'server-postgres',
  globalSetup: 'scripts/testing/postgres-setup.ts',
};
const serverS3 = {
  ...common,
  name: 'server-s3',
  include: [S3_TESTS],
  globalSetup: 'scripts/testing/seaweed-setup.ts',
};

export default defineConfig({
  test: {
    projects: [packages, serverEmbedded, operations, serverPostgres, serverS3].map((test) => ({
      test,
    })),
  },
});
