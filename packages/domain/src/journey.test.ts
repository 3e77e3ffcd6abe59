import { describe, expect, it } from 'vitest';
import { defaultChecklist, komonoQuestions, startingRecords } from './default-checklist/index.ts';
import * as domain from './index.ts';

const now = new Date('2027-03-07T10:00:00Z');

/** A new journey whose `edit` applies edits and what follows from them. */
function begin() {
  let count = 0;
  const records = new Map(
    startingRecords('journey', '2027-03-01', () => `id${(count += 1)}`).map((each) => [
      each.id,
      each,
    ]),
  );
  const journey = () => domain.buildJourney(records.values());
  const apply = (edits) => {
    for (const { type, id, set } of edits) {
      const record = records.get(id) ?? domain.blankRecord(type, id, 0);
      records.set(id, { ...record, fields: { ...record.fields, ...set } });
    }
  };
  const edit = (edits) => {
    const before = journey();
    apply(edits);
    apply(domain.followUpEdits(before.categories, journey().categories, now.getTime()));
  };
  const category = (kind) => domain.findCategory(journey(), kind);
  const statuses = () =>
    journey()
      .categories.map(({ status }) => status)
      .join();
  return { journey, edit, category, statuses, clothes: domain.itemsOf(category('clothing')) };
}

describe('progress', () => {
  it.each([
    [3, 10, 30],
    [29, 50, 58],
    [199, 200, 99],
    [0, 0, 0],
  ])('%i of %i is %i%%', (done, total, percent) => {
    expect(domain.percentDone(done, total)).toBe(percent);
  });

  it('completes a category, unlocks the next, and never locks it again', () => {
    const { journey, edit, category, statuses, clothes } = begin();
    expect(statuses()).toBe('active,locked,locked,locked,locked');
    edit(domain.markAllDone(category('clothing'), now));
    expect(statuses()).toBe('completed,active,locked,locked,locked');
    expect(journey().overallPercent).toBe(20);
    expect(category('clothing').completedAt).toBe(now.toISOString());

    edit(domain.untickItem(clothes[0]));
    expect(statuses()).toBe('active,active,locked,locked,locked');
  });

  it('reopens with a new item, and completes when the last open one is deleted', () => {
    const { edit, category } = begin();
    edit(domain.markAllDone(category('clothing'), now));
    edit(domain.addItem(category('clothing').subCategories[0], 'hats', 'Hats'));
    expect(category('clothing').status).toBe('active');
    edit(domain.deleteItem({ id: 'hats' }));
    expect(category('clothing').status).toBe('completed');
  });

  it('counts nothing in a deleted sub-category, and an empty category is not complete', () => {
    const { edit, category } = begin();
    edit(domain.deleteSubCategory(category('clothing').subCategories[0]));
    expect(category('clothing')).toMatchObject({ itemCount: 0, percent: 0, status: 'active' });
  });
});

describe('due dates', () => {
  it('move with the start date, except those that were set or re-planned', () => {
    const { journey, edit, category, clothes } = begin();
    edit(domain.setItemDueDate(clothes[0], '2027-03-08'));
    edit([{ type: 'item', id: clothes[1].id, set: { plannedDate: '2027-03-03' } }]);
    edit(domain.setCategoryDueDate(category('books'), '2027-06-01'));
    edit(domain.setStartDate(journey(), '2027-04-01'));

    const dates = (list) => list.slice(0, 3).map(({ dueDate }) => dueDate);
    expect(dates(domain.itemsOf(category('clothing')))).toEqual([
      '2027-03-08',
      '2027-03-03',
      '2027-04-08',
    ]);
    expect(dates(journey().categories)).toEqual(['2027-04-08', '2027-06-01', '2027-04-22']);
    expect(domain.itemsOf(category('books'))[0].dueDate).toBe('2027-06-01');

    edit(domain.setItemDueDate(clothes[0], null));
    expect(domain.itemsOf(category('clothing'))[0].dueDate).toBe('2027-04-08');
  });

  it('make the earliest open item of an unlocked category the next, then list order', () => {
    const { journey, edit, category, clothes } = begin();
    edit(domain.setItemDueDate(domain.itemsOf(category('books'))[0], '2027-01-01'));
    edit(domain.tickItem(clothes[0], now));
    expect(domain.nextDueItem(journey()).item.id).toBe(clothes[1].id);

    edit(domain.setItemDueDate(clothes[5], '2027-03-02'));
    expect(domain.nextDueItem(journey()).item.id).toBe(clothes[5].id);
    expect(domain.overdueItems(journey(), '2027-03-08').map(({ id }) => id)).toEqual([
      clothes[5].id,
    ]);
  });
});

describe('the default checklist', () => {
  const lists = Object.values(defaultChecklist).flat();
  const items = lists.flatMap((list) => list.items);

  it('has ten kinds of clothing, five shelves of books, and komono as its larger half', () => {
    const { category } = begin();
    expect(category('clothing').itemCount).toBe(10);
    expect(category('books').subCategories.map(({ name }) => name)).toEqual([
      'Read',
      'Unread',
      'Reference',
      'Magazines',
      'Visual',
    ]);
    expect(category('komono').itemCount).toBeGreaterThan(items.length / 2);
  });

  it('has a key of its own, a valid title and a tip for everything', () => {
    const all = [...items, ...Object.values(komonoQuestions).flatMap(({ pieces }) => pieces)];
    const keys = [...lists, ...all].map(({ key }) => key);
    expect(new Set(keys).size).toBe(keys.length);
    expect(
      all.filter(({ title, tip }) => domain.textProblem(domain.textRules.itemTitle, title) || !tip),
    ).toEqual([]);
  });
});
