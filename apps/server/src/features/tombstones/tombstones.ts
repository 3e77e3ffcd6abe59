import { EntitySchema, LessThanOrEqual } from 'typeorm';
import { createdAt, epochMs } from '../../db/columns.ts';
import { statement, type Sql } from '../../db/database.ts';
import { DAY } from '../../durations.ts';
import { hashToken } from '../../keys/tokens.ts';

export const TOMBSTONES_KEPT_FOR = 365 * DAY;

/** All that stays of a deleted account, post or comment, or of a guest who has gone: hashes. */
export const Tombstones = new EntitySchema<{ hash: string; createdAt: Date }>({
  name: 'tombstones',
  columns: { hash: { type: 'text', primary: true }, createdAt },
});

const replaceSessionsByTombstones = statement<[userId: string, idHash: string, now: Date]>(`
  WITH ended AS (DELETE FROM sessions WHERE user_id = $1 RETURNING token_hash)
  INSERT INTO tombstones (hash, created_at)
  SELECT hash, $3 FROM (SELECT token_hash FROM ended UNION SELECT $2) gone (hash)
  ON CONFLICT DO NOTHING`);

/** Ends all of an account's sessions in a way that tells their devices to wipe themselves. */
export async function addAccountTombstones(sql: Sql, userId: string, now: number): Promise<void> {
  await replaceSessionsByTombstones(sql, userId, hashToken(userId), new Date(now));
}

const insertTombstone = statement<[hash: string, now: Date]>(
  'INSERT INTO tombstones (hash, created_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
);

type Writing = 'post' | 'comment';

/** Keeps a restore from reviving it. Devices choose these ids, so the kind is hashed as well. */
export async function addWritingTombstone(
  sql: Sql,
  kind: Writing,
  id: string,
  now: number,
): Promise<void> {
  await insertTombstone(sql, hashToken(`${kind} ${id}`), new Date(now));
}

interface Visit {
  journeyId: string;
  userId: string;
}

const visitHash = ({ journeyId, userId }: Visit): string =>
  hashToken(`guest ${journeyId} ${userId}`);

export async function addGuestTombstone(sql: Sql, visit: Visit, now: number): Promise<void> {
  await insertTombstone(sql, visitHash(visit), new Date(now));
}

export async function removeGuestTombstone(sql: Sql, visit: Visit): Promise<void> {
  await sql.manager.delete(Tombstones, { hash: visitHash(visit) });
}

export function hasGuestTombstone(sql: Sql, visit: Visit): Promise<boolean> {
  return sql.manager.existsBy(Tombstones, { hash: visitHash(visit) });
}

/**
 * An SQL condition for a row of `posts`, `comments`, `users` or `guests`: whether it has a
 * tombstone. It hashes as `hashToken` does.
 */
export function hasTombstoneSql(kind: Writing | 'account' | 'guest'): string {
  const key = kind === 'guest' ? `journey_id || ' ' || user_id` : 'id';
  const text = kind === 'account' ? 'id::text' : `'${kind} ' || ${key}`;
  const base64 = `encode(sha256(convert_to(${text}, 'UTF8')), 'base64')`;
  return `translate(${base64}, '+/=', '-_') IN (SELECT hash FROM tombstones)`;
}

export function hasTombstone(sql: Sql, tokenOrUserId: string): Promise<boolean> {
  return sql.manager.existsBy(Tombstones, { hash: hashToken(tokenOrUserId) });
}

export async function purgeTombstones(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(Tombstones, {
    createdAt: LessThanOrEqual(new Date(now - TOMBSTONES_KEPT_FOR)),
  });
}

export interface Tombstone {
  hash: string;
  /** Epoch milliseconds. */
  createdAt: number;
}

export const listTombstones = statement<[], Tombstone>(
  `SELECT hash, ${epochMs('created_at')} AS "createdAt" FROM tombstones`,
);

const insertTombstones = statement<[tombstones: string]>(`
  INSERT INTO tombstones (hash, created_at)
  SELECT hash, to_timestamp("createdAt" / 1000)
  FROM json_to_recordset($1) AS given (hash text, "createdAt" float8)
  ON CONFLICT DO NOTHING`);

export async function addTombstones(sql: Sql, tombstones: Tombstone[]): Promise<void> {
  await insertTombstones(sql, JSON.stringify(tombstones));
}
