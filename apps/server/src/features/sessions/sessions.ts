import { randomUUID } from 'node:crypto';
import { LessThanOrEqual } from 'typeorm';
import { statement, type Sql } from '../../db/database.ts';
import { DAY } from '../../durations.ts';
import type { Caller } from '../../http/handlers.ts';
import { hashToken, newToken } from '../../secrets.ts';
import { Sessions } from './entities.ts';

const LIFETIME = 90 * DAY;

/** A session slides at most this often, so that requests do not each cost a write. */
const RENEWAL_INTERVAL = DAY;

const liveSession = statement<[tokenHash: string, now: Date], Caller & { expiresAt: Date }>(`
  SELECT id AS "sessionId", user_id AS "userId", expires_at AS "expiresAt"
  FROM sessions WHERE token_hash = $1 AND expires_at > $2`);

/** Returns the token, of which only the hash is kept. */
export async function startSession(sql: Sql, userId: string, now: number): Promise<string> {
  const token = newToken();
  await sql.manager.insert(Sessions, {
    id: randomUUID(),
    tokenHash: hashToken(token),
    userId,
    createdAt: new Date(now),
    expiresAt: new Date(now + LIFETIME),
  });
  return token;
}

export async function resumeSession(sql: Sql, token: string, now: number): Promise<Caller | null> {
  const [session] = await liveSession(sql, hashToken(token), new Date(now));
  if (!session) return null;
  const { sessionId, userId, expiresAt } = session;
  if (now + LIFETIME - expiresAt.getTime() >= RENEWAL_INTERVAL) {
    await sql.manager.update(Sessions, { id: sessionId }, { expiresAt: new Date(now + LIFETIME) });
  }
  return { sessionId, userId };
}

export async function endSession(sql: Sql, sessionId: string): Promise<void> {
  await sql.manager.delete(Sessions, { id: sessionId });
}

export async function purgeSessions(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(Sessions, { expiresAt: LessThanOrEqual(new Date(now)) });
}
