import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { pageHtml } from '../../services/mail/html.ts';
import { unsubscribe } from './queries.ts';
import { subscriberOf } from './unsubscribe-link.ts';

export function weeklyMailRoutes(
  context: Context,
): Handlers<'GET /api/unsubscribe' | 'POST /api/unsubscribe'> {
  return {
    // Changes nothing, because mail scanners open links.
    async 'GET /api/unsubscribe'({ query }) {
      subscriberOf(context, query.token);
      const text = 'Your account, your reminders and your sign-in mails stay as they are.';
      return { content: pageHtml('Stop the weekly mail?', text, 'Unsubscribe') };
    },

    async 'POST /api/unsubscribe'({ query }) {
      await unsubscribe(context.db, subscriberOf(context, query.token));
      const text = 'The weekly mail is off. You can switch it on again in Settings.';
      return { content: pageHtml('You are unsubscribed', text) };
    },
  };
}
