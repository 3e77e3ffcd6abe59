import { type } from 'arktype';
import { BYTES_FOR_TABLES } from '../backup/room.ts';
import { epochMs } from '../db/columns.ts';

const backlog = type({
  waiting: 'number',
  /** Whether some of it should have been taken up a quarter of an hour ago. */
  isLate: 'boolean',
});

export const parseReadings = type('string.json.parse').to({
  backlogs: { mails: backlog, pushes: backlog, reminders: backlog, deletions: backlog },
  /** The platforms whose gateway has turned a push away several times. */
  failingGateways: 'string[]',
  bytesForTables: 'number',
  clockJumpedAt: 'number | null',
  troubles: type({ name: 'string', cause: 'string', seenAt: 'number' }).array(),
});

/** All that the checks need to know from the database. */
export type Readings = typeof parseReadings.infer;

export type Query = (config: {
  text: string;
  values?: unknown[];
}) => Promise<{ rows: Record<string, unknown>[] }>;

const READINGS = `
  WITH work (kind, due_at) AS (
    SELECT 'mails', due_at FROM mail_outbox
    UNION ALL SELECT 'pushes', due_at FROM pushes
    UNION ALL SELECT 'pushes', NULL FROM notifications WHERE push_pending
    UNION ALL SELECT 'reminders', remind_at FROM users WHERE remind_at <= $1::timestamptz
    UNION ALL SELECT 'deletions', deleted_at FROM users WHERE deleted_at IS NOT NULL
  ), backlogs AS (
    SELECT kind, json_build_object('waiting', count(work.kind),
      'isLate', coalesce(min(due_at) < $1::timestamptz - interval '15 minutes', false)) AS backlog
    FROM unnest(ARRAY['mails', 'pushes', 'reminders', 'deletions']) AS kinds (kind)
    LEFT JOIN work USING (kind) GROUP BY kind
  )
  SELECT json_build_object(
    'backlogs', (SELECT json_object_agg(kind, backlog) FROM backlogs),
    'failingGateways', ARRAY(SELECT DISTINCT platform FROM pushes WHERE attempts > 2),
    'bytesForTables', (${BYTES_FOR_TABLES}),
    'clockJumpedAt', (SELECT ${epochMs('at')} FROM clock_marks WHERE name = 'jumped'),
    'troubles', ARRAY(
      SELECT json_build_object('name', name, 'cause', cause, 'seenAt', ${epochMs('seen_at')})
      FROM troubles ORDER BY name)
  )::text AS json`;

/** As JSON, so that a running server can hand them to the `check` command as they are. */
export async function takeReadings(query: Query, now: number): Promise<string> {
  const { rows } = await query({ text: READINGS, values: [new Date(now)] });
  return String(rows[0]?.json);
}
