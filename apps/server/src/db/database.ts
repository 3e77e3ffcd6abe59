import { hash } from 'node:crypto';
import pg, { type QueryConfig, type QueryResult, type QueryResultRow } from 'pg';
import type { DataSource, EntityManager } from 'typeorm';
import { SECOND } from '../durations.ts';
import { isConnectionFault } from './outage.ts';

export const DATABASE_TIMEOUT = 8 * SECOND;

/** The database, or one transaction in it. */
export interface Sql {
  /** typeorm's manager, for simple reads and writes. Hand-written SQL goes through `statement`. */
  manager: EntityManager;
  query<Row extends QueryResultRow>(config: QueryConfig): Promise<QueryResult<Row>>;
}

export interface Database extends Sql {
  kind: 'embedded' | 'postgres';
  /**
   * The embedded database has one connection, and the transaction holds it. So `work` must use
   * the `tx` that it is given: a query on the database itself would wait for it and time out.
   */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface Statement<Values extends unknown[], Row> {
  (sql: Sql, ...values: Values): Promise<Row[]>;
  readonly text: string;
}

/** A statement that each connection parses and plans once. */
export function statement<Values extends unknown[], Row extends QueryResultRow = never>(
  text: string,
): Statement<Values, Row> {
  const name = hash('sha1', text);
  // The driver's result object stays in memory until a full garbage collection. `splice` moves the
  // rows out of it, so that they are freed as soon as the caller is done with them.
  const run = async (sql: Sql, ...values: Values): Promise<Row[]> =>
    (await sql.query<Row>({ name, text, values })).rows.splice(0);
  return Object.assign(run, { text });
}

export function databaseOver(source: DataSource, kind: Database['kind']): Database {
  const pool = poolOf(source);
  return {
    kind,
    manager: source.manager,
    query: (config) => queryOnce(pool, config),
    transaction: (work) => inTransaction(source, work),
    close: () => source.destroy(),
  };
}

function ignore(): void {}

export function poolOf({ driver }: DataSource): pg.Pool {
  if (!('master' in driver && driver.master instanceof pg.Pool)) {
    throw new Error('The data source is not connected to Postgres.');
  }
  // A connection that breaks while in use also fails its query, which is where it is reported.
  // Without a listener the same error would end the process.
  driver.master.on('acquire', (client) => client.off('error', ignore).on('error', ignore));
  return driver.master;
}

async function queryOnce<Row extends QueryResultRow>(
  pool: pg.Pool,
  config: QueryConfig,
): Promise<QueryResult<Row>> {
  const client = await pool.connect();
  try {
    return await client.query<Row>(config);
  } catch (error) {
    // The job queue sends whole transactions as one text, and a failed one stays open.
    await recover(client, error);
    throw error;
  } finally {
    client.release();
  }
}

async function inTransaction<Result>(
  source: DataSource,
  work: (tx: Sql) => Promise<Result>,
): Promise<Result> {
  const runner = source.createQueryRunner();
  const client: unknown = await runner.connect();
  if (!(client instanceof pg.Client)) throw new Error('The connection is not one to Postgres.');
  try {
    await runner.startTransaction();
    const result = await work({ manager: runner.manager, query: (config) => client.query(config) });
    await runner.commitTransaction();
    return result;
  } catch (error) {
    await recover(client, error);
    throw error;
  } finally {
    await runner.release();
  }
}

/** Makes sure that a connection never returns to the pool in the middle of a transaction. */
async function recover(client: pg.Client, error: unknown): Promise<void> {
  const discard = (): void => void client.end();
  if (isConnectionFault(error)) discard();
  else await client.query('ROLLBACK').catch(discard);
}
