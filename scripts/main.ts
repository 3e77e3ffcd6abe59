// Runs before anything is installed, so nothing it loads up front may import a dependency.
import { runChecks } from './checks/run-checks.ts';
import { selectChecks } from './checks/checks.ts';
import { serveWithReload } from './serve-with-reload.ts';
import { reportFailure } from './progress.ts';
import { becomeNodeScript, run, stopProgramsOnSignal } from './run-program.ts';
import { buildWhatIsStale } from './setup/builds.ts';
import { provideChromium } from './setup/chromium.ts';
import { installDependencies } from './setup/dependencies.ts';
import { providePgBouncer } from './setup/pgbouncer-binary.ts';
import { providePostgres } from './setup/postgres-binaries.ts';
import { provideSeaweed } from './setup/seaweed-binary.ts';

const commands: Record<string, (args: string[]) => Promise<void>> = {
  async start(args) {
    await installDependencies();
    // The others need no web app, and must not replace that of a server which is running.
    if (['serve', 'check'].includes(args[0] ?? 'serve')) await buildWhatIsStale();
    becomeNodeScript('apps/server/src/main.ts', args);
  },

  async test(names) {
    const lanes = selectChecks(names);
    await installDependencies();
    if (!(await runChecks(lanes))) process.exitCode = 1;
  },

  async dev() {
    await installDependencies();
    await serveWithReload();
  },

  async demo() {
    await installDependencies();
    await buildWhatIsStale();
    becomeNodeScript('scripts/demo/run.ts', []);
  },

  async bench(args) {
    await installDependencies();
    await provideChromium();
    await providePostgres();
    await buildWhatIsStale();
    becomeNodeScript('bench/run.ts', args);
  },

  async package() {
    await installDependencies();
    await buildWhatIsStale();
    await (await import('./package/bundle.ts')).bundleCommand();
  },

  async stress(args) {
    await installDependencies();
    await providePostgres();
    await providePgBouncer();
    await provideSeaweed();
    becomeNodeScript('stress/run.ts', args);
  },

  async samples(args) {
    await installDependencies();
    await provideChromium();
    await buildWhatIsStale();
    becomeNodeScript('e2e/testing/samples/make.ts', args);
  },

  async format() {
    await installDependencies();
    await run(['prettier', '--write', '--list-different', '.']);
  },
};

stopProgramsOnSignal();
try {
  const [name = '', ...args] = process.argv.slice(2);
  const command = commands[name];
  if (!command) throw new Error(`Name one of: ${Object.keys(commands).join(', ')}.`);
  await command(args);
} catch (error) {
  reportFailure(error);
  process.exitCode = 1;
}
