import type { Context } from '../../../context.ts';
import { DAY } from '../../../durations.ts';
import { rateLimit, type Limit } from '../../../http/rate-limit.ts';

const SLOWED = { partsOfAnHour: 10, newcomersWeight: 2 };
const UNSLOWED = { partsOfAnHour: 1, newcomersWeight: 1 };
const NEWCOMER_FOR = 7 * DAY;

type CountWriting = (author: { id: string; joinedAt: Date }, now: number) => Promise<void>;

/**
 * The limit on posts, or on comments. It hands the hourly allowance out in parts, so that nobody
 * can spend it in one burst and fill the feed. In an account's first week each one counts twice,
 * since a new account costs a spammer nothing.
 */
export function writingLimit({ db, settings }: Context, hourly: Limit): CountWriting {
  const { partsOfAnHour, newcomersWeight } = settings.slowBursts ? SLOWED : UNSLOWED;
  const count = rateLimit(db, {
    ...hourly,
    count: hourly.count / partsOfAnHour,
    per: hourly.per / partsOfAnHour,
  });
  return ({ id, joinedAt }, now) =>
    count(id, now - joinedAt.getTime() < NEWCOMER_FOR ? newcomersWeight : 1);
}
