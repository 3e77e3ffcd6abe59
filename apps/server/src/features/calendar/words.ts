import type { Bag, CategoryKind, Destination } from '@tidy/domain';

const CATEGORIES: Record<CategoryKind, string> = {
  clothing: 'Clothing',
  books: 'Books',
  papers: 'Papers',
  komono: 'Komono',
  sentimental: 'Sentimental',
};

const ERRANDS: Record<Destination, string> = {
  donate: 'Donate',
  sell: 'Sell or donate',
  give: 'Give away',
  recycle: 'Recycle',
  bin: 'Take to the bin',
  notSure: 'Look again',
};

/** All that the feed says in words of its own. A count of items or bags is always above one. */
export const feedWords = {
  calendarName: 'Home tidying',
  start: 'Your tidying journey starts',
  item: (title: string): string => `Tidy: ${title}`,
  items: (kind: CategoryKind, count: number): string => `Tidy ${CATEGORIES[kind]}: ${count} items`,
  bag: ({ destination, label }: Bag): string =>
    `${ERRANDS[destination]}: ${label || (destination === 'notSure' ? 'the “not sure” box' : 'one bag')}`,
  bags: (count: number): string => `Out the door: ${count} bags`,
  more: (count: number): string => `and ${count} more`,
};
