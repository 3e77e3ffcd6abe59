import { readFileSync } from 'node:fs';
import { withColumnUse } from '@tidy/domain/import';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { listOf, readList, sourceOf } from './testing/read-list.ts';
import { workbook } from './testing/workbook.ts';

const CLEAN =
  'Category,Sub-category,Item,Done,Due date\nbooks,Küche,"Rezepte, alt",yes,2027-03-15\nbooks,Küche,Café,no,';
const EXCEL =
  '\uFEFFCategory;Sub-category;Item;Done;Due date\r\nbooks;Küche;Rezepte, alt;yes;2027-03-15\r\nbooks;Küche;Café;no;\r\n';
const GERMAN =
  'Frühjahr;;;;\r\n;;;;\r\nKATEGORIE;Raum;Aufgabe;Erledigt?;Fällig am\r\nBücher;Küche;Rezepte, alt;WAHR;15.03.27\r\n;;;;\r\nBücher;Küche;Café;FALSCH;';
const SPANISH =
  'Categoria\tSubcategoría\tArtículo\tHecho\tFecha límite\nLibros\tKüche\tRezepte, alt\tSí\t15 de marzo de 2027\nLibros\tKüche\tCafé\tNo\t-';
/** 項目,カテゴリー,完了 and 写真,本,はい */
const SHIFT_JIS = '8d8096da2c834a83658353838a815b2c8aae97b90d0a8eca905e2c967b2c82cd82a2';

const sample = (name) => readFileSync(new URL(`testing/lists/${name}`, import.meta.url), 'utf8');
const inBrief = ({ entries }) =>
  entries.map(({ kind, subCategory, title, done, doneOn, dueDate, notes }) =>
    [kind, subCategory, title, done === 'yes' && '✓', doneOn, dueDate, notes]
      .filter(Boolean)
      .join(' | '),
  );
const items = async (input, timeZone?) => inBrief(await readList(input, timeZone));

it.each([
  ['a clean file', Buffer.from(CLEAN)],
  ['Excel’s CSV, with a byte-order mark, CRLF and semicolons', Buffer.from(EXCEL)],
  ['a German file from Windows, with a title', Buffer.from(GERMAN, 'latin1')],
  ['Spanish cells pasted from a spreadsheet', SPANISH],
])('%s gives the same items', async (_, input) => {
  expect(await items(input)).toEqual([
    'books | Küche | Rezepte, alt | ✓ | 2027-03-15',
    'books | Küche | Café',
  ]);
});

it('reads a Japanese file in Shift_JIS', async () => {
  expect(await items(Buffer.from(SHIFT_JIS, 'hex'))).toEqual(['books | 写真 | ✓']);
});

const LONG = 'Sort through all of the old school reports and drawings that are in the blue';

