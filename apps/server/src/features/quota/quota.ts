import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';

/** A journey counts its text in UTF-16 units. */
const BYTES_PER_UNIT = 2;

const bytesOwned = statement<[ownerId: string, exceptJourneyId: string | null], { bytes: number }>(`
  SELECT ((SELECT coalesce(sum(bytes), 0) FROM photos WHERE owner_id = $1)
    + (SELECT coalesce(sum((totals ->> 'textLength')::integer), 0) * ${BYTES_PER_UNIT} FROM journeys
      WHERE owner_id = $1 AND id IS DISTINCT FROM $2))::float8 AS bytes`);

/** Refuses what would take an account's photos and its journeys' text past the quota. */
export async function requireQuota(
  sql: Sql,
  quotaBytes: number,
  ownerId: string,
  moreBytes: number,
): Promise<void> {
  const [owned] = await bytesOwned(sql, ownerId, null);
  if ((owned?.bytes ?? 0) + moreBytes <= quotaBytes) return;
  const message = `An account holds up to ${quotaBytes / 1e6} MB of photos and text.`;
  throw new ApiError('quota_exceeded', message);
}

/** The length of text that one journey may reach, beside all else that its owner has. */
export async function textAllowance(
  sql: Sql,
  quotaBytes: number,
  { id, ownerId }: { id: string; ownerId: string },
): Promise<number> {
  const [others] = await bytesOwned(sql, ownerId, id);
  return (quotaBytes - (others?.bytes ?? 0)) / BYTES_PER_UNIT;
}
