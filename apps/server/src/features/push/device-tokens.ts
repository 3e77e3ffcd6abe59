import { ECDH } from 'node:crypto';
import { ApiError, type RouteInput } from '@tidy/api';
import { LessThanOrEqual, Not } from 'typeorm';
import { statement, type Sql } from '../../db/database.ts';
import type { Caller } from '../../http/handlers.ts';
import { isPushEndpoint } from '../../services/push/push-hosts.ts';
import type { Device } from '../../services/push/pusher.ts';
import { DeviceTokens } from './entities.ts';

function isOnCurve(publicKey: string): boolean {
  try {
    ECDH.convertKey(publicKey, 'prime256v1', 'base64url');
    return true;
  } catch {
    return false;
  }
}

export function deviceOf(body: RouteInput<'PUT /api/device-token'>['body']): Device {
  if (body.platform === 'android') return { ...body, keys: null };
  if (body.platform === 'ios') return { ...body, token: body.token.toLowerCase(), keys: null };
  const { endpoint, keys } = body.subscription;
  if (!isPushEndpoint(endpoint)) {
    const message = "The endpoint is not at a browser's push service that this server knows.";
    throw new ApiError('invalid_input', message, 'subscription.endpoint');
  }
  if (!isOnCurve(keys.p256dh)) {
    throw new ApiError('invalid_input', 'That is no P-256 key.', 'subscription.keys.p256dh');
  }
  return { platform: 'web', token: endpoint, keys };
}

// Two sessions that register one token take turns, and the session cannot end meanwhile.
const lockForRegistering = statement<[sessionId: string, token: string]>(
  'SELECT pg_advisory_xact_lock(hashtext($2)) FROM sessions WHERE id = $1 FOR KEY SHARE',
);

export async function registerDevice(
  tx: Sql,
  { sessionId, userId }: Caller,
  device: Device,
  now: number,
): Promise<void> {
  const [session] = await lockForRegistering(tx, sessionId, device.token);
  if (!session) throw new ApiError('unauthenticated', 'This session has ended. Sign in again.');
  await tx.manager.delete(DeviceTokens, { token: device.token, sessionId: Not(sessionId) });
  const row = { ...device, sessionId, userId, registeredAt: new Date(now) };
  await tx.manager.upsert(DeviceTokens, row, ['sessionId']);
}

/** A token that was registered again after the gateway gave it up is alive after all. */
export async function forgetDeadToken(sql: Sql, token: string, deadSince: number): Promise<void> {
  const registeredAt = LessThanOrEqual(new Date(deadSince));
  await sql.manager.delete(DeviceTokens, { token, registeredAt });
}
