import { join } from 'node:path';

export const projectRoot = join(import.meta.dirname, '..');

/** Holds the tools and build records that the scripts make. Safe to delete. */
export const cacheDir = join(projectRoot, '.cache');
