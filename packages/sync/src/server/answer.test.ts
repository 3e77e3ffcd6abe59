import { MAX_ITEMS } from '@tidy/domain';
import { describe, expect, it } from 'vitest';
import { MAX_TEXT_LENGTH } from '../limits.ts';
import { categoryOf, clothes, household, wardrobe } from '../testing/household.ts';
import { countingIds } from '../testing/index.ts';

function setUp() {
  const { server, time } = household();
  const newId = countingIds(9);
  const send = (...changes) =>
    server.sync({
      cursor: null,
      changes: changes.map((change) => ({ at: (time.now += 1), ...change })),
    });
  const journey = server.journey();
  const newItem = (title = 'Hats') => ({
    type: 'item',
    id: newId(),
    set: { subCategoryId: wardrobe(journey).id, title },
  });
  return {
    server,
    time,
    newId,
    send,
    journey,
    newItem,
    item: { type: 'item', id: clothes(journey)[0].id },
  };
}

describe('a bad change', () => {
  it.each([
    [{ title: ' \u200B ' }, 'title must not be blank.'],
    [{ title: 'x'.repeat(81) }, 'title must be at most 80 characters.'],
    [{ notes: 'a\0b' }, 'notes must not hold a NUL or half of a character.'],
    [{ dueDate: '2027-02-30' }, 'dueDate must be a real date'],
    [{ doneAt: 'yesterday' }, 'doneAt must be a real ISO 8601 time'],
    [{ order: 'a00' }, 'order must be a fractional index'],
    [{ noteLineage: ['\0'] }, 'noteLineage.0 must'],
    [{ done: 'yes' }, 'done must be'],
    [{ templateKey: 'x' }, 'templateKey'],
    [JSON.parse('{"__proto__": {"done": true}}'), '__proto__'],
  ])('%j is refused with its cause, and the next one still applies', (set, cause) => {
    const { server, send, item } = setUp();
    const { refused } = send({ ...item, set }, { ...item, set: { done: true } });
    expect(refused).toMatchObject([
      { index: 0, code: 'invalid_input', message: expect.stringContaining(cause) },
    ]);
    expect(clothes(server.journey())[0].done).toBe(true);
  });

  it('cannot name a record, a parent or a type that the journey lacks', () => {
    const { send, newId, item, journey, newItem } = setUp();
    const { refused } = send(
      { type: 'item', id: newId(), set: { done: true } },
      { ...item, set: { subCategoryId: newId() } },
      { ...item, set: { subCategoryId: item.id } },
      { ...newItem(), id: journey.id },
      { type: 'category', id: newId(), set: { unlocked: true } },
      { type: 'toString', id: item.id, set: {} },
    );
    expect(refused.map(({ code, field }) => `${code} ${field}`)).toEqual([
      'not_found id',
      'not_found subCategoryId',
      'not_found subCategoryId',
      'not_found id',
      'not_found id',
      'invalid_input type',
    ]);
  });

  it('cannot bring a base that is larger than any record', () => {
    const { send, item } = setUp();
    const bases = [
      { notes: 'x'.repeat(16_000), children: 'x'.repeat(400_000) },
      { notes: 'x'.repeat(16_001) },
      { children: 'x'.repeat(400_001) },
      Object.fromEntries(Array.from({ length: 21 }, (_, nth) => [`field${nth}`, null])),
    ];
    const { refused } = send(...bases.map((base) => ({ ...item, set: { done: true }, base })));
    expect(refused).toMatchObject([1, 2, 3].map((index) => ({ index, field: 'base' })));
  });

  it('cannot lock a category again', () => {
    const { send, journey } = setUp();
    const { id } = categoryOf(journey, 'clothing');
    expect(send({ type: 'category', id, set: { unlocked: false } }).refused).toHaveLength(1);
  });
});

