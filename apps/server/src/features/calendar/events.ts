import { itemsOf, type Bag, type Category, type Day, type Item, type Journey } from '@tidy/domain';
import { waitingBags } from '@tidy/domain/bags';
import type { Words } from '../../languages/index.ts';

export interface DayEvent {
  /** Stays the same from fetch to fetch, so that a calendar moves an event and never doubles it. */
  key: string;
  day: Day;
  title: string;
  /** The screen that it opens. */
  path: string;
  /** What a summary stands for. */
  lines: string[];
}

/** About what a month view shows of one day. More than these become a summary. */
const MOST_ON_A_DAY = 3;
const MOST_LINES = 20;

/** It names the journey, since the app may be showing another. An item's id does so by itself. */
const pathIn = ({ id }: Journey, place: string): string => `/journeys/${id}/${place}`;

function listed(names: string[], { calendar }: Words): string[] {
  const rest = names.length - MOST_LINES;
  return rest > 0 ? [...names.slice(0, MOST_LINES), calendar.more(rest)] : names;
}

function bagTitle({ destination, label }: Bag, { calendar }: Words): string {
  const unlabelled = destination === 'notSure' ? calendar.unlabelledBox : calendar.unlabelledBag;
  return calendar.bag(calendar.errands[destination], label || unlabelled);
}

/** `name` is its line in a summary. */
type Entry = Omit<DayEvent, 'lines'> & { name: string };

function byDay(
  entries: Entry[],
  summary: (day: Day, count: number) => Pick<DayEvent, 'key' | 'title' | 'path'>,
  words: Words,
): DayEvent[] {
  return [...Map.groupBy(entries, ({ day }) => day)].flatMap(([day, ofDay]) => {
    if (ofDay.length <= MOST_ON_A_DAY) return ofDay.map((entry) => ({ ...entry, lines: [] }));
    const names = ofDay.map(({ name }) => name);
    return { ...summary(day, ofDay.length), day, lines: listed(names, words) };
  });
}

function itemEntry(item: Item, words: Words): Entry {
  const { id, dueDate } = item;
  const name = words.itemTitle(item);
  return { key: id, day: dueDate, name, title: words.calendar.item(name), path: `/items/${id}` };
}

/** Locked categories are there too, since a calendar is for looking ahead. */
function categoryEvents(journey: Journey, category: Category, words: Words): DayEvent[] {
  const entries = itemsOf(category).flatMap((item) => (item.done ? [] : itemEntry(item, words)));
  const summary = (day: Day, count: number) => ({
    key: `${category.id}-${day}`,
    title: words.calendar.items(words.categories[category.kind], count),
    path: pathIn(journey, category.kind),
  });
  return byDay(entries, summary, words);
}

function bagEvents(journey: Journey, words: Words): DayEvent[] {
  const path = pathIn(journey, 'bags');
  const entries = waitingBags(journey).map((bag): Entry => {
    const name = bagTitle(bag, words);
    return { key: bag.id, day: bag.leaveBy, name, title: name, path };
  });
  const summary = (day: Day, count: number) => ({
    key: `bags-${day}`,
    title: words.calendar.bags(count),
    path,
  });
  return byDay(entries, summary, words);
}

/** Never empty, since a calendar without any event is not valid. */
export function eventsOf(journey: Journey, words: Words): DayEvent[] {
  const events = [
    ...journey.categories.flatMap((category) => categoryEvents(journey, category, words)),
    ...bagEvents(journey, words),
  ];
  if (events.length > 0) return events;
  return [
    {
      key: 'start',
      day: journey.startDate,
      title: words.calendar.start,
      path: pathIn(journey, 'home'),
      lines: [],
    },
  ];
}
