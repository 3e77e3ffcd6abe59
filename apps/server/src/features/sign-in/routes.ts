import type { Context } from '../../context.ts';
import { HOUR } from '../../durations.ts';
import type { Handlers } from '../../http/handlers.ts';
import { rateLimit } from '../../http/rate-limit.ts';
import { presentAccount } from '../accounts/index.ts';
import { labelOf } from '../sessions/index.ts';
import { findMailByLink, redeemCode, redeemLink } from './redeem.ts';
import { sendSignInMail } from './send-mail.ts';

const ATTEMPTS_PER_MAIL = 2;

export function signInRoutes(
  context: Context,
): Handlers<'POST /api/sign-in' | 'POST /api/sign-in/link' | 'POST /api/sessions'> {
  const { db, settings } = context;
  const limitMails = rateLimit(db, {
    name: 'sign-in-mails',
    count: settings.signInLimitPerIp,
    per: HOUR,
    cause: 'Too many sign-in mails were asked for from this network.',
  });
  const limitAttempts = rateLimit(db, {
    name: 'sign-in-attempts',
    count: settings.signInLimitPerIp * ATTEMPTS_PER_MAIL,
    per: HOUR,
    cause: 'Too many codes and links were tried from this network.',
  });

  return {
    async 'POST /api/sign-in'({ body, network, now }) {
      await limitMails(network());
      await sendSignInMail(context, body, now);
    },

    async 'POST /api/sign-in/link'({ body, network, now }) {
      await limitAttempts(network());
      const { email } = await findMailByLink(db, body.linkToken, now);
      return { email };
    },

    async 'POST /api/sessions'(request) {
      const { body, network, now } = request;
      await limitAttempts(network());
      const label = body.deviceLabel ?? (await labelOf(request.userAgent));
      const { token, account } = await (body.linkToken === undefined
        ? redeemCode(context, body, label, now)
        : redeemLink(context, body.linkToken, label, now));
      return { token, user: presentAccount(account, context, request) };
    },
  };
}
