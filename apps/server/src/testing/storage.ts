import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import server from '../../package.json' with { type: 'json' };
import { createCluster } from '../db/embedded/cluster.ts';
import { newFolder, removeFolder } from './temp-folder.ts';

const adminUrl = process.env.TEST_DATABASE_URL;
const templates = join(import.meta.dirname, '../../../../node_modules/.cache/test-databases');

export const onPostgres = Boolean(adminUrl);

/** A data folder and an empty database of the kind under test, as the settings that name them. */
export async function createStorage(inPostgres = onPostgres) {
  const dataDir = newFolder();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (inPostgres) await asAdmin(`CREATE DATABASE ${name}`);
  else await cp(await emptyCluster(), join(dataDir, 'database'), { recursive: true });

  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: inPostgres ? new URL(`/${name}`, adminUrl).href : '' },
    async remove() {
      if (inPostgres) await asAdmin(`DROP DATABASE ${name} WITH (FORCE)`);
      removeFolder(dataDir);
    },
  };
}

/** The same, for the running test. */
export async function freshEnv() {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  return storage.env;
}

async function asAdmin(sql: string) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Copying a cluster is ten times quicker than making one. */
async function emptyCluster() {
  const template = join(templates, server.dependencies['@electric-sql/pglite']);
  if (existsSync(template)) return template;
  const own = `${template}-${randomUUID()}`;
  await mkdir(templates, { recursive: true });
  await createCluster(own);
  // Another test file may have finished its own first.
  await rename(own, template).catch(() => removeFolder(own));
  return template;
}
