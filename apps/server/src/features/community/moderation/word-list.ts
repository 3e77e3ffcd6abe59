import { randomUUID } from 'node:crypto';
import { ApiError } from '@tidy/api';
import { MAX_LISTED_WORDS } from '@tidy/domain';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../../context.ts';
import { statement, type Sql } from '../../../db/database.ts';
import { SECOND } from '../../../durations.ts';
import type { ScreenText } from '../visibility/index.ts';
import { ListedWords, type ListedWord } from './entities.ts';
import { record, type Act } from './log.ts';
import { foldWords, listedIn } from './word-match.ts';

export const wordList = statement<[], ListedWord>(
  'SELECT id, word, folded FROM listed_words ORDER BY folded',
);

const lockWords = statement<[]>('LOCK listed_words IN EXCLUSIVE MODE');

/** How long a server may screen by a list that was since changed through another server. */
const REMEMBERED_FOR = 5 * SECOND;

export interface WordScreen {
  screenText: ScreenText;
  /** Call it once a change to the list is committed. */
  forget(): void;
}

export function createWordScreen({ db, clock }: Context): WordScreen {
  const newCache = (): LRUCache<'words', ListedWord[]> =>
    new LRUCache({
      max: 1,
      ttl: REMEMBERED_FOR,
      ttlResolution: 0,
      perf: { now: clock },
      fetchMethod: () => wordList(db),
    });
  let cache = newCache();
  return {
    screenText: async (text) => listedIn(text, await cache.forceFetch('words')).length > 0,
    // Clearing the cache would fail the requests that are waiting for it.
    forget: () => void (cache = newCache()),
  };
}

export async function addWords(tx: Sql, words: string[], act: Act): Promise<void> {
  await lockWords(tx);
  const listed = new Set((await wordList(tx)).map(({ folded }) => folded));
  const added: ListedWord[] = [];
  for (const word of words) {
    const folded = foldWords(word);
    if (!folded) throw new ApiError('invalid_input', `"${word}" has no letter or digit.`, 'words');
    if (!listed.has(folded)) added.push({ id: randomUUID(), word, folded });
    listed.add(folded);
  }
  if (added.length === 0) return;
  if (listed.size > MAX_LISTED_WORDS) {
    throw new ApiError('no_room', `The list has room for ${MAX_LISTED_WORDS} words.`, 'words');
  }
  await tx.manager.insert(ListedWords, added);
  await record(tx, { ...act, action: 'add_word', words: added.map(({ word }) => word).join(', ') });
}

const deleteWord = statement<[id: string], { word: string }>(
  'DELETE FROM listed_words WHERE id = $1 RETURNING word',
);

export async function removeWord(tx: Sql, id: string, act: Act): Promise<void> {
  const [removed] = await deleteWord(tx, id);
  if (removed) await record(tx, { ...act, action: 'remove_word', words: removed.word });
}
