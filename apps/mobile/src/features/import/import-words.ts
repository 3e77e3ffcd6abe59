import { plural, t } from '@lingui/core/macro';
import { MAX_ITEMS, MAX_SUB_CATEGORIES, textRules } from '@tidy/domain';
import type { Fault, ImportPlan } from '@tidy/domain/import';
import { MAX_TABLE_BYTES } from '@tidy/table';
import type { Refusal, Source } from './source';

const SHOWN_CHARACTERS = 40;

export function refusalWords(refusal: Refusal): string {
  const megabytes = MAX_TABLE_BYTES / 1e6;
  const row = 'row' in refusal ? refusal.row : 0;
  return {
    too_large: t`This list is larger than ${megabytes} MB. Split it, and bring one part at a time.`,
    unpacks_too_large: t`This workbook holds far more than a list. Copy your items into a new one.`,
    unknown_format: t`We read CSV, text and Excel’s .xlsx, without a password. Save the file as one of those. If it’s a ZIP of your data, unpack it and choose checklist.csv.`,
    no_header: t`We can’t tell which column holds your items. Put the heading “Item” above it.`,
    repeated_column: t`Row ${row} has two headings for the same thing. Remove or rename one.`,
    broken_quotes: t`A quotation mark in row ${row} is out of place. Correct it, or save the file again from a spreadsheet.`,
    empty: t`There are no items in this list.`,
    too_many: t`This list has more than the ${plural(MAX_ITEMS, { one: '# item', other: '# items' })} that a journey holds.`,
    unreadable: t`This list couldn’t be opened. Check your connection and try again.`,
  }[refusal.problem];
}

export function faultPlace({ number, value }: Fault, counts: Source['counts']): string {
  const letters = Array.from(value.slice(0, SHOWN_CHARACTERS * 4));
  const cut = letters.length > SHOWN_CHARACTERS;
  const text = cut ? `${letters.slice(0, SHOWN_CHARACTERS).join('')}…` : value;
  if (counts === 'lines') return t`Line ${number}: ${text}`;
  return text ? t`Row ${number}: ${text}` : t`Row ${number}`;
}

export function faultCause({ cause }: Fault): string {
  const tooLong = (max: number): string =>
    plural(max, { one: 'Shorten this to # character.', other: 'Shorten this to # characters.' });
  return {
    title: tooLong(textRules.itemTitle.max),
    subCategory: tooLong(textRules.subCategoryName.max),
    notes: tooLong(textRules.notes.max),
    home: tooLong(textRules.home.max),
    no_title: t`This has no item’s name.`,
    overflows: t`This has more cells than there are headings.`,
    date: t`Write this date like 2027-03-15.`,
    done: t`Write yes or no for whether it’s done.`,
    unreadable: t`This holds a character that can’t be saved.`,
  }[cause];
}

export function overflowWords({ of, room }: NonNullable<ImportPlan['overflow']>): string {
  return of === 'items'
    ? t`A journey holds up to ${plural(MAX_ITEMS, { one: '# item', other: '# items' })}, and yours has room for ${plural(room, { one: '# more', other: '# more' })}. Shorten the list, or delete some items first.`
    : t`A journey holds up to ${plural(MAX_SUB_CATEGORIES, { one: '# sub-category', other: '# sub-categories' })}, and yours has room for ${plural(room, { one: '# more', other: '# more' })}. Use fewer headings.`;
}
