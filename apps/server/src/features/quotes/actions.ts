import { hash, randomUUID } from 'node:crypto';
import { ApiError, type EditedQuote, type RouteInput } from '@tidy/api';
import { MAX_QUOTES, quoteKey } from '@tidy/domain';
import { Not } from 'typeorm';
import { statement, type Database, type Sql } from '../../db/database.ts';
import { insertNew } from '../../db/insert-new.ts';
import { Quotes } from './entities.ts';

const lockQuotes = statement<[]>('LOCK quotes IN EXCLUSIVE MODE');

const fingerprintOf = (text: string): string => hash('sha256', quoteKey(text));

/** Editors' changes take turns, so that the limit and the check for doubles both hold. */
function withinLimit<Result>(db: Database, change: (tx: Sql) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockQuotes(tx);
    const result = await change(tx);
    if ((await tx.manager.count(Quotes)) <= MAX_QUOTES) return result;
    throw new ApiError('no_room', `There is room for ${MAX_QUOTES} quotes. Delete some first.`);
  });
}

async function store({ manager }: Sql, quote: EditedQuote): Promise<void> {
  const fingerprint = fingerprintOf(quote.text);
  if (await manager.existsBy(Quotes, { fingerprint, id: Not(quote.id) })) {
    throw new ApiError('duplicate', 'This quote is already in the list.', 'text');
  }
  await manager.save(Quotes, { ...quote, fingerprint });
}

export function saveQuote(db: Database, quote: EditedQuote): Promise<void> {
  return withinLimit(db, (tx) => store(tx, quote));
}

export function changeQuote(
  db: Database,
  { params: { id }, body: { typedOver, ...changes } }: RouteInput<'PATCH /api/editor/quotes/:id'>,
): Promise<void> {
  return withinLimit(db, async (tx) => {
    const quote = await tx.manager.findOneBy(Quotes, { id });
    if (!quote) throw new ApiError('not_found', 'There is no quote with that id.');
    for (const field of ['text', 'sourceBook'] as const) {
      // The new value is accepted too, so that a repeated request is no conflict.
      const expected = [typedOver?.[field] ?? quote[field], changes[field]];
      if (!expected.includes(quote[field])) {
        throw new ApiError('edit_conflict', 'Another editor has changed this quote.', field);
      }
    }
    await store(tx, { ...quote, ...changes });
  });
}

/** Returns how many were new. */
export function importQuotes(db: Database, quotes: Omit<EditedQuote, 'id'>[]): Promise<number> {
  const rows = quotes.map((quote) => ({
    ...quote,
    id: randomUUID(),
    fingerprint: fingerprintOf(quote.text),
  }));
  return withinLimit(db, async (tx) => {
    const before = await tx.manager.count(Quotes);
    await insertNew(tx, Quotes, rows);
    return (await tx.manager.count(Quotes)) - before;
  });
}
