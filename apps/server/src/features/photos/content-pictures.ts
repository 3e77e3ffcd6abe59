import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { statement, type Sql } from '../../db/database.ts';
import { requireEditor } from '../../http/editors.ts';
import type { CleanImage } from './clean-image.ts';
import { Photos } from './entities.ts';
import { writeFiles } from './photo-files.ts';
import type { Placement, PurposeRules } from './purposes.ts';

/**
 * Articles' pictures belong to this account, so that they outlive their editor's. It has no
 * address to sign in with and is never onboarded, which keeps it out of every list.
 */
const LIBRARY = '00000000-0000-4000-8000-000000000001';

const provideLibrary = statement<[]>(`
  INSERT INTO users
    (id, email, goals_private, time_zone, reminder_hour, notify_prefs, rules_accepted, created_at)
  VALUES ('${LIBRARY}', 'library', true, 'UTC', 0,
    '{"reminders": false, "social": false, "news": false}', false, 'epoch')
  ON CONFLICT DO NOTHING`);

const lockLibrary = statement<[]>(`SELECT FROM users WHERE id = '${LIBRARY}' FOR NO KEY UPDATE`);

const showingPicture = statement<[id: string, now: Date]>(
  `SELECT FROM content WHERE published ->> 'imageId' = $1 AND published_at <= $2`,
);

/**
 * A condition on `photos`: a picture that no article uses. The wait leaves time for a draft that is
 * so far only in an editor's browser.
 */
export const IS_LEFT_OUT = `(owner_id = '${LIBRARY}'
  AND requested_at <= $1::timestamptz - interval '30 days'
  AND NOT EXISTS (
    SELECT FROM content WHERE photos.id::text IN (draft ->> 'imageId', published ->> 'imageId')))`;

async function placeInLibrary(sql: Sql, id: string): Promise<Placement<'content'>> {
  await provideLibrary(sql);
  return { id, ownerId: LIBRARY, purpose: 'content', target: {}, key: `content/${id}.jpg` };
}

/** Members see one only while it is published. Editors get review links. */
export function contentPictures(context: Context): PurposeRules<'content'> {
  const { db, settings, clock } = context;
  return {
    async place(userId, { id }) {
      await requireEditor(context, userId);
      return placeInLibrary(db, id);
    },
    requireRoom: async () => {},
    async attach(tx) {
      await lockLibrary(tx);
    },
    async isVisible({ id }) {
      return settings.flags.content && (await showingPicture(db, id, new Date(clock()))).length > 0;
    },
  };
}

/** Stores a picture that ships with the server, and returns its id. */
export async function addContentPicture(
  { media, clock }: Context,
  tx: Sql,
  image: CleanImage,
): Promise<string> {
  const placement = await placeInLibrary(tx, randomUUID());
  await tx.manager.insert(Photos, {
    ...placement,
    ...image.facts,
    state: 'stored',
    requestedAt: new Date(clock()),
  });
  await writeFiles(media, placement.key, image);
  return placement.id;
}
