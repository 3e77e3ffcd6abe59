import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import type { Handlers } from '../../http/handlers.ts';
import { onboard, updateAccount } from './actions.ts';
import { presentAccount } from './presenter.ts';
import { accountState, getAccount, type Account } from './queries.ts';

/** It is handed in, because moderation itself builds on accounts. */
type ResumeSuspension = (tx: Sql, key: Buffer, account: Account, now: number) => Promise<void>;

export function accountRoutes(
  context: Context,
  resumeSuspension: ResumeSuspension,
): Handlers<
  'POST /api/onboarding' | 'GET /api/me' | 'PATCH /api/me' | 'GET /api/accounts/:id/state'
> {
  const { db, suspensionKey } = context;
  return {
    async 'POST /api/onboarding'({ caller, body, now }) {
      const journeyId = await db.transaction(async (tx) => {
        const account = await getAccount(tx, { id: caller.userId });
        if (!account.onboarded) await resumeSuspension(tx, suspensionKey, account, now);
        return onboard(tx, caller.userId, body, now);
      });
      return { journeyId };
    },

    async 'GET /api/me'(request) {
      return presentAccount(await getAccount(db, { id: request.caller.userId }), context, request);
    },

    async 'GET /api/accounts/:id/state'({ params }) {
      return { state: await accountState(db, params.id) };
    },

    async 'PATCH /api/me'(request) {
      const { caller, body, now } = request;
      const account = await db.transaction((tx) => updateAccount(tx, caller.userId, body, now));
      return presentAccount(account, context, request);
    },
  };
}
