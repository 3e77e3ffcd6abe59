import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { copyEmptyDatabase } from './empty-database.ts';
import { newFolder, removeFolder } from './temp-folder.ts';

const adminUrl = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(adminUrl);

/** A data folder and an empty database of the kind under test, as the settings that name them. */
export async function createStorage(inPostgres = onPostgres) {
  const dataDir = newFolder();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (inPostgres) await asAdmin(`CREATE DATABASE ${name}`);
  else await copyEmptyDatabase(dataDir);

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
