import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import {
  plannedFinish,
  type Category,
  type CategoryKind,
  type Day,
  type Item,
  type Journey,
} from '@tidy/domain';
import { palettes } from '@tidy/tokens';
import Mustache from 'mustache';
import { categoryName, itemTitle, percentText, subCategoryName } from '@/features/journeys';
import { briefDay, calendarDay, inSentence } from '@/formats/days';
import { pageStyle } from './page-style';
import { PAGE, PARTS } from './page-template';
import type { Paper } from './papers';

export interface PageOptions {
  /** Null for the whole journey. */
  readonly kind: CategoryKind | null;
  readonly paper: Paper;
  readonly withDone: boolean;
  readonly withBlanks: boolean;
  readonly today: Day;
}

interface PrintedItem {
  readonly text: string;
  readonly home: string;
  readonly day: string;
  readonly done: boolean;
}

const BLANKS = Array<PrintedItem>(6).fill({ text: '', home: '', day: '', done: false });
/** A list of up to this many rows is never split, and a longer one keeps as many with its heading. */
const ROWS_WITH_HEADING = 5;

function printedItem(item: Item, category: Category, today: Day): PrintedItem {
  const { home, done, dueDate } = item;
  const hasOwnDay = !done && dueDate !== category.dueDate;
  return { text: itemTitle(item), home, done, day: hasOwnDay ? briefDay(dueDate, today) : '' };
}

function printedList(
  listName: string,
  items: readonly PrintedItem[],
  isFirst: boolean,
  across: number,
) {
  const rows = Array.from({ length: Math.ceil(items.length / across) }, (_, nth) => ({
    items: items.slice(nth * across, (nth + 1) * across),
  }));
  const otherRows = rows.splice(ROWS_WITH_HEADING);
  return { listName, isFirst, firstRows: rows, otherRows };
}

function printedCategory(category: Category, options: PageOptions) {
  const { today, withDone, withBlanks } = options;
  const { kind, percent, doneCount, itemCount, dueDate } = category;
  const day = inSentence(calendarDay(dueDate, today));
  const count = t`${doneCount} of ${plural(itemCount, { one: '# item', other: '# items' })} done`;
  const lists = category.subCategories.map((list) => ({
    name: subCategoryName(list),
    items: list.items
      .filter(({ done }) => withDone || !done)
      .map((item) => printedItem(item, category, today)),
  }));
  return {
    name: categoryName(kind),
    color: palettes.light[kind],
    percent,
    percentLabel: percentText(percent),
    due: percent === 100 ? t`Done` : briefDay(dueDate, today),
    progress: percent === 100 ? count : `${t`Due ${day}`} · ${count}`,
    lists: [...lists, { name: t`Anything else`, items: withBlanks ? BLANKS : [] }]
      .filter(({ items }) => items.length > 0)
      .map(({ name, items }, nth) => printedList(name, items, nth === 0, options.kind ? 2 : 3)),
  };
}

function journeySummary(journey: Journey, today: Day): string {
  const finish = plannedFinish(journey);
  if (!finish) return t`Every category is done.`;
  const first = calendarDay(journey.startDate, today);
  const last = calendarDay(finish, today);
  return t`From ${first} to ${last}`;
}

/** The checklist as one page of HTML, for phones and browsers alike. */
export function checklistPage(journey: Journey, options: PageOptions, fontUrl: string): string {
  const { kind, paper, today } = options;
  const categories = journey.categories.filter((each) => kind === null || each.kind === kind);
  const view = {
    language: i18n.locale,
    style: pageStyle(paper, fontUrl),
    appName: t`Home Tidying Organizer`,
    title: kind ? categoryName(kind) : t`The whole journey`,
    overview: kind === null,
    summary: journeySummary(journey, today),
    categories: categories.map((category) => printedCategory(category, options)),
  };
  return Mustache.render(PAGE, view, PARTS);
}
