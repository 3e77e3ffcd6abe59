import pg, { type PoolConfig } from 'pg';
import { DataSource, MigrationExecutor, type EntityManager, type EntitySchema } from 'typeorm';
import { StartupError } from '../config/startup-error.ts';
import type { Database } from './database.ts';
import { migrations } from './migrations/index.ts';

export interface DatabaseOptions {
  entities: EntitySchema[];
  /** How long a request waits for the database, in milliseconds. */
  timeout: number;
  /** Called before the embedded database is migrated. If it fails, nothing is. */
  beforeUpgrade?: (db: Database) => Promise<void>;
}

/** `connection` takes the place of the driver's socket. */
type PoolOptions = PoolConfig & { connection?: object };

export function connect(entities: EntitySchema[], pool: PoolOptions): Promise<DataSource> {
  return new DataSource({
    type: 'postgres',
    driver: pg,
    entities,
    migrations,
    installExtensions: false,
    extra: pool,
  }).initialize();
}

/** Their names, oldest first. */
export async function appliedMigrations(manager: EntityManager): Promise<string[]> {
  const executor = new MigrationExecutor(manager.dataSource, manager.queryRunner);
  return (await executor.getExecutedMigrations()).map(({ name }) => name).reverse();
}

export function areKnown(names: string[]): boolean {
  return names.every((name) => migrations.some((Migration) => new Migration().name === name));
}

/** Applies the pending migrations, or `only` those named, in the manager's transaction. */
export async function migrateWithin(manager: EntityManager, only?: string[]): Promise<void> {
  await manager.query(`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
  if (!areKnown(await appliedMigrations(manager))) {
    throw new StartupError('The database belongs to a newer release. Upgrade this server.');
  }
  const executor = new MigrationExecutor(manager.dataSource, manager.queryRunner);
  for (const migration of await executor.getPendingMigrations()) {
    if (only?.includes(migration.name) ?? true) await executor.executeMigration(migration);
  }
}

/** Applies all pending migrations or none. Servers that start together take turns. */
export function migrate(source: DataSource): Promise<void> {
  return source.transaction((manager) => migrateWithin(manager));
}

/** Whether a database that an earlier release has used is about to be migrated. */
export async function awaitsUpgrade(manager: EntityManager): Promise<boolean> {
  const applied = await appliedMigrations(manager);
  return applied.length > 0 && applied.length < migrations.length && areKnown(applied);
}
