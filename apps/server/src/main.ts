import { relaunchLean } from './lean-launch.ts';
import { StartupError } from './startup-error.ts';

relaunchLean();

const { commands } = await import('./commands.ts');
try {
  await commands.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`, () => process.exit(1));
}
