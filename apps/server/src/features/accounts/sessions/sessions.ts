import { randomUUID } from 'node:crypto';
import type { SignedInDevice } from '@tidy/api';
import { LessThanOrEqual, MoreThan, Not } from 'typeorm';
import { batched } from '../../../db/batched.ts';
import { epochMs } from '../../../db/columns.ts';
import { statement, type Sql } from '../../../db/database.ts';
import { DAY, HOUR } from '../../../durations.ts';
import type { Caller } from '../../../http/handlers.ts';
import { hashToken, newToken } from '../../../keys/tokens.ts';
import { hasTombstone } from '../../tombstones/index.ts';
import { Sessions } from './entities.ts';

const LIFETIME = 90 * DAY;

/** A session slides at most this often, so that requests do not each cost a write. */
const RENEWAL_INTERVAL = HOUR;

const sessionByToken = batched<{ hash: string }, Caller & { expiresAt: number }>(
  statement(`
    SELECT nth, session.* FROM jsonb_to_recordset($1) AS asked (nth integer, hash text), LATERAL (
      SELECT id AS "sessionId", user_id AS "userId", ${epochMs('expires_at')} AS "expiresAt"
      FROM sessions WHERE token_hash = asked.hash LIMIT 1
    ) session`),
);

/** Returns the token, of which only the hash is kept. */
export async function startSession(
  sql: Sql,
  userId: string,
  label: string | null,
  now: number,
): Promise<string> {
  const token = newToken();
  await sql.manager.insert(Sessions, {
    id: randomUUID(),
    tokenHash: hashToken(token),
    userId,
    label,
    createdAt: new Date(now),
    expiresAt: new Date(now + LIFETIME),
  });
  return token;
}

export async function resumeSession(
  sql: Sql,
  token: string,
  now: number,
): Promise<Caller | 'deleted' | null> {
  const session = await sessionByToken(sql, { hash: hashToken(token) });
  if (!session) return (await hasTombstone(sql, token)) ? 'deleted' : null;
  const { sessionId, userId, expiresAt } = session;
  if (expiresAt <= now) return null;
  if (now + LIFETIME - expiresAt >= RENEWAL_INTERVAL) {
    // On a full disk members can still read, and a later request renews the session.
    await sql.manager
      .update(Sessions, { id: sessionId }, { expiresAt: new Date(now + LIFETIME) })
      .catch(() => {});
  }
  return { sessionId, userId };
}

export async function listDevices(
  sql: Sql,
  { userId, sessionId }: Caller,
  now: number,
): Promise<SignedInDevice[]> {
  const sessions = await sql.manager.find(Sessions, {
    where: { userId, expiresAt: MoreThan(new Date(now)) },
    order: { expiresAt: 'DESC' },
  });
  return sessions
    .map(({ id, label, createdAt, expiresAt }) => ({
      id,
      label,
      current: id === sessionId,
      createdAt: createdAt.toISOString(),
      lastUsedAt: new Date(expiresAt.getTime() - LIFETIME).toISOString(),
    }))
    .toSorted((a, b) => Number(b.current) - Number(a.current));
}

/** False when the user has no such session. */
export async function endSession(sql: Sql, { userId, sessionId }: Caller): Promise<boolean> {
  const { affected } = await sql.manager.delete(Sessions, { id: sessionId, userId });
  return affected === 1;
}

export async function endOtherSessions(sql: Sql, { userId, sessionId }: Caller): Promise<void> {
  await sql.manager.delete(Sessions, { id: Not(sessionId), userId });
}

export async function purgeSessions(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(Sessions, { expiresAt: LessThanOrEqual(new Date(now)) });
}
