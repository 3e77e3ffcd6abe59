import type { Limit } from '../../http/rate-limit.ts';
import type { Settings } from '../../settings.ts';

const SLOWED = { partsOfAnHour: 10, newcomersWeight: 2 };
const UNSLOWED = { partsOfAnHour: 1, newcomersWeight: 1 };

export interface WritingLimit extends Limit {
  /** SQL for how many uses one writing counts as, given its author's id and the time. */
  weight: (authorId: string, now: string) => string;
}

/**
 * Hands an hourly allowance out in parts, so that nobody can spend it in one burst and fill the
 * feed. In an account's first week each writing counts twice, since a new account costs nothing.
 */
export function slowBursts(hourly: Limit, settings: Pick<Settings, 'slowBursts'>): WritingLimit {
  const { partsOfAnHour, newcomersWeight } = settings.slowBursts ? SLOWED : UNSLOWED;
  return {
    ...hourly,
    count: hourly.count / partsOfAnHour,
    per: hourly.per / partsOfAnHour,
    weight: (authorId, now) => `(
      SELECT CASE WHEN created_at > ${now}::timestamptz - interval '7 days'
        THEN ${newcomersWeight} ELSE 1 END
      FROM users WHERE id = ${authorId})`,
  };
}
