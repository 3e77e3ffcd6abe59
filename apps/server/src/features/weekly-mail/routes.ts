import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { wordsIn, type Words } from '../../languages/index.ts';
import { pageHtml } from '../../services/mail/html.ts';
import { readersLanguage, unsubscribe } from './queries.ts';
import { subscriberOf } from './unsubscribe-link.ts';

export function weeklyMailRoutes(
  context: Context,
): Handlers<'GET /api/unsubscribe' | 'POST /api/unsubscribe'> {
  async function wordsOf(userId: string): Promise<Words> {
    const [reader] = await readersLanguage(context.db, userId);
    return wordsIn(reader?.language);
  }

  return {
    // Changes nothing, because mail scanners open links.
    async 'GET /api/unsubscribe'({ query }) {
      const words = await wordsOf(subscriberOf(context, query.token));
      return { content: pageHtml(words, words.weekly.stop, words.frame.unsubscribe) };
    },

    async 'POST /api/unsubscribe'({ query }) {
      const userId = subscriberOf(context, query.token);
      await unsubscribe(context.db, userId);
      const words = await wordsOf(userId);
      return { content: pageHtml(words, words.weekly.stopped) };
    },
  };
}
