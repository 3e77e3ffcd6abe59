import { join } from 'node:path';
import { projectRoot } from '../project-paths.ts';
import { run, workspaceScript } from '../run-program.ts';
import { buildWhatIsStale } from '../setup/builds.ts';
import { provideChromium } from '../setup/chromium.ts';
import { contentHash } from '../setup/content-hash.ts';
import { providePostgres } from '../setup/postgres-binaries.ts';
import { provideSeaweed } from '../setup/seaweed-binary.ts';
import { checkFirstLoad } from './bundle-size.ts';
import type { Check } from './run-checks.ts';

const checks: readonly Check[] = [
  { name: 'format', run: () => run(['prettier', '--check', '.']) },
  { name: 'lint', run: () => run(['oxlint']) },
  {
    name: 'types',
    run: () =>
      run(['tsc', '--build', '--force', '.', 'apps/mobile', 'apps/console', 'bench/bare-app']),
  },
  { name: 'imports', run: () => run(['depcruise', '.']) },
  { name: 'unused', run: () => run(['knip']) },
  { name: 'catalog', run: checkCatalog },
  { name: 'unit', run: runUnitAndApiTests },
  { name: 'stress', run: runShortStress },
  { name: 'screens', run: () => run(workspaceScript('@tidy/mobile', 'test')) },
  { name: 'web', run: buildWhatIsStale },
  { name: 'size', run: checkSize },
  { name: 'package', run: checkPackage },
  { name: 'browser', run: runBrowserTests },
  { name: 'phone', run: () => run(workspaceScript('@tidy/mobile', 'build:native')) },
];

/** The named checks in their usual order, or all of them when none is named. */
export function selectChecks(names: readonly string[]): readonly Check[] {
  const known = checks.map(({ name }) => name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown !== undefined) {
    throw new Error(`There is no step "${unknown}". The steps are: ${known.join(', ')}.`);
  }
  return names.length === 0 ? checks : checks.filter(({ name }) => names.includes(name));
}

async function checkCatalog(): Promise<void> {
  const catalogs = ['apps/*/src/locales/*.po'];
  const before = contentHash(projectRoot, catalogs);
  for (const app of ['@tidy/mobile', '@tidy/console']) await run(workspaceScript(app, 'i18n'));
  if (contentHash(projectRoot, catalogs) !== before) {
    throw new Error('The message catalog was out of date. It has been updated: commit it.');
  }
  await run(workspaceScript('@tidy/mobile', 'i18n:check'));
}

/** CI must test against both. Elsewhere each is used if it is found. */
async function provideServicesInCi(): Promise<void> {
  if (!process.env.CI) return;
  await providePostgres();
  await provideSeaweed();
}

async function runShortStress(): Promise<void> {
  await provideServicesInCi();
  await run([process.execPath, 'stress/run.ts', '--short']);
}

async function runUnitAndApiTests(): Promise<void> {
  await provideServicesInCi();
  await run(['vitest', 'run']);
}

async function checkSize(): Promise<void> {
  await buildWhatIsStale();
  console.log(checkFirstLoad(join(projectRoot, 'apps/mobile/dist')));
}

async function checkPackage(): Promise<void> {
  await buildWhatIsStale();
  await (await import('../package/bundle.ts')).bundleCommand();
  await (await import('../package/try-package.ts')).tryPackage();
}

async function runBrowserTests(): Promise<void> {
  await provideChromium();
  await buildWhatIsStale();
  await run(['playwright', 'test', '--config', 'e2e']);
}
