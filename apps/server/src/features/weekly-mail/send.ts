import { randomUUID } from 'node:crypto';
import { dayInZone, hourInZone, isPaused, weekdayOf } from '@tidy/domain';
import type { Context } from '../../context.ts';
import { DAY } from '../../durations.ts';
import { wordsIn } from '../../languages/index.ts';
import { membershipsOf, type JourneyStore } from '../journeys/index.ts';
import { weeklyLetter } from './letter.ts';
import { claimReader, latestReplies, owedReaders, readersZones, type Reader } from './queries.ts';
import { unsubscribeUrl } from './unsubscribe-link.ts';

/** Sunday, and Monday for those whose server was off on Sunday. */
const WEEKDAYS = [0, 1];
const FROM_HOUR = 10;
const UNTIL_HOUR = 20;
/** Longer than those days last in all zones together, and shorter than the wait for the next. */
const LEAST_GAP = 4 * DAY;
const LONGEST_WEEK = 10 * DAY;

// Asked of Intl, which accepted the zone. The database may know another set of names.
function isMailTime(timeZone: string, now: number): boolean {
  const today = dayInZone(new Date(now), timeZone);
  const at = (hour: number): number => hourInZone(today, hour, timeZone);
  return WEEKDAYS.includes(weekdayOf(today)) && at(FROM_HOUR) <= now && now < at(UNTIL_HOUR);
}

async function sendTo(
  context: Context,
  journeyStore: JourneyStore,
  { id, displayName, timeZone, language, lastMailAt }: Reader,
  now: number,
): Promise<void> {
  const { db, mailer, publicUrl } = context;
  const [membership] = await membershipsOf(db, id);
  const journey = membership && (await journeyStore.readWhole(membership.journey, 'owner')).journey;
  if (!journey) return;
  const last = lastMailAt?.getTime() ?? 0;
  const since = now - last < LONGEST_WEEK ? last : now - 7 * DAY;
  const paused = isPaused(journey, dayInZone(new Date(now), timeZone));
  const replies = await latestReplies(db, id, new Date(since), new Date(now));
  const words = await wordsIn(language);

  await db.transaction(async (tx) => {
    const [claimed] = await claimReader(tx, id, new Date(now - LEAST_GAP), new Date(now));
    if (!claimed) return;
    await mailer.send(tx, {
      ...weeklyLetter({ displayName, journey, since, paused, replies }, publicUrl, words),
      id: randomUUID(),
      to: claimed.email,
      userId: id,
      lifetime: 2 * DAY,
      unsubscribeUrl: unsubscribeUrl(context, id),
    });
  });
}

export async function sendWeeklyMails(context: Context, journeyStore: JourneyStore): Promise<void> {
  const { db, clock, log } = context;
  for (const { zone } of await readersZones(db)) {
    if (!isMailTime(zone, clock())) continue;
    for (const reader of await owedReaders(db, zone, new Date(clock() - LEAST_GAP))) {
      await sendTo(context, journeyStore, reader, clock()).catch((err: unknown) => {
        log.error({ err }, 'A weekly mail could not be made, and is tried again');
      });
    }
  }
}
