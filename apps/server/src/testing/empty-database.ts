import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import server from '../../package.json' with { type: 'json' };
import { createCluster } from '../db/embedded/cluster.ts';

const templates = join(import.meta.dirname, '../../../../node_modules/.cache/test-databases');
const template = join(templates, server.dependencies['@electric-sql/pglite']);

async function makeTemplate() {
  const own = `${template}-${randomUUID()}`;
  await mkdir(templates, { recursive: true });
  await createCluster(own);
  // Another test may have finished its own first.
  await rename(own, template).catch(() => rm(own, { recursive: true }));
}

/** Gives a data folder an empty embedded database. Copying is ten times quicker than making one. */
export async function copyEmptyDatabase(dataDir: string) {
  if (!existsSync(template)) await makeTemplate();
  await cp(template, join(dataDir, 'database'), { recursive: true });
}
