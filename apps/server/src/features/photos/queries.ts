import { statement } from '../../db/database.ts';
import type { Photo } from './entities.ts';

const PHOTO_COLUMNS = `id, owner_id AS "ownerId", purpose, target, key, state,
  width, height, bytes, placeholder, requested_at AS "requestedAt"`;

export const photoById = statement<[id: string], Photo>(
  `SELECT ${PHOTO_COLUMNS} FROM photos WHERE id = $1`,
);

export const photoByKey = statement<[key: string], Photo>(
  `SELECT ${PHOTO_COLUMNS} FROM photos WHERE key = $1`,
);

/** Whoever writes or removes a photo's files holds this lock meanwhile. */
export const lockPhoto = statement<[key: string], Photo>(
  `SELECT ${PHOTO_COLUMNS} FROM photos WHERE key = $1 FOR UPDATE`,
);

/** Returns no row when the id is taken by a photo that belongs somewhere else. */
export const claimId = statement<
  [id: string, ownerId: string, purpose: string, target: string, key: string, now: Date]
>(`
  INSERT INTO photos
    (id, owner_id, purpose, target, key, requested_at, state, width, height, bytes, placeholder)
  VALUES ($1, $2, $3, $4, $5, $6, 'awaited', 0, 0, 0, '')
  ON CONFLICT (id) DO UPDATE
  SET requested_at = excluded.requested_at,
    target = CASE photos.state WHEN 'awaited' THEN excluded.target ELSE photos.target END
  WHERE photos.key = excluded.key
  RETURNING id`);
