import { join } from 'node:path';
import { projectRoot } from '../project-paths.ts';
import { workspaceScript, type Command } from '../run-program.ts';
import { buildWhatIsStale } from '../setup/builds.ts';
import { provideChromium } from '../setup/chromium.ts';
import { contentHash } from '../setup/content-hash.ts';
import { provideOtherBrowsers } from '../setup/other-browsers.ts';
import { providePgBouncer } from '../setup/pgbouncer-binary.ts';
import { providePostgres } from '../setup/postgres-binaries.ts';
import { provideSeaweed } from '../setup/seaweed-binary.ts';
import { checkFirstLoad } from './bundle-size.ts';
import type { Output, Step } from './run-checks.ts';

type Part = 'quick' | 'slow';

/** Runs the command once all that it needs is there. */
const command =
  (words: Command, ...needs: (() => Promise<void>)[]) =>
  async ({ run }: Output): Promise<void> => {
    for (const provide of needs) await provide();
    await run(words);
  };

const vitest = (...projects: string[]): Command => [
  'vitest',
  'run',
  ...projects.map((name) => `--project=${name}`),
];
const TYPE_CHECK: Command = [
  'tsc',
  '--build',
  '--force',
  '.',
  'apps/mobile',
  'apps/console',
  'bench/bare-app',
];
const browserTests = (project: string, provideBrowser = provideChromium): Step['check'] =>
  command(
    [
      'playwright',
      'test',
      '--config=e2e',
      `--project=${project}`,
      `--output=test-results/${project}`,
    ],
    provideBrowser,
    buildWhatIsStale,
  );
const screenTests =
  (platform: string): Step['check'] =>
  async ({ run }) => {
    const jest: Command = [
      ...workspaceScript('@tidy/mobile', 'test'),
      '--',
      `--selectProjects=${platform}`,
    ];
    // One small file fills Jest's cache. Otherwise every worker would compile all the libraries.
    await run([...jest, '--testPathPatterns=calendar-screen']);
    await run(jest);
  };

/** Whatever makes or uses the web build is in the first lane, so that no two steps build at once. */
const lanes: readonly (readonly (Step & { part: Part })[])[] = [
  [
    { name: 'catalog', part: 'quick', check: checkCatalog },
    { name: 'web', part: 'quick', check: buildWhatIsStale },
    { name: 'size', part: 'quick', check: checkSize },
    { name: 'browser', part: 'quick', check: browserTests('main') },
    { name: 'looks', part: 'slow', check: browserTests('looks') },
    {
      name: 'other-browsers',
      part: 'slow',
      check: browserTests('other-browsers', provideOtherBrowsers),
    },
    { name: 'upgrades', part: 'slow', check: browserTests('upgrades') },
    { name: 'package', part: 'slow', check: checkPackage },
    {
      name: 'phone',
      part: 'slow',
      check: command(workspaceScript('@tidy/mobile', 'build:native')),
    },
  ],
  [{ name: 'screens', part: 'quick', check: screenTests('iOS') }],
  [
    { name: 'format', part: 'quick', check: command(['prettier', '--check', '.']) },
    { name: 'lint', part: 'quick', check: command(['oxlint']) },
    { name: 'types', part: 'quick', check: command(TYPE_CHECK) },
    { name: 'imports', part: 'quick', check: command(['depcruise', '.']) },
    { name: 'unused', part: 'quick', check: command(['knip']) },
    { name: 'unit', part: 'quick', check: command(vitest('packages', 'server-embedded')) },
    { name: 'android', part: 'slow', check: screenTests('Android') },
    { name: 'operations', part: 'slow', check: command(vitest('operations')) },
    { name: 'postgres', part: 'slow', check: command(vitest('server-postgres'), providePostgres) },
    { name: 's3', part: 'slow', check: command(vitest('server-s3'), provideSeaweed) },
    {
      name: 'stress',
      part: 'slow',
      check: command(
        [process.execPath, 'stress/run.ts', '--short'],
        providePostgres,
        providePgBouncer,
        provideSeaweed,
      ),
    },
  ],
];

/** The steps that are named, by themselves or by their part. Naming none gives the quick part. */
export function selectChecks(names: readonly string[]): Step[][] {
  const known = ['quick', 'slow', 'all', ...lanes.flat().map(({ name }) => name)];
  const unknown = names.find((name) => !known.includes(name));
  if (unknown !== undefined) {
    throw new Error(`There is no step "${unknown}". Name any of: ${known.join(', ')}.`);
  }
  const wanted = names.length > 0 ? names : ['quick'];
  return lanes.map((lane) =>
    lane.filter(({ name, part }) => [name, part, 'all'].some((word) => wanted.includes(word))),
  );
}

async function checkCatalog({ run }: Output): Promise<void> {
  const catalogs = ['apps/*/src/locales/*.po'];
  const before = contentHash(projectRoot, catalogs);
  for (const app of ['@tidy/mobile', '@tidy/console']) await run(workspaceScript(app, 'i18n'));
  if (contentHash(projectRoot, catalogs) !== before) {
    throw new Error('The message catalog was out of date. It has been updated: commit it.');
  }
  await run(workspaceScript('@tidy/mobile', 'i18n:check'));
}

async function checkSize({ print }: Output): Promise<void> {
  await buildWhatIsStale();
  print(checkFirstLoad(join(projectRoot, 'apps/mobile/dist')));
}

async function checkPackage(): Promise<void> {
  await buildWhatIsStale();
  await (await import('../package/bundle.ts')).bundleCommand();
  await (await import('../package/try-package.ts')).tryPackage();
}
