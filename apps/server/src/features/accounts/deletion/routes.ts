import type { Context } from '../../../context.ts';
import type { Handlers } from '../../../http/handlers.ts';
import { leaveSuspension } from '../../community/moderation/index.ts';
import { saveDeletions } from '../../tombstones/index.ts';
import { getAccount } from '../index.ts';
import { closeAccount } from './close.ts';

export function accountDeletionRoutes(context: Context): Handlers<'DELETE /api/me'> {
  const { db, log, suspensionKey } = context;
  return {
    async 'DELETE /api/me'({ caller, now }) {
      await db.transaction(async (tx) => {
        const account = await getAccount(tx, { id: caller.userId });
        await closeAccount(tx, account.id, now);
        await leaveSuspension(tx, suspensionKey, account, now);
      });
      await saveDeletions(context).catch((err: unknown) => {
        log.error({ err }, 'A deletion is not yet saved beside the database, and is tried again');
      });
    },
  };
}
