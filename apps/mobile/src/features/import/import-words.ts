import { plural, t } from '@lingui/core/macro';
import { MAX_ITEMS, MAX_SUB_CATEGORIES, textRules } from '@tidy/domain';
import type { ColumnUse, ImportPlan, Known, LeftOut } from '@tidy/domain/import';
import { MAX_TABLE_BYTES } from '@tidy/table';
import { categoryName, itemTitle, subCategoryName } from '@/features/journeys';
import type { Refusal } from './source';

const SHOWN_CHARACTERS = 40;

export function refusalWords(refusal: Refusal): string {
  const megabytes = MAX_TABLE_BYTES / 1e6;
  const row = 'row' in refusal ? refusal.row : 0;
  return {
    too_large: t`This list is larger than ${megabytes} MB. Split it, and bring one part at a time.`,
    unpacks_too_large: t`This workbook holds far more than a list. Copy your items into a new one.`,
    unknown_format: t`We read CSV, text and Excel’s .xlsx, without a password. Save the file as one of those. If it’s a ZIP of your data, unpack it and choose checklist.csv.`,
    broken_quotes: t`A quotation mark in row ${row} is out of place. Correct it, or save the file again from a spreadsheet.`,
    empty: t`There are no items in this list.`,
    too_many: t`This list has more than the ${plural(MAX_ITEMS, { one: '# item', other: '# items' })} that a journey holds.`,
    unreadable: t`This list couldn’t be opened. Check your connection and try again.`,
  }[refusal.problem];
}

/** The start of a cell or a line, which can be of any length. */
export function excerpt(text: string): string {
  const letters = Array.from(text.slice(0, SHOWN_CHARACTERS * 4).replace(/\s+/g, ' '));
  const end = letters.length > SHOWN_CHARACTERS ? '…' : '';
  return letters.slice(0, SHOWN_CHARACTERS).join('') + end;
}

export function columnUses(): { value: ColumnUse; label: string }[] {
  return [
    { value: 'title', label: t`Item` },
    { value: 'category', label: t`Category` },
    { value: 'subCategory', label: t`Sub-category` },
    { value: 'notes', label: t`Notes` },
    { value: 'dueDate', label: t`Due date` },
    { value: 'done', label: t`Done or not` },
    { value: 'doneOn', label: t`Day it was done` },
    { value: 'home', label: t`Where it lives` },
    { value: 'timeZone', label: t`Time zone` },
    { value: 'rowType', label: t`Kind of row` },
    { value: 'ownList', label: t`A list of its own` },
    { value: 'unread', label: t`Not read` },
  ];
}

export function leftOutPlace(line: LeftOut, isTable: boolean): string {
  const { number } = line;
  const text = excerpt(line.text);
  return isTable ? t`Row ${number}: ${text}` : t`Line ${number}: ${text}`;
}

export function leftOutCause({ cause }: LeftOut): string {
  const { max } = textRules.notes;
  return {
    no_title: t`This has no item’s name.`,
    repeated_header: t`This repeats the columns’ headings.`,
    notes_cut: plural(max, {
      one: 'The item comes in without this end of its notes, which hold # character.',
      other: 'The item comes in without this end of its notes, which hold # characters.',
    }),
  }[cause];
}

export function knownPlace({ entry, match }: Known): string {
  if (!match) return t`Repeats an earlier line`;
  const title = itemTitle(match.item);
  const renamed = title === entry.title ? [] : [title];
  return [categoryName(match.kind), subCategoryName(match.list), ...renamed].join(' · ');
}

export function overflowWords({ of, room }: NonNullable<ImportPlan['overflow']>): string {
  return of === 'items'
    ? t`A journey holds up to ${plural(MAX_ITEMS, { one: '# item', other: '# items' })}, and yours has room for ${plural(room, { one: '# more', other: '# more' })}. Shorten the list, or delete some items first.`
    : t`A journey holds up to ${plural(MAX_SUB_CATEGORIES, { one: '# sub-category', other: '# sub-categories' })}, and yours has room for ${plural(room, { one: '# more', other: '# more' })}. Use fewer headings.`;
}

export function summaryWords(newCount: number, knownCount: number, leftOutCount: number): string {
  return [
    plural(newCount, { 0: 'Nothing new', one: '# new item', other: '# new items' }),
    knownCount > 0 &&
      plural(knownCount, { one: '# is already there', other: '# are already there' }),
    leftOutCount > 0 && plural(leftOutCount, { one: '# is left out', other: '# are left out' }),
  ]
    .filter(Boolean)
    .join(' · ');
}
