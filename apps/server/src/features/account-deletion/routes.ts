import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { closeAccount } from './close.ts';

export function accountDeletionRoutes({ db }: Context): Handlers<'DELETE /api/me'> {
  return {
    'DELETE /api/me': ({ caller, now }) =>
      db.transaction((tx) => closeAccount(tx, caller.userId, now)),
  };
}
