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

function listed(names: string[], { calendar }: Words): string[] {
  const rest = names.length - MOST_LINES;
  return rest > 0 ? [...names.slice(0, MOST_LINES), calendar.more(rest)] : names;
}

function bagTitle({ destination, label }: Bag, { calendar }: Words): string {
  const unlabelled = destination === 'notSure' ? calendar.unlabelledBox : calendar.unlabelledBag;
  return calendar.bag(calendar.errands[destination], label || unlabelled);
}

function itemEvent(item: Item, words: Words): DayEvent {
  const { id, dueDate } = item;
  const title = words.calendar.item(words.itemTitle(item));
  return { key: id, day: dueDate, title, path: `/items/${id}`, lines: [] };
}

/** Locked categories are there too, since a calendar is for looking ahead. */
function categoryEvents(category: Category, words: Words): DayEvent[] {
  const open = itemsOf(category).filter(({ done }) => !done);
  return [...Map.groupBy(open, ({ dueDate }) => dueDate)].flatMap(([day, items]) =>
    items.length <= MOST_ON_A_DAY
      ? items.map((item) => itemEvent(item, words))
      : {
          key: `${category.id}-${day}`,
          day,
          title: words.calendar.items(words.categories[category.kind], items.length),
          path: `/checklists/${category.kind}`,
          lines: listed(items.map(words.itemTitle), words),
        },
  );
}

function bagEvents(journey: Journey, words: Words): DayEvent[] {
  const path = '/bags';
  return [...Map.groupBy(waitingBags(journey), ({ leaveBy }) => leaveBy)].flatMap(([day, bags]) =>
    bags.length <= MOST_ON_A_DAY
      ? bags.map((bag): DayEvent => ({
          key: bag.id,
          day,
          title: bagTitle(bag, words),
          path,
          lines: [],
        }))
      : {
          key: `bags-${day}`,
          day,
          title: words.calendar.bags(bags.length),
          path,
          lines: listed(
            bags.map((bag) => bagTitle(bag, words)),
            words,
          ),
        },
  );
}

/** Never empty, since a calendar without any event is not valid. */
export function eventsOf(journey: Journey, words: Words): DayEvent[] {
  const events = [
    ...journey.categories.flatMap((category) => categoryEvents(category, words)),
    ...bagEvents(journey, words),
  ];
  if (events.length > 0) return events;
  return [
    { key: 'start', day: journey.startDate, title: words.calendar.start, path: '/', lines: [] },
  ];
}
