import type { Day } from '../days.ts';
import { cellFor, placeNamed, readCells, type DayReader } from './cells.ts';
import { bodyOf, valuesIn, type Table } from './columns.ts';
import { readDates, type DateOrder } from './dates.ts';
import { isRuleRow, type Row } from './grid.ts';
import { BARE_ENTRY, joinNotes, withinLimits } from './list.ts';
import type { Entry, Heading, LeftOut, List } from './list.ts';
import { rowTypeNamed } from './words.ts';
import { zoneCorrector } from './zones.ts';

/** What dates are read against. */
export interface Calendar {
  readonly today: Day;
  readonly timeZone: string;
  /** The user's answer to the list's question. */
  readonly order?: DateOrder | undefined;
}

const textOf = ({ cells }: Row): string => cells.filter(Boolean).join(', ');

function datesOf(table: Table, { today, timeZone, order }: Calendar) {
  const rows = bodyOf(table);
  const values = table.uses.flatMap((use, column) =>
    use === 'dueDate' || use === 'doneOn' ? valuesIn(rows, column) : [],
  );
  const { dayOf: writtenDay, question } = readDates(values, today, order);
  const correct = zoneCorrector(timeZone);
  const dayOf: DayReader = (cell, rowZone) => {
    const day = writtenDay(cell);
    return day && correct(day, cell, rowZone);
  };
  return { dayOf, question };
}

/** Reads a table. `isHeading` holds the user's own word on a row, by its number. */
export function listFromRows(
  table: Table,
  calendar: Calendar,
  isHeading?: ReadonlyMap<number, boolean>,
): List {
  const { grid, header } = table;
  const { dayOf, question } = datesOf(table, calendar);
  const headerText = header && textOf(header).toLowerCase();
  const entries: Entry[] = [];
  const headings: Heading[] = [];
  const leftOut: LeftOut[] = [];
  let section = placeNamed('');

  for (const row of grid.rows) {
    const { number } = row;
    const text = textOf(row);
    if (number === header?.number) continue;
    if (header && number < header.number) {
      // What stands above the headings is the table's title, unless the user says otherwise.
      if (isHeading?.get(number) ?? true) headings.push({ number, text });
      else entries.push({ ...BARE_ENTRY, number, title: text });
      continue;
    }

    const type = rowTypeNamed(cellFor(table, row, 'rowType'));
    const items = type === 'meta' || isRuleRow(row) ? [] : readCells(table, row, dayOf);
    const [item] = items;
    const above = entries.at(-1);
    if (text.toLowerCase() === headerText) {
      leftOut.push({ number, cause: 'repeated_header', text });
    } else if (!item) {
      leftOut.push({ number, cause: 'no_title', text });
    } else if (isHeading?.get(number) ?? type === 'section') {
      const named = placeNamed(item.title);
      section = { ...named, kind: named.kind ?? section.kind };
      headings.push({ number, text: item.title });
      if (item.notes) leftOut.push({ number, cause: 'no_title', text: item.notes });
    } else if (type === 'note' && above) {
      entries.splice(-1, 1, { ...above, notes: joinNotes(above.notes, item.title, item.notes) });
    } else {
      for (const each of items) {
        const subCategory = each.subCategory || section.subCategory;
        entries.push({ ...each, kind: each.kind ?? section.kind, subCategory });
      }
    }
  }
  return withinLimits({ entries, headings, leftOut, question });
}
