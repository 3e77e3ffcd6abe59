const PAGE_SIZE = 20;

/** The time and id of the last row that was shown. */
export type Position = [time: Date | string, id: string];

interface Ordered {
  id: string;
  createdAt: Date;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export function positionOf(cursor: string | undefined, first: 'newest' | 'oldest'): Position {
  if (!cursor) return [first === 'newest' ? 'infinity' : '-infinity', LOWEST_ID];
  const [time, id = LOWEST_ID] = cursor.split('_');
  return [new Date(Number(time)), id];
}

/**
 * Ends a WHERE clause, whose `Position` begins at the parameter `nth`. It asks for one row more
 * than a page, to learn whether another follows.
 */
export function nextPage(time: string, id: string, first: 'newest' | 'oldest', nth = 2): string {
  const [beyond, order] = first === 'newest' ? ['<', 'DESC'] : ['>', 'ASC'];
  return `(${time}, ${id}) ${beyond} ($${nth}::timestamptz, $${nth + 1}::uuid)
    ORDER BY ${time} ${order}, ${id} ${order} LIMIT ${PAGE_SIZE + 1}`;
}

export function pageOf<Row extends Ordered, Item>(
  rows: Row[],
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(present),
    nextCursor: last ? `${last.createdAt.getTime()}_${last.id}` : null,
  };
}
