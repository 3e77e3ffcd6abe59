import { targetOf, type Notification, type User } from '@tidy/api';
import { MAX_REMINDER_DELAY_MS } from '@tidy/domain';
import type { Context } from '../../context.ts';
import type { Job } from '../../db/job-queue.ts';
import { DAY, MINUTE, SECOND } from '../../durations.ts';
import { wordsIn } from '../../languages/index.ts';
import { PLATFORMS, type Platform, type PushOutcome } from '../../services/push/pusher.ts';
import { addressGathered, addressPushes } from './addressing.ts';
import { forgetDeadToken } from './device-tokens.ts';
import { claimPushes, settlePushes, type ClaimedPush } from './outbox.ts';
import { wordsFor } from './words.ts';

/** Longer than any gateway is given to answer. */
const LEASE = 2 * MINUTE;
const FIRST_WAIT = 10 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;

/** The switch in Settings that stops each kind's push. */
const SWITCHES: Record<Notification['kind'], keyof User['notifyPrefs']> = {
  reminder: 'reminders',
  bags: 'reminders',
  news: 'news',
  encourage: 'social',
  comment: 'social',
  follow: 'social',
  joined: 'social',
  hidden: 'social',
  milestone: 'social',
};

function isWanted(push: ClaimedPush, now: number): boolean {
  if (!push.deliverable || push.read || !push.notifyPrefs[SWITCHES[push.kind]]) return false;
  // The extra minute lets a reminder out that was made at the last moment.
  const lifetime = SWITCHES[push.kind] === 'reminders' ? MAX_REMINDER_DELAY_MS + MINUTE : DAY;
  return now - push.createdAt.getTime() <= lifetime;
}

/** Doubles with each try. The random id adds up to a quarter, so that retries come spread out. */
function waitAfter({ attempts, notificationId }: ClaimedPush, asked = 0): number {
  const wait = Math.max(
    Math.min(asked, DAY),
    Math.min(FIRST_WAIT * 2 ** (attempts - 1), LONGEST_WAIT),
  );
  return wait * (1 + Number.parseInt(notificationId.slice(0, 2), 16) / 1024);
}

async function attempt(
  { pusher, db, clock }: Context,
  push: ClaimedPush,
): Promise<PushOutcome | null> {
  const now = clock();
  const words = isWanted(push, now) && wordsFor(push, await wordsIn(push.language));
  if (!words) return null;
  const { to, kind, gathered, notificationId } = push;
  // With no one target, a tap opens the list of notifications.
  const target = gathered && gathered.targets > 1 ? { kind, refId: null } : targetOf(push);
  const data = { ...target, notificationId };
  const outcome = await pusher.send({ to, ...words, data });
  if (outcome.status === 'unregistered') await forgetDeadToken(db, to.token, outcome.since ?? now);
  return outcome;
}

async function sendBatch(
  context: Context,
  platform: Platform,
  pushes: ClaimedPush[],
): Promise<void> {
  const { db, clock, log } = context;
  const faults = new Map<string, number>();
  const settled = await Promise.all(
    pushes.map(async (push) => {
      const outcome = await attempt(context, push);
      if (outcome && 'reason' in outcome) {
        const fault = `${outcome.status}: ${outcome.reason}`;
        faults.set(fault, (faults.get(fault) ?? 0) + 1);
      }
      const retryAt =
        outcome?.status === 'failed' ? new Date(clock() + waitAfter(push, outcome.wait)) : null;
      return { sessionId: push.sessionId, notificationId: push.notificationId, retryAt };
    }),
  );
  await settlePushes(db, JSON.stringify(settled));
  for (const [fault, count] of faults) log.warn({ platform, fault, count }, 'Pushes did not go');
}

async function sendDue(
  context: Context,
  platform: Platform,
  stopping?: AbortSignal,
): Promise<void> {
  const { db, clock, settings } = context;
  while (!stopping?.aborted) {
    const addressed = [
      ...(await addressPushes(db, settings.slowBursts)),
      ...(await addressGathered(db, new Date(clock()))),
    ];
    const now = clock();
    const pushes = await claimPushes(db, platform, new Date(now), new Date(now + LEASE));
    if (pushes.length > 0) await sendBatch(context, platform, pushes);
    else if (addressed.length === 0) return;
  }
}

/** One job for each platform, so that a gateway that stalls holds up no other. */
export function pushJobs(context: Context): Job[] {
  return PLATFORMS.map((platform) => ({
    name: `push-${platform}`,
    every: 2 * SECOND,
    run: (stopping?: AbortSignal) => sendDue(context, platform, stopping),
  }));
}
