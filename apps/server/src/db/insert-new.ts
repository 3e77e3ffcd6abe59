import type { EntitySchema, ObjectLiteral, QueryDeepPartialEntity } from 'typeorm';
import type { Sql } from './database.ts';

/** Inserts the rows, apart from any that a unique key already has. */
export async function insertNew<Row extends ObjectLiteral>(
  { manager }: Sql,
  table: EntitySchema<Row>,
  rows: QueryDeepPartialEntity<Row> | QueryDeepPartialEntity<Row>[],
): Promise<void> {
  const insert = manager.createQueryBuilder().insert().into(table).values(rows);
  await insert.orIgnore().updateEntity(false).execute();
}
