import { daysInZone, itemsOf, type Journey, type RecordLists } from '@tidy/domain';
import { csvOf, type Csv } from './spreadsheet.ts';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** "notSure" reads "not sure". */
const spelledOut = (name: string): string => name.replaceAll(/(?=[A-Z])/g, ' ').toLowerCase();

function planCsv({ startDate, pace, finishDate, weekdays, pause, checkUpsOn }: Journey): Csv {
  return csvOf(
    ['Start date', 'Pace', 'Finish date', 'Weekdays', 'Paused from', 'Paused until', 'Check-ups'],
    [
      [
        startDate,
        spelledOut(pace),
        finishDate,
        WEEKDAYS.filter((_, weekday) => weekdays.includes(weekday)).join(', '),
        pause && pause.from,
        pause && pause.until,
        checkUpsOn ? 'on' : 'off',
      ],
    ],
  );
}

function sittingsCsv({ categories, sittings }: Journey, timeZone: string): Csv {
  const dayOf = daysInZone(timeZone);
  const items = new Map(
    categories.flatMap((category) =>
      itemsOf(category).map(({ id, title }) => [id, { kind: category.kind, title }] as const),
    ),
  );
  return csvOf(
    ['Day', 'Category', 'Item', 'Minutes', 'Kept', 'Let go'],
    sittings
      .toSorted((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
      .map(({ startedAt, itemId, seconds, kept, letGo }) => [
        dayOf(new Date(startedAt)),
        items.get(itemId)?.kind ?? null,
        items.get(itemId)?.title ?? null,
        Math.round(seconds / 60),
        kept,
        letGo,
      ]),
  );
}

function bagsCsv({ bags }: Journey, timeZone: string): Csv {
  const dayOf = daysInZone(timeZone);
  return csvOf(
    ['Bag', 'Destination', 'Leave by', 'Gone on'],
    bags.map(({ label, destination, leaveBy, goneAt }) => [
      label,
      spelledOut(destination),
      leaveBy,
      goneAt && dayOf(new Date(goneAt)),
    ]),
  );
}

function checkUpsCsv({ categories, checkUps }: Journey): Csv {
  return csvOf(
    ['Category', 'Due date', 'Answer'],
    checkUps.map(({ categoryId, dueDate, answer }) => [
      categories.find(({ id }) => id === categoryId)?.kind ?? null,
      dueDate,
      spelledOut(answer),
    ]),
  );
}

/** The spreadsheets beside the checklist, by file name. Each list in a journey must have one. */
export function finishingCsvs(journey: Journey, timeZone: string): Record<string, Csv> {
  const sheets: Record<'plan' | keyof RecordLists, [fileName: string, Csv]> = {
    plan: ['plan.csv', planCsv(journey)],
    sittings: ['sittings.csv', sittingsCsv(journey, timeZone)],
    bags: ['bags.csv', bagsCsv(journey, timeZone)],
    checkUps: ['check-ups.csv', checkUpsCsv(journey)],
  };
  return Object.fromEntries(Object.values(sheets));
}
