import type { quoteRoutes as table } from '@tidy/api/routes';
import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { changeQuote, importQuotes, saveQuote } from './actions.ts';
import { Quotes } from './entities.ts';

const DAYS_IN_LONGEST_YEAR = 366;
const SHOWN = { id: true, text: true, sourceBook: true };

/**
 * Quotes are picked by the day of the year, which never reaches the end of a long list. So each
 * year starts further along it.
 */
function quotesOfYear<Quote>(quotes: Quote[], year: number): Quote[] {
  if (quotes.length <= DAYS_IN_LONGEST_YEAR) return quotes;
  const start = (year * DAYS_IN_LONGEST_YEAR) % quotes.length;
  return [...quotes, ...quotes].slice(start, start + DAYS_IN_LONGEST_YEAR);
}

export function quoteRoutes({ db, settings }: Context): Handlers<keyof typeof table> {
  return {
    async 'GET /api/quotes'({ query, now }) {
      if (query.language && query.language !== settings.contentLanguage) return { quotes: [] };
      const active = await db.manager.find(Quotes, {
        select: SHOWN,
        where: { active: true },
        order: { position: 'ASC' },
      });
      return { quotes: quotesOfYear(active, new Date(now).getUTCFullYear()) };
    },

    async 'GET /api/editor/quotes'() {
      const select = { ...SHOWN, active: true };
      return { quotes: await db.manager.find(Quotes, { select, order: { position: 'DESC' } }) };
    },

    'PUT /api/editor/quotes/:id': ({ params, body }) => saveQuote(db, { ...params, ...body }),

    'PATCH /api/editor/quotes/:id': (input) => changeQuote(db, input),

    async 'DELETE /api/editor/quotes/:id'({ params }) {
      await db.manager.delete(Quotes, params.id);
    },

    async 'POST /api/editor/quotes'({ body }) {
      return { added: await importQuotes(db, body.quotes) };
    },
  };
}