it('puts new items without an order last, in the order they were made', () => {
  const { server, send, newItem } = setUp();
  const [first, second] = [newItem('Made first'), newItem('  Made second ')];
  send({ ...first, id: second.id }, { ...second, id: first.id });
  expect(
    clothes(server.journey())
      .slice(-2)
      .map(({ title }) => title),
  ).toEqual(['Made first', 'Made second']);
});

it('accepts ticks in a locked category, which completes when its turn comes', () => {
  const { server, send, journey } = setUp();
  const tickAll = (kind) =>
    send(
      ...categoryOf(journey, kind).subCategories.flatMap(({ items }) =>
        items.map(({ id }) => ({ type: 'item', id, set: { done: true } })),
      ),
    );
  const statuses = () =>
    server
      .journey()
      .categories.map(({ status }) => status)
      .join();

  tickAll('books');
  expect(statuses()).toBe('active,locked,locked,locked,locked');
  tickAll('clothing');
  expect(statuses()).toBe('completed,completed,active,locked,locked');
});

it('holds 5,000 items, and Undo passes the same limit', () => {
  const { server, send, item, newItem } = setUp();
  const held = () => server.journey().categories.reduce((sum, { itemCount }) => sum + itemCount, 0);
  while (held() < MAX_ITEMS) send(...Array.from({ length: 500 }, () => newItem()));
  expect(held()).toBe(MAX_ITEMS);

  const { refused } = send(newItem(), { ...item, set: { deleted: true } }, newItem(), {
    ...item,
    set: { deleted: false },
  });
  expect(refused.map(({ index, code }) => [index, code])).toEqual([
    [0, 'journey_full'],
    [3, 'journey_full'],
  ]);
});

it('writes nothing for a repeated request', () => {
  const { server, time, newItem } = setUp();
  const request = { cursor: null, changes: [{ ...newItem(), at: time.now }] };
  expect(server.sync(request).cursor).toBe(server.sync(request).cursor);
});

it('turns back a request stamped ahead, or with a foreign cursor, and applies none of it', () => {
  const { server, time, item } = setUp();
  const tick = { ...item, at: time.now, set: { done: true } };
  expect(() =>
    server.sync({ cursor: null, changes: [tick, { ...tick, at: time.now + 6000 }] }),
  ).toThrow(expect.objectContaining({ code: 'clock_ahead' }));
  expect(() => server.sync({ cursor: 'elsewhere.1', changes: [tick] })).toThrow(
    expect.objectContaining({ code: 'stale_cursor' }),
  );
  expect(clothes(server.journey())[0].done).toBe(false);
});

it('erases a deleted list with its items, and nothing that was brought back', () => {
  const { server, send, journey, item } = setUp();
  const list = categoryOf(journey, 'books').subCategories[0];
  send({ type: 'subCategory', id: list.id, set: { deleted: true } });
  server.erase(list.id, item.id);
  expect(new Set(send().erased)).toEqual(new Set([list.id, ...list.items.map(({ id }) => id)]));
});

it('refuses more text than a journey may hold, and still takes ticks and shorter text', () => {
  const { server, send, newId, newItem, item } = setUp();
  const notes = `e${'\u0301'.repeat(15)}`.repeat(1000);
  const { set } = newItem();
  server.edit(
    Array.from({ length: MAX_TEXT_LENGTH / notes.length - 1 }, () => ({
      type: 'item',
      id: newId(),
      set: { ...set, notes, deleted: true },
    })),
  );
  const last = newItem();
  const { refused } = send(
    { ...last, set: { ...set, notes: notes.slice(0, 9000) } },
    { ...item, set: { notes: notes.slice(0, 9000) } },
    { ...item, set: { done: true, doneAt: '2027-03-01T09:00:00Z' } },
    { ...last, set: { notes: '' } },
    { ...item, set: { notes: notes.slice(0, 9000) } },
  );
  expect(refused).toMatchObject([{ index: 1, code: 'journey_full' }]);
}, 60_000);
