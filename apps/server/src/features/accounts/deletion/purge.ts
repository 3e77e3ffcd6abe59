import { randomUUID } from 'node:crypto';
import type { Language } from '@tidy/domain/languages';
import { erasePhotosFromBackups } from '../../../backup/erase-photos.ts';
import type { Context } from '../../../context.ts';
import { statement, type Sql } from '../../../db/database.ts';
import { DAY } from '../../../durations.ts';
import { forgetRates } from '../../../http/rate-limit.ts';
import { wordsIn, type Words } from '../../../languages/index.ts';
import type { Mail } from '../../../services/mail/mailer.ts';

const deletedAccounts = statement<[], { id: string }>(
  'SELECT id FROM users WHERE deleted_at IS NOT NULL ORDER BY deleted_at',
);

// Deleting a post also deletes a row in each follower's timeline, so deleting all at once could
// time out.
const deleteSomePosts = statement<[userId: string]>(`
  DELETE FROM posts WHERE id IN (SELECT id FROM posts WHERE author_id = $1 LIMIT 10) RETURNING id`);

const blankModerationLog = statement<[userId: string]>(
  'UPDATE moderation_log SET target_id = NULL WHERE member_id = $1',
);

interface FormerMember {
  address: string | null;
  language: Language;
}

// Every other row goes with this one, by its foreign key.
const deleteUser = statement<[userId: string], FormerMember>(
  'DELETE FROM users WHERE id = $1 RETURNING former_email AS address, language',
);

function confirmation(to: string, { language, deleted }: Words): Mail {
  return {
    id: randomUUID(),
    to,
    language,
    lifetime: 4 * DAY,
    subject: deleted.title,
    title: deleted.title,
    blocks: [
      { kind: 'text', text: deleted.body },
      { kind: 'text', text: deleted.thanks },
      { kind: 'small', text: deleted.small },
    ],
  };
}

export async function deleteAccountRows(
  tx: Sql,
  userId: string,
): Promise<FormerMember | undefined> {
  await blankModerationLog(tx, userId);
  await forgetRates(tx, userId);
  return (await deleteUser(tx, userId))[0];
}

async function purge(context: Context, userId: string): Promise<void> {
  const { db, media, mailer } = context;
  const photos = `u/${userId}`;
  // No new backup takes them, since closing the account has discarded them.
  await erasePhotosFromBackups(context, photos);
  while ((await deleteSomePosts(db, userId)).length > 0);
  // The account stays for the next run unless its files are gone too.
  await db.transaction(async (tx) => {
    const user = await deleteAccountRows(tx, userId);
    await media.removeFolder(photos);
    if (user?.address)
      await mailer.send(tx, confirmation(user.address, await wordsIn(user.language)));
  });
}

/** Finds its work in `users`, because a queued job would itself be a row that names the user. */
export async function purgeDeletedAccounts(context: Context): Promise<void> {
  for (const { id } of await deletedAccounts(context.db)) {
    await purge(context, id).catch((err: unknown) => {
      context.log.error({ err }, 'An account could not be purged, and is tried again');
    });
  }
}
