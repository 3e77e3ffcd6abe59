import { DatabaseSync } from 'node:sqlite';

const files = new Map<string, DatabaseSync>();
let full = false;

/** Makes every write fail as it would on a full disk. */
export function setDiskFull(isFull: boolean): void {
  full = isFull;
}

function fileNamed(name: string): DatabaseSync {
  const db = files.get(name) ?? new DatabaseSync(':memory:');
  files.set(name, db);
  return db;
}

/** Stands in for expo-sqlite with Node's own SQLite, so the app's SQL really runs. */
export async function openDatabaseAsync(name: string) {
  const db = fileNamed(name);
  return {
    execAsync: async (sql) => db.exec(sql),
    getFirstAsync: async (sql, ...values) => db.prepare(sql).get(...values) ?? null,
    getAllAsync: async (sql, ...values) => Array.from(db.prepare(sql).all(...values)),
    async runAsync(sql, ...values) {
      if (full) throw new Error('database or disk is full');
      return db.prepare(sql).run(...values);
    },
    async withTransactionAsync(task) {
      db.exec('BEGIN');
      try {
        await task();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export function emptyDatabases(): void {
  full = false;
  for (const db of files.values()) {
    const tables = db.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).all();
    for (const { name } of tables) db.exec(`DELETE FROM ${String(name)}`);
  }
}

/** Each database's tables, with their SQL and their rows. */
export function dumpDatabases() {
  return [...files].map(([name, db]) => ({
    name,
    tables: db
      .prepare(`SELECT name, sql FROM sqlite_schema WHERE type = 'table'`)
      .all()
      .map((table) => ({
        ...table,
        rows: db.prepare(`SELECT * FROM ${String(table.name)}`).all(),
      })),
  }));
}

/** In place, since the app may have its connection open already. */
export function loadDatabases(dumped): void {
  for (const { name, tables } of dumped) {
    const db = fileNamed(name);
    for (const table of tables) {
      db.exec(`DROP TABLE IF EXISTS ${table.name}; ${table.sql}`);
      for (const values of table.rows.map(Object.values)) {
        db.prepare(`INSERT INTO ${table.name} VALUES (${values.map(() => '?').join()})`).run(
          ...values,
        );
      }
    }
  }
}
