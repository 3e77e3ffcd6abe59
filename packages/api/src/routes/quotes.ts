import { type } from 'arktype';
import { MAX_QUOTES, textRules } from '@tidy/domain';
import { text, language } from '@tidy/domain/schemas';
import { idParams, type RouteTable } from './route.ts';

const quote = type({ id: 'string', text: 'string', sourceBook: 'string' });

const quoteFields = type({
  '+': 'reject',
  text: text(textRules.quote),
  sourceBook: text(textRules.sourceBook),
  active: 'boolean',
});

export const quoteRoutes = {
  'GET /api/quotes': {
    summary: "List this year's active quotes, in the order in which the days take them",
    access: 'member',
    /** Readers of another language than the editors' get none. */
    query: type({ '+': 'reject', 'language?': language }),
    reply: type({ quotes: quote.array() }),
  },
  'GET /api/editor/quotes': {
    summary: 'List every quote, newest first',
    access: 'editor',
    reply: type({ quotes: quote.merge({ active: 'boolean' }).array() }),
  },
  'PUT /api/editor/quotes/:id': {
    summary: 'Add a quote, or replace all of it',
    access: 'editor',
    params: idParams,
    body: quoteFields,
  },
  'PATCH /api/editor/quotes/:id': {
    summary:
      'Change some fields of a quote, unless one no longer holds the text given in `typedOver`',
    access: 'editor',
    params: idParams,
    body: quoteFields.partial().merge({
      '+': 'reject',
      'typedOver?': {
        '+': 'reject',
        'text?': text(textRules.quote),
        'sourceBook?': text(textRules.sourceBook),
      },
    }),
  },
  'DELETE /api/editor/quotes/:id': {
    summary: 'Delete a quote',
    access: 'editor',
    params: idParams,
  },
  'POST /api/editor/quotes': {
    summary: 'Add those of many quotes that are not there yet',
    access: 'editor',
    body: type({ '+': 'reject', quotes: quoteFields.array().atMostLength(MAX_QUOTES) }),
    reply: type({ added: 'number.integer' }),
  },
} satisfies RouteTable;
