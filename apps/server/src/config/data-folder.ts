import { access, constants, mkdir } from 'node:fs/promises';
import { errorReason } from '../error-facts.ts';
import { StartupError } from './startup-error.ts';

export async function prepareDataFolder(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new StartupError(`DATA_DIR ${dataDir} is not a writable folder: ${errorReason(error)}`);
  }
}
