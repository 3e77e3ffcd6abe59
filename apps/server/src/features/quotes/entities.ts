import type { EditedQuote } from '@tidy/api';
import { EntitySchema } from 'typeorm';

interface QuoteRow extends EditedQuote {
  /** A hash of the text's `quoteKey`. */
  fingerprint: string;
  position: number;
}

export const Quotes = new EntitySchema<QuoteRow>({
  name: 'quotes',
  columns: {
    id: { type: 'uuid', primary: true },
    text: { type: 'text' },
    sourceBook: { name: 'source_book', type: 'text' },
    active: { type: 'boolean' },
    fingerprint: { type: 'text' },
    position: { type: 'integer', generated: 'increment' },
  },
  uniques: [{ name: 'quotes_fingerprint', columns: ['fingerprint'] }],
});
