import type { EditedQuote } from '@tidy/api';
import { cleanText, quoteKey, textProblem, textRules } from '@tidy/domain';
import type { TableRow } from '@tidy/table';

export const QUOTE_COLUMNS = {
  text: { headings: ['quote', 'quotes', 'quotation', 'text', 'quote text'] },
  sourceBook: { headings: ['book', 'source book', 'source', 'book title'] },
  active: { headings: ['active'], optional: true },
};

export interface QuoteRow {
  number: number;
  quote: Omit<EditedQuote, 'id'>;
  verdict: 'new' | 'known' | 'repeated' | 'overflows' | 'bad_text' | 'bad_book' | 'bad_active';
}

// Spreadsheets write TRUE and FALSE in the language that they are set to.
const YES = /^(|yes|y|x|1|on|true|wahr|vrai|verdadero)$/i;
const NO = /^(no|n|0|off|false|falsch|faux|falso)$/i;

/** Says of each row whether it would be added, and if not, why. */
export function judgeRows(
  rows: readonly TableRow<keyof typeof QUOTE_COLUMNS>[],
  existing: { text: string }[],
): QuoteRow[] {
  const known = new Set(existing.map(({ text }) => quoteKey(text)));
  const seen = new Set<string>();

  function judge({ cell, overflows }: (typeof rows)[number]): QuoteRow['verdict'] {
    if (overflows) return 'overflows';
    if (textProblem(textRules.quote, cell('text'))) return 'bad_text';
    if (textProblem(textRules.sourceBook, cell('sourceBook'))) return 'bad_book';
    if (!YES.test(cell('active')) && !NO.test(cell('active'))) return 'bad_active';
    const key = quoteKey(cell('text'));
    if (known.has(key)) return 'known';
    if (seen.has(key)) return 'repeated';
    seen.add(key);
    return 'new';
  }

  return rows.map((row) => ({
    number: row.number,
    verdict: judge(row),
    quote: {
      text: cleanText(textRules.quote, row.cell('text')),
      sourceBook: cleanText(textRules.sourceBook, row.cell('sourceBook')),
      active: YES.test(row.cell('active')),
    },
  }));
}
