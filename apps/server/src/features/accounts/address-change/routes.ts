import type { Context } from '../../../context.ts';
import { DAY } from '../../../durations.ts';
import type { Handlers } from '../../../http/handlers.ts';
import { rateLimit } from '../../../http/rate-limit.ts';
import { hashToken } from '../../../keys/tokens.ts';
import { resumeSuspension } from '../../community/moderation/index.ts';
import { getAccount, presentAccount } from '../index.ts';
import { confirmChange, requestChange } from './actions.ts';

const PER_USER = {
  name: 'address-changes',
  count: 10,
  per: DAY,
  cause: 'You have asked for too many codes today.',
};

/** Bounds both the mails that an address gets and the guesses at its codes, whoever asks. */
const PER_ADDRESS = {
  name: 'address-codes',
  count: 4,
  per: DAY,
  cause: 'That address was sent too many codes today.',
};

export function addressChangeRoutes(
  context: Context,
): Handlers<'POST /api/me/address' | 'POST /api/me/address/confirmation'> {
  const { db } = context;
  const limitUser = rateLimit(db, PER_USER);
  const limitAddress = rateLimit(db, PER_ADDRESS);
  return {
    async 'POST /api/me/address'({ caller, body, now }) {
      await limitUser(caller.userId);
      await limitAddress(hashToken(body.email));
      await requestChange(context, caller.userId, body.email, now);
    },

    async 'POST /api/me/address/confirmation'(request) {
      const { caller, body, now } = request;
      await confirmChange(context, caller.userId, body.code, now);
      const id = caller.userId;
      // A transaction of its own, because a suspension locks several members in order, and the
      // change above has already locked one.
      await db.transaction(async (tx) =>
        resumeSuspension(tx, context.suspensionKey, await getAccount(tx, { id }), now),
      );
      return presentAccount(await getAccount(db, { id }), context, request);
    },
  };
}