describe.each(
  Object.entries({
    'todoist.csv': [
      'Hall | Hats | 2027-03-15 | Top shelf\nAsk about the blue one',
      'Hall | Umbrellas | DATE: every saturday',
    ],
    'ticktick.csv': ['Hall | Hats | 2027-03-15 | Top shelf', 'Hall | Umbrellas | ✓ | 2027-02-20'],
    'columns.csv': [
      'clothing | Tops',
      'books | Cookbooks',
      'papers | Manuals',
      'komono | Cables',
      'clothing | Socks',
      'papers | Receipts',
      'komono | Make-up',
    ],
    'vague.csv': [
      'Hats | Due: next week',
      'Coats | Due: asap\nDone: waiting for Sam',
      'Boots | 2027-03-15',
    ],
    'long.csv': [`${LONG}… | ${LONG} box up in the attic\nx`, 'Hats | y'],
    'commas.txt': ['Hats, scarves and gloves', 'Coats, jackets', 'Boots'],
    'ticks.txt': ['Winter coats', 'Scarves | ✓', 'Boots', 'Umbrellas', 'Gloves | ✓', 'Hats'],
    'late-heading.txt': ['Coats', 'Boots', 'Hats', 'To do', 'Scarves', 'Gloves'],
    'nested.txt': [
      'Kitchen · Drawers | Top',
      'Kitchen · Drawers | Bottom',
      'Bedroom · Drawers | Top',
      'Bedroom · Drawers | Bottom',
    ],
    'obsidian.md': [
      'Hats | 2027-03-15',
      'Boots | ✓ | 2027-02-20',
      'Coats and jackets | https://example.com',
    ],
  }),
)('%s', (name, expected) => {
  const text = sample(name);
  const { data } = Papa.parse(text, { delimiter: ',' });
  const ofTables = {
    'with semicolons': Papa.unparse(data, { delimiter: ';' }),
    'with tabs': Papa.unparse(data, { delimiter: '\t' }),
    'with every cell quoted': Papa.unparse(data, { quotes: true }),
    'as a workbook': workbook({ List: data }),
  };
  it.each(
    Object.entries({
      'as a file': Buffer.from(text),
      pasted: text,
      'in UTF-16 with CRLF': Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}`, 'utf16le'),
      ...(name.endsWith('.csv') && ofTables),
    }),
  )('is read %s', async (_, input) => {
    expect(await items(input)).toEqual(expected);
  });
});

it.each([
  [
    'two columns of notes',
    'Item,Description,Notes\nHats,Wool,Top shelf',
    ['Hats | Wool\nTop shelf'],
  ],
  [
    'two columns of dates',
    'Item,Date,Deadline\nHats,soon,2027-03-15',
    ['Hats | 2027-03-15 | Date: soon'],
  ],
  ['more cells than headings', 'Item,Done\nHats,yes,wool', ['Hats | ✓ | wool']],
  ['a category of its own', 'Item,Category\nHats,Hall', ['Hall | Hats']],
  ['only a description', 'Description,Due\nHats,2027-03-15', ['Hats | 2027-03-15']],
  ['no headings', 'Hats\t2027-03-15\tto do\nCoats\t\tdone', ['Hats | 2027-03-15', 'Coats | ✓']],
  [
    'no headings and a vague date',
    'Hats;next week\nCoats;2027-03-15\nBoots;2027-03-16',
    ['Hats | next week', 'Coats | 2027-03-15', 'Boots | 2027-03-16'],
  ],
  [
    'headings in another language',
    'Tâche;Échéance\nChapeaux;15/03/2027',
    ['Chapeaux | 2027-03-15'],
  ],
  ['a lone column', 'Item\nHats, caps\n"Coats, old"', ['Hats, caps', 'Coats, old']],
  ['a lone column without a heading', '"Hats, caps"\nCoats', ['Hats, caps', 'Coats']],
  ['a note that begins like a table', 'To do\nHall:\nCoats', ['To do', 'Hall | Coats']],
  [
    'no-break spaces',
    'Hats,\u00A0caps\nCoats,\u00A0capes',
    ['Hats,\u00A0caps', 'Coats,\u00A0capes'],
  ],
  ['numbers for yes and no', 'Item,Done\nHats,1.0\nCoats,0.0', ['Hats | ✓', 'Coats']],
  [
    'categories below a remark',
    'From, Sam\nBooks, Papers, Komono\nA, B, C',
    ['books | A', 'papers | B', 'komono | C'],
  ],
  ['commas in every line', 'Notes, letters\nBooks, papers', ['Notes, letters', 'Books, papers']],
  ['a quotation mark in a note', '"Best" hats\nCoats', ['"Best" hats', 'Coats']],
  [
    'Markdown’s marks',
    '# Hall\n- Hats,caps\n- Coats,capes',
    ['Hall | Hats,caps', 'Hall | Coats,capes'],
  ],
  ['a table in Markdown', '| Thing | Who |\n|---|---|\n| Hats | Sam |', ['Hats | Sam']],
])('reads a list with %s', async (_, text, expected) => {
  expect(await items(text)).toEqual(expected);
});

it.each([
  ['2027-03-14T23:00:00Z', '', 'Europe/Berlin'],
  ['2027-03-16T02:00:00.000Z', '', 'America/Los_Angeles'],
  ['2027-03-14 11:00 PM UTC', 'no zone', 'Asia/Tokyo'],
  ['2027-03-14T10:30:00-08:00', 'Asia/Kolkata', 'UTC'],
  ['2027-03-15T00:00:00+09:00', '', 'Europe/Berlin'],
  ['2027-03-15 23:30', 'Asia/Tokyo', 'Europe/Berlin'],
])('reads %s in the zone "%s" as 15 March for a user in %s', async (due, zone, userZone) => {
  expect(await items(`Item,Due,Time zone\nHats,${due},${zone}`, userZone)).toEqual([
    'Hats | 2027-03-15',
  ]);
});

it('names the rows that give no item', async () => {
  expect(await readList('Spring\nItem,Price\nHats,3\nItem,Price\n,3')).toMatchObject({
    entries: [{ number: 3 }],
    headings: [{ number: 1, text: 'Spring' }],
    leftOut: [
      { number: 4, cause: 'repeated_header' },
      { number: 5, cause: 'no_title', text: '3' },
    ],
  });
});

it('refuses a table whose stray quotation mark would swallow rows', async () => {
  expect(await sourceOf('Item,Done\n"Hats,no\nCoats,no')).toEqual({
    problem: 'broken_quotes',
    row: 2,
  });
});

it('offers each sheet of a workbook, and begins with the one that has known headings', async () => {
  const source = await sourceOf(
    workbook({ Loft: [['Skis']], Empty: [], Hall: [['Item'], ['Hats']] }),
  );
  expect(inBrief(listOf(source))).toEqual(['Hats']);
  expect(source.tables.map((table) => inBrief(listOf({ ...source, table })))).toEqual([
    ['Skis'],
    ['Hats'],
  ]);
});

it('lets the user make each column a list, or a row a heading', async () => {
  const source = await sourceOf('Tasks,Loft\nHall,Skis\nHats,');
  const table = withColumnUse(source.table, 1, 'ownList');
  expect(inBrief(listOf({ ...source, table }))).toEqual([
    'Tasks | Hall',
    'Loft | Skis',
    'Tasks | Hats',
  ]);
  expect(inBrief(listOf({ ...source, isHeading: new Map([[2, true]]) }))).toEqual(['Hall | Hats']);
});
