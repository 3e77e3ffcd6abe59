import { itemsOf, type Category, type Day, type Item, type Journey } from '@tidy/domain';
import { waitingBags } from '@tidy/domain/bags';
import { feedWords } from './words.ts';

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

function listed(names: string[]): string[] {
  const rest = names.length - MOST_LINES;
  return rest > 0 ? [...names.slice(0, MOST_LINES), feedWords.more(rest)] : names;
}

function itemEvent({ id, dueDate, title }: Item): DayEvent {
  return { key: id, day: dueDate, title: feedWords.item(title), path: `/items/${id}`, lines: [] };
}

/** Locked categories are there too, since a calendar is for looking ahead. */
function categoryEvents(category: Category): DayEvent[] {
  const open = itemsOf(category).filter(({ done }) => !done);
  return [...Map.groupBy(open, ({ dueDate }) => dueDate)].flatMap(([day, items]) =>
    items.length <= MOST_ON_A_DAY
      ? items.map(itemEvent)
      : {
          key: `${category.id}-${day}`,
          day,
          title: feedWords.items(category.kind, items.length),
          path: `/checklists/${category.kind}`,
          lines: listed(items.map(({ title }) => title)),
        },
  );
}

function bagEvents(journey: Journey): DayEvent[] {
  const path = '/bags';
  return [...Map.groupBy(waitingBags(journey), ({ leaveBy }) => leaveBy)].flatMap(([day, bags]) =>
    bags.length <= MOST_ON_A_DAY
      ? bags.map((bag): DayEvent => ({
          key: bag.id,
          day,
          title: feedWords.bag(bag),
          path,
          lines: [],
        }))
      : {
          key: `bags-${day}`,
          day,
          title: feedWords.bags(bags.length),
          path,
          lines: listed(bags.map(feedWords.bag)),
        },
  );
}

/** Never empty, since a calendar without any event is not valid. */
export function eventsOf(journey: Journey): DayEvent[] {
  const events = [...journey.categories.flatMap(categoryEvents), ...bagEvents(journey)];
  if (events.length > 0) return events;
  return [{ key: 'start', day: journey.startDate, title: feedWords.start, path: '/', lines: [] }];
}
