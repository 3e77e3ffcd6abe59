import { findProgram } from '../find-program.ts';
import { announce } from '../progress.ts';
import { run } from '../run-program.ts';

/** Installs a package into a folder of its own. `otherwise` says what to do without micromamba. */
export async function fetchFromCondaForge(
  name: string,
  folder: string,
  otherwise: string,
): Promise<void> {
  if (!findProgram(['micromamba'])) throw new Error(otherwise);
  announce(`Fetching ${name} into ${folder}`);
  const from = ['--override-channels', '--channel', 'conda-forge', name];
  await run(['micromamba', 'create', '--yes', '--quiet', '--prefix', folder, ...from]);
}
