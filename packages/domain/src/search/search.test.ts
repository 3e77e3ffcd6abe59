import { expect, it } from 'vitest';
import { homesInUse, noteExcerpt, searchIn, searchIndex, suggestHomes } from './index.ts';

function journeyOf(...items) {
  const filled = items.map((item, nth) => ({
    id: `${nth}`,
    title: '',
    home: '',
    notes: '',
    ...item,
  }));
  return { categories: [{ kind: 'clothing', subCategories: [{ items: filled }] }] };
}

const find = (journey, query, titleOf = ({ title }) => title) =>
  searchIn(searchIndex(journey, titleOf))(query, Infinity).best;
const idsOf = (found) => found.map(({ item }) => item.id);

it.each([
  ['Café', 'CAFE'],
  ['cafe', 'cafe\u0301'],
  ['Große Füße', 'grosse fusse'],
  ['STRASSE', 'straẞe'],
  ['Pañuelos', 'panuelo'],
  ['İstanbul', 'istanbul'],
  ['Søren’s', "soren's"],
  ['クローゼット', 'くろーぜっと'],
  ['バッグ', 'ﾊﾞｯｸﾞ'],
  ['ＤＶＤの棚', '棚\u3000dvd'],
  ['Box (a+b)', '(a+'],
])('finds %s by typing %s', (title, query) => {
  expect(idsOf(find(journeyOf({ title }, { title: 'Other' }), query))).toEqual(['0']);
});

it.each([
  ['かぎ', 'かき'],
  ['Coats', '.*'],
  ['Coats', '  '],
  ['Coats', 'coats hall'],
])('does not find %s by typing "%s"', (title, query) => {
  expect(find(journeyOf({ title }), query)).toEqual([]);
});

it('puts titles before homes and homes before notes, and takes words from all three', () => {
  const journey = journeyOf(
    { title: 'Hats', notes: 'hall', home: 'Box' },
    { home: 'Hall' },
    { title: 'Hall things' },
  );
  expect(idsOf(find(journey, 'hall'))).toEqual(['2', '1', '0']);
  expect(idsOf(find(journey, 'hall box hats'))).toEqual(['0']);
});

it('counts every match, and gives the best of them when few are asked for', () => {
  const journey = journeyOf({ notes: 'hall' }, { home: 'Hall' }, {}, { title: 'Hall' });
  const { count, best } = searchIn(searchIndex(journey, ({ title }) => title))('hall', 2);
  expect([count, idsOf(best)]).toEqual([3, ['3', '1']]);
});

it('gives the same results whatever was typed before', () => {
  const journey = journeyOf(
    { notes: 'hall かぎ' },
    { title: 'Hat', notes: 'hall' },
    { home: 'かき' },
  );
  const search = searchIn(searchIndex(journey, ({ title }) => title));
  for (const query of ['h', 'ha', 'hal', 'hall か', 'hat', 'ha', '', 'ｶ', 'ｶｷ', 'ｶｷﾞ', 'か']) {
    expect(idsOf(search(query, Infinity).best)).toEqual(idsOf(find(journey, query)));
  }
});

it('searches the title that is shown, also after the language has changed', () => {
  const journey = journeyOf({ title: 'Shoes' });
  expect(find(journey, 'shoes')).toHaveLength(1);
  expect(find(journey, 'shoes', () => 'Zapatos')).toEqual([]);
  expect(find(journey, 'zapatos', () => 'Zapatos')).toHaveLength(1);
});

it('quotes the part of a long note that matched, as it was written', () => {
  const notes = `${'Große Tasche. '.repeat(40)}The spare Schlüssel\nis here.`;
  const [entry] = find(journeyOf({ title: 'Keys', notes }), 'schlussel');
  expect(noteExcerpt(entry, 'schlussel')).toBe('…Tasche. The spare Schlüssel is here.');
  expect(noteExcerpt(entry, 'keys')).toBeNull();
});

it('suggests the most used homes of other items that fit what is typed', () => {
  const names = ['Attic', 'Hall cupboard', 'hall CUPBOARD', 'Hall shelf', '', 'Hal'];
  const homes = homesInUse(journeyOf(...names.map((home) => ({ home }))), { id: '5' });
  const suggested = (typed) => suggestHomes(homes, typed).map(({ name }) => name);
  expect(suggested('')).toEqual(['Hall cupboard', 'Attic', 'Hall shelf']);
  expect(suggested('hal')).toEqual(['Hall cupboard', 'Hall shelf']);
  expect(suggested('Attic')).toEqual([]);
});
