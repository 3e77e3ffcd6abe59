import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { getAccount } from '../accounts/index.ts';
import { leaveSuspension } from '../moderation/index.ts';
import { closeAccount } from './close.ts';

export function accountDeletionRoutes({ db, suspensionKey }: Context): Handlers<'DELETE /api/me'> {
  return {
    'DELETE /api/me': ({ caller, now }) =>
      db.transaction(async (tx) => {
        const account = await getAccount(tx, { id: caller.userId });
        await closeAccount(tx, account.id, now);
        await leaveSuspension(tx, suspensionKey, account, now);
      }),
  };
}
