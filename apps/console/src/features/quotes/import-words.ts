import { t } from '@lingui/core/macro';
import { textRules } from '@tidy/domain';
import { MAX_TABLE_BYTES, type TableProblem } from '@tidy/table';
import { textError } from '../../data/messages.ts';
import type { QuoteRow } from './quote-rows.ts';

export function fileProblem(table: TableProblem): string {
  const megabytes = MAX_TABLE_BYTES / 1e6;
  const row = 'row' in table ? table.row : 0;
  return {
    too_large: t`The file is larger than ${megabytes} MB.`,
    unpacks_too_large: t`This workbook holds far more than a list. Copy the quotes into a new one.`,
    unknown_format: t`Only CSV and Excel’s .xlsx are read, without a password. In your spreadsheet, choose Save As or Download, then one of those.`,
    no_header: t`No row has the headings Quote and Book. Put them above those two columns.`,
    repeated_column: t`Row ${row} has two headings for the same thing. Remove or rename one.`,
    broken_quotes: t`A quotation mark in row ${row} is out of place, so the rows after it cannot be told apart. Correct it, or save the file again from a spreadsheet.`,
  }[table.problem];
}

export function verdictWords({ verdict, quote }: QuoteRow): string {
  const problem =
    textError(textRules.quote, quote.text) ??
    textError(textRules.sourceBook, quote.sourceBook) ??
    '';
  return {
    new: quote.active ? t`New` : t`New, not active`,
    known: t`Already in the list`,
    repeated: t`Repeats an earlier row`,
    overflows: t`More cells than headings. Put text with commas in quotation marks.`,
    bad_text: t`Quote: ${problem}`,
    bad_book: t`Book: ${problem}`,
    bad_active: t`Active: Write yes or no.`,
  }[verdict];
}
