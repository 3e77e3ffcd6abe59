import { ApiError } from '@tidy/api';
import type { Context } from '../context.ts';
import { statement } from '../db/database.ts';

const listedUser = statement<[userId: string, addresses: string[]]>(
  'SELECT FROM users WHERE id = $1 AND email = ANY($2)',
);

/** Asked anew on each request, so taking an address off the list ends its access at once. */
export async function requireEditor({ db, settings }: Context, userId: string): Promise<void> {
  if ((await listedUser(db, userId, settings.editorEmails)).length > 0) return;
  throw new ApiError('editors_only', 'Only editors can do this.');
}
