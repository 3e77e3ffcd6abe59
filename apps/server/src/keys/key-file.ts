import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { StartupError } from '../config/startup-error.ts';
import { errorCode } from '../error-facts.ts';

export const KEY_BYTES = 32;

/** Reads a secret key of this server, which is generated on first use. */
export async function loadKey(dataDir: string, name: string): Promise<Buffer> {
  const path = join(dataDir, 'keys', `${name}.key`);
  if (!existsSync(path)) await generateKey(path);
  const key = await readFile(path);
  if (key.length !== KEY_BYTES) {
    throw new StartupError(`The key ${path} is damaged. Delete it, and a new one is generated.`);
  }
  return key;
}

/** Linking a finished file means that neither a crash nor a second server sees half a key. */
async function generateKey(path: string): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(draft, randomBytes(KEY_BYTES), { mode: 0o600, flush: true });
  try {
    await link(draft, path);
  } catch (error) {
    if (errorCode(error) !== 'EEXIST') throw error;
  } finally {
    await rm(draft);
  }
}
