import { hash, randomUUID } from 'node:crypto';
import { ApiError, type EditedQuote } from '@tidy/api';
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

export function saveQuote(db: Database, quote: EditedQuote): Promise<void> {
  const fingerprint = fingerprintOf(quote.text);
  return withinLimit(db, async ({ manager }) => {
    if (await manager.existsBy(Quotes, { fingerprint, id: Not(quote.id) })) {
      throw new ApiError('duplicate', 'This quote is already in the list.', 'text');
    }
    await manager.save(Quotes, { ...quote, fingerprint });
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
