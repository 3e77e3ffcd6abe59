import { statement } from '../../db/database.ts';
import { journeysOfSql } from '../journeys/index.ts';

export interface SessionSnapshot {
  sessionId: string;
  /** The counter of each journey that the session's user belongs to. */
  versions: Record<string, number>;
  /** Differs whenever those journeys, their names or their guests do. */
  roster: string;
}

/** A session that has ended gives no row. */
export const snapshotsOf = statement<[sessionIds: string[], now: Date], SessionSnapshot>(`
  SELECT sessions.id AS "sessionId", seen.* FROM sessions, LATERAL (
    SELECT coalesce(json_object_agg(id, version), '{}') AS versions,
      md5(coalesce(string_agg(concat(id, name, ARRAY(
        SELECT user_id || role FROM guests WHERE journey_id = journey.id ORDER BY user_id
      )), '' ORDER BY id), '')) AS roster
    FROM ${journeysOfSql('sessions.user_id')} journey
  ) seen
  WHERE sessions.id = ANY ($1) AND expires_at > $2`);

export const movedJourneys = statement<[ids: string[], versions: number[]], { id: string }>(`
  SELECT id FROM unnest($1::uuid[], $2::int[]) known (id, version)
  WHERE version <> (SELECT version FROM journeys WHERE journeys.id = known.id)`);
