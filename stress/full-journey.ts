import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  itemsOf,
  MAX_BAGS,
  MAX_ITEMS,
  MAX_SUB_CATEGORIES,
  subCategoriesOf,
  type Edit,
} from '@tidy/domain';
import { MAX_RECORDS, MAX_TEXT_LENGTH } from '@tidy/sync/server';
import type { Member } from '../scripts/harness/member.ts';

const MAX_SITTINGS = 10_000;
/** Text that takes the most memory and disk for its length. Every item's note fills the journey. */
const NOTES = '👍🏽'.repeat(Math.floor(MAX_TEXT_LENGTH / MAX_ITEMS / 4) - 1);
const NOTES_PER_REQUEST = 150;

/** Fills a journey to `share` of its limits on records of each type, on all records and on text. */
export async function fillJourney(member: Member, share: number): Promise<string[]> {
  const journey = await member.journey();
  const [list] = subCategoriesOf(journey);
  const firstIds = journey.categories.flatMap(itemsOf).map(({ id }) => id);
  assert.ok(list && firstIds[0]);
  const listCount = subCategoriesOf(journey).length;
  const upTo = (limit: number, present: number, edit: (id: string) => Edit): Edit[] =>
    Array.from({ length: limit * share - present }, () => edit(randomUUID()));

  const sitting = { itemId: firstIds[0], startedAt: new Date().toISOString() };
  const bag = { planId: journey.id, destination: 'donate', leaveBy: journey.startDate } as const;
  const items = upTo(MAX_ITEMS, firstIds.length, (id) => ({
    type: 'item',
    id,
    set: { subCategoryId: list.id, title: 'A box' },
  }));
  const living = [
    ...items,
    ...upTo(MAX_SUB_CATEGORIES, listCount, (id) => ({
      type: 'subCategory',
      id,
      set: { categoryId: list.categoryId, name: 'A shelf' },
    })),
    ...upTo(MAX_SITTINGS, 0, (id) => ({ type: 'sitting', id, set: sitting })),
    ...upTo(MAX_BAGS, 0, (id) => ({ type: 'bag', id, set: bag })),
  ];
  const present = 1 + journey.categories.length + listCount + firstIds.length + living.length;
  const gone = { subCategoryId: list.id, title: 'A box', deleted: true };
  await member.edit([
    ...living,
    ...upTo(MAX_RECORDS, present, (id) => ({ type: 'item', id, set: gone })),
  ]);

  const itemIds = [...firstIds, ...items.map(({ id }) => id)];
  for (let from = 0; from < itemIds.length; from += NOTES_PER_REQUEST) {
    const some = itemIds.slice(from, from + NOTES_PER_REQUEST);
    await member.edit(some.map((id) => ({ type: 'item', id, set: { notes: NOTES } })));
  }
  return itemIds;
}
