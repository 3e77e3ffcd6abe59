import pg, { type PoolConfig } from 'pg';
import { DataSource, MigrationExecutor, type EntitySchema } from 'typeorm';
import { StartupError } from '../startup-error.ts';
import { migrations } from './migrations/index.ts';

export interface DatabaseOptions {
  entities: EntitySchema[];
  /** How long a request waits for the database, in milliseconds. */
  timeout: number;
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

/** Applies all pending migrations or none. Servers that start together take turns. */
export async function migrate(source: DataSource): Promise<void> {
  await source.transaction(async (manager) => {
    await manager.query(`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
    const executor = new MigrationExecutor(source, manager.queryRunner);
    const applied = await executor.getExecutedMigrations();
    if (applied.length > migrations.length) {
      throw new StartupError('The database belongs to a newer release. Upgrade this server.');
    }
    await executor.executePendingMigrations();
  });
}
