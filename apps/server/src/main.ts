import { commands } from './cli/commands.ts';
import { StartupError } from './config/startup-error.ts';

const words = process.argv.slice(2);
try {
  // Commander's own default command would take a mistyped name for an argument of `serve`.
  await commands.parseAsync(words.length > 0 ? words : ['serve'], { from: 'user' });
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`, () => process.exit(1));
}
