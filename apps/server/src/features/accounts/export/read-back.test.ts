import { randomUUID } from 'node:crypto';
import { buildJourney, blankRecord, itemsOf } from '@tidy/domain';
import { startingRecords } from '@tidy/domain/default-checklist';
import { guessSource, listFrom, planImport } from '@tidy/domain/import';
import { gridsOfFile } from '@tidy/table';
import { expect, it } from 'vitest';
import { checklistCsv } from './checklist.ts';

const ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const csvOf = ({ view }) => [...checklistCsv(view(), ZONE)].join('');

function newJourney() {
  const first = startingRecords(randomUUID(), '2027-03-01', randomUUID);
  const records = new Map(first.map((record) => [record.id, record]));
  const edit = (edits) => {
    for (const { type, id, set } of edits) {
      const record = records.get(id) ?? blankRecord(type, id, 0);
      records.set(id, { ...record, fields: { ...record.fields, ...set } });
    }
  };
  return { view: () => buildJourney(records.values()), edit };
}

async function editsFor(csv, { view }) {
  const today = '2027-03-10';
  const source = guessSource(await gridsOfFile(Buffer.from(csv)), today);
  const { entries } = listFrom(source, { today, timeZone: ZONE });
  const { additions, fillings } = planImport(view(), entries, {
    kind: 'clothing',
    subCategory: 'My list',
    now: new Date('2027-03-10'),
    isErased: () => false,
    records: () => [],
    itemTitle: ({ title }) => title,
    subCategoryName: ({ name }) => name,
  });
  return [...additions, ...fillings];
}

it('exports a checklist that adds nothing to its own journey, and rebuilds it in another', async () => {
  const old = newJourney();
  const [clothing, books] = old.view().categories;
  const subCategoryId = randomUUID();
  const ticked = { done: true, doneAt: '2027-03-04T12:00:00Z' };
  const own = (order, set) => ({
    type: 'item',
    id: randomUUID(),
    set: { subCategoryId, order, ...set },
  });
  old.edit([
    {
      type: 'item',
      id: itemsOf(clothing)[0].id,
      set: { ...ticked, noneOwned: true, home: '@attic' },
    },
    { type: 'subCategory', id: subCategoryId, set: { categoryId: books.id, name: '+Loft' } },
    own('a0', { title: '=1+1', notes: '- "red"; blue\n- 緑', dueDate: '2027-04-05', ...ticked }),
    own('a1', { title: '=1+1', notes: 'Its namesake' }),
  ]);
  const csv = csvOf(old);
  expect(await editsFor(csv, old)).toEqual([]);

  const fresh = newJourney();
  fresh.edit(await editsFor(csv, fresh));
  expect(csvOf(fresh)).toBe(csv);
});
