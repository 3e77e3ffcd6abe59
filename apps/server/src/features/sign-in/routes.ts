import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { presentAccount } from '../accounts/index.ts';
import { labelOf } from '../accounts/sessions/index.ts';
import { networkLimits } from './network-limits.ts';
import { findMailByLink, redeemCode, redeemLink } from './redeem.ts';
import { sendSignInMail } from './send-mail.ts';

export function signInRoutes(
  context: Context,
): Handlers<'POST /api/sign-in' | 'POST /api/sign-in/link' | 'POST /api/sessions'> {
  const { db } = context;
  const limited = networkLimits(context);

  return {
    'POST /api/sign-in': ({ body, network, now }) =>
      limited.mail(network(), body.email, (pastLimit) =>
        sendSignInMail(context, body, pastLimit, now),
      ),

    async 'POST /api/sign-in/link'({ body, network, now }) {
      const { email } = await limited.link(network(), () =>
        findMailByLink(db, body.linkToken, now),
      );
      return { email };
    },

    async 'POST /api/sessions'(request) {
      const { body, network, now } = request;
      const label = body.deviceLabel ?? (await labelOf(request.userAgent));
      const { token, account } = await (body.linkToken === undefined
        ? limited.code(network(), () => redeemCode(context, body, label, now))
        : limited.link(network(), () => redeemLink(context, body.linkToken, label, now)));
      return { token, user: presentAccount(account, context, request) };
    },
  };
}
