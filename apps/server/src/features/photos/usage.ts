import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import type { Purpose } from './entities.ts';

const markUsed = statement<[ownerId: string, purpose: Purpose, usedBy: string, ids: string[]]>(`
  UPDATE photos SET target = target || jsonb_build_object('usedBy', $3::text)
  WHERE id = ANY($4) AND owner_id = $1 AND purpose = $2 AND state = 'stored'
    AND coalesce(target ->> 'usedBy', $3) = $3
  RETURNING id`);

/** Gives uploads to the post or member that shows them. The clean-up job takes all others. */
export async function assignPhotos(
  tx: Sql,
  { ownerId, purpose, usedBy }: { ownerId: string; purpose: Purpose; usedBy: string },
  ids: string[],
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  const used = await markUsed(tx, ownerId, purpose, usedBy, ids);
  if (used.length < ids.length) throw notOwnPhoto(field);
}

/** They stop being served at once, and the clean-up job's next run removes their files. */
export const discardPhotos = statement<[ids: string[]]>(`
  UPDATE photos
  SET state = 'awaited', bytes = 0, requested_at = 'epoch', target = target || '{"usedBy": null}'
  WHERE id = ANY($1)`);

export function notOwnPhoto(field: string): ApiError {
  return new ApiError('not_found', 'You have no uploaded photo with that id to use here.', field);
}
