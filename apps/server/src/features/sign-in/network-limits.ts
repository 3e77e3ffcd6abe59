import { hasErrorCode } from '@tidy/api';
import type { Context } from '../../context.ts';
import { HOUR, SECOND } from '../../durations.ts';
import { isLocalNetwork } from '../../http/client-network.ts';
import { rateLimit, RateLimited } from '../../http/rate-limit.ts';
import { hasAccount } from './admission.ts';

const ATTEMPTS_PER_MAIL = 2;

/** Each counts one use for the caller's network, and does its work within the limit. */
interface NetworkLimits {
  mail(network: string, email: string, send: (pastLimit: boolean) => Promise<void>): Promise<void>;
  code<Result>(network: string, redeem: () => Promise<Result>): Promise<Result>;
  link<Result>(network: string, redeem: () => Promise<Result>): Promise<Result>;
}

async function refusalOf(counting: Promise<void>): Promise<RateLimited | null> {
  try {
    await counting;
    return null;
  } catch (error) {
    if (error instanceof RateLimited) return error;
    throw error;
  }
}

/**
 * Behind a proxy that `TRUST_PROXY` does not name, all visitors are one network. One of them must
 * not lock the members out by using up its limits.
 */
export function networkLimits({ db, settings }: Context): NetworkLimits {
  const countMail = rateLimit(db, {
    name: 'sign-in-mails',
    count: settings.signInLimitPerIp,
    per: HOUR,
    cause: 'Too many sign-in mails were asked for from this network.',
  });
  const countAttempt = rateLimit(db, {
    name: 'sign-in-attempts',
    count: settings.signInLimitPerIp * ATTEMPTS_PER_MAIL,
    per: HOUR,
    cause:
      'Too many codes and links were tried from this network. The link in your mail still works.',
  });

  return {
    async mail(network, email, send) {
      const refusal = await refusalOf(countMail(network));
      if (!refusal) return send(false);
      if (!isLocalNetwork(network)) throw refusal;
      // The reply is the same refusal for every address, so that it does not tell who is a member.
      if (await hasAccount(db, email)) await refusalOf(send(true));
      const cause =
        'After many requests from this network, only existing accounts are sent a mail.';
      throw new RateLimited(cause, refusal.waitSeconds * SECOND, 'email');
    },

    async code(network, redeem) {
      await countAttempt(network);
      return redeem();
    },

    // A link cannot be guessed, so a good one passes the limit.
    async link(network, redeem) {
      const refusal = await refusalOf(countAttempt(network));
      return redeem().catch((error: unknown) => {
        throw refusal && hasErrorCode(error, 'link_expired') ? refusal : error;
      });
    },
  };
}
