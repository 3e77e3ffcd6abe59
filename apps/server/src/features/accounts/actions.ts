import { randomUUID } from 'node:crypto';
import { ApiError, type RouteInput } from '@tidy/api';
import { setStartDate } from '@tidy/domain';
import { readsToWrite, writeEdits } from '@tidy/sync/server';
import type { Sql } from '../../db/database.ts';
import { insertNew } from '../../db/insert-new.ts';
import { createJourney, updateLocked } from '../journeys/index.ts';
import { discardPhotos, assignPhotos } from '../photos/index.ts';
import { scheduleReminders } from '../reminders/index.ts';
import { Users } from './entities.ts';
import { getAccount, lockAccount, type Account } from './queries.ts';

const DEFAULT_REMINDER_HOUR = 9;

export async function findOrCreateAccount(sql: Sql, email: string, now: number): Promise<Account> {
  await insertNew(sql, Users, {
    id: randomUUID(),
    email,
    goalsPrivate: false,
    timeZone: 'UTC',
    reminderHour: DEFAULT_REMINDER_HOUR,
    notifyPrefs: { reminders: true, social: true, news: true, weeklyMail: false },
    rulesAccepted: false,
    createdAt: new Date(now),
  });
  return getAccount(sql, { email });
}

/** Returns the journey's id. Once there is a journey, nothing changes. */
export async function onboard(
  tx: Sql,
  userId: string,
  answers: RouteInput<'POST /api/onboarding'>['body'],
  now: number,
): Promise<string> {
  const { startDate, pace, finishDate, weekdays, dormant, ...profile } = answers;
  const { journey, reminderHour } = await lockAccount(tx, userId);
  if (journey) return journey.id;
  await tx.manager.update(Users, { id: userId }, { ...profile, onboarded: true });
  await scheduleReminders(tx, userId, { timeZone: profile.timeZone, reminderHour }, now);
  const owner = { id: userId, timeZone: profile.timeZone };
  return createJourney(tx, owner, { startDate, pace, finishDate, weekdays, dormant }, now);
}

export async function updateAccount(
  tx: Sql,
  userId: string,
  { startDate, ...changes }: RouteInput<'PATCH /api/me'>['body'],
  now: number,
): Promise<Account> {
  const before = await lockAccount(tx, userId);
  const { journey, notifyPrefs, avatarPhotoId } = before;
  if (changes.avatarPhotoId !== undefined && changes.avatarPhotoId !== avatarPhotoId) {
    const use = { ownerId: userId, purpose: 'avatar', usedBy: userId } as const;
    if (changes.avatarPhotoId)
      await assignPhotos(tx, use, [changes.avatarPhotoId], 'avatarPhotoId');
    if (avatarPhotoId) await discardPhotos(tx, [avatarPhotoId]);
  }
  if (startDate !== undefined) {
    if (!journey) {
      throw new ApiError('not_onboarded', 'There is no start date before onboarding.', 'startDate');
    }
    const edits = setStartDate(journey, startDate);
    await updateLocked(tx, journey.id, now, {
      reads: readsToWrite(edits),
      decide: (loaded) => ({ write: writeEdits(loaded, edits, now) }),
    });
  }
  await tx.manager.update(
    Users,
    { id: userId },
    { ...changes, notifyPrefs: { ...notifyPrefs, ...changes.notifyPrefs } },
  );
  const after = await getAccount(tx, { id: userId });
  if (after.timeZone !== before.timeZone || after.reminderHour !== before.reminderHour) {
    await scheduleReminders(tx, userId, after, now);
  }
  return after;
}
