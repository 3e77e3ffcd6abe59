import pg from 'pg';
import type { DataSource } from 'typeorm';
import { SECOND } from '../durations.ts';
import type { Database, Sql } from './database.ts';

/** How often a server behind a pooler shows that it runs. */
export const HEARTBEAT = SECOND;

/** Postgres greets a client with the id of its own process. A pooler such as PgBouncer makes one up. */
export async function isBehindPooler(source: DataSource): Promise<boolean> {
  const runner = source.createQueryRunner();
  try {
    const client: unknown = await runner.connect();
    if (!(client instanceof pg.Client)) throw new Error('The connection is not one to Postgres.');
    const { rows } = await client.query<{ id: number }>('SELECT pg_backend_pid() AS id');
    return !('processID' in client && client.processID === rows[0]?.id);
  } finally {
    await runner.release();
  }
}

function unprepared(sql: Sql): Sql {
  return { manager: sql.manager, query: ({ name: _, ...config }) => sql.query(config) };
}

/**
 * A pooler may hand every transaction another connection, so nothing can be left on one: statements
 * are not prepared, and each transaction sets its own time limits.
 */
export function throughPooler(db: Database, timeLimits: Record<string, number>): Database {
  const setLimits = Object.entries(timeLimits)
    .map(([name, value]) => `SET LOCAL ${name} = ${value}`)
    .join(';');
  // The pooler's connections outlast this server, so only activity can tell `restore` that it runs.
  const heartbeat = setInterval(() => {
    db.query({ text: 'SELECT 1' }).catch(() => {});
  }, HEARTBEAT).unref();

  return {
    kind: db.kind,
    ...unprepared(db),
    transaction: (work) =>
      db.transaction(async (tx) => {
        await tx.query({ text: setLimits });
        return work(unprepared(tx));
      }),
    close() {
      clearInterval(heartbeat);
      return db.close();
    },
  };
}
