import { statement, type Sql } from '../../../db/database.ts';
import { withdrawMails } from '../../../services/mail/outbox.ts';
import { setPresence } from '../../community/members/index.ts';
import { discardPhotos, Photos } from '../../photos/index.ts';
import { forgetSignIns } from '../../sign-in/index.ts';
import { partWithEveryone } from '../../together/index.ts';
import { addAccountTombstones } from '../../tombstones/index.ts';
import { Users } from '../index.ts';

// Replaces the address by the user's id, which is unique, and to which nobody can sign in.
const freeAddress = statement<[userId: string]>(`
  UPDATE users SET former_email = email, email = id::text,
    notify_prefs = (SELECT jsonb_object_agg(name, false) FROM jsonb_object_keys(notify_prefs) name)
  WHERE id = $1 AND former_email IS NULL`);

/**
 * Does the part of a deletion that must take effect at once. The purge job removes the rows and
 * files.
 */
export async function closeAccount(tx: Sql, userId: string, now: number): Promise<void> {
  const { email } = await tx.manager.findOneByOrFail(Users, { id: userId });
  // This waits for a sign-in that is under way, so its session is ended below with the others.
  await forgetSignIns(tx, email);
  await setPresence(tx, userId, { deletedAt: new Date(now) });
  const photos = await tx.manager.find(Photos, {
    select: { id: true },
    where: { ownerId: userId },
  });
  await discardPhotos(
    tx,
    photos.map(({ id }) => id),
  );
  await partWithEveryone(tx, userId, now);
  await addAccountTombstones(tx, userId, now);
  await withdrawMails(tx, email, userId);
  await freeAddress(tx, userId);
}
