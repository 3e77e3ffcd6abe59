import { readFile, readPasted } from './source';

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

const fromFile = (bytes) =>
  readFile({ size: bytes.length, bytes: async () => new Uint8Array(bytes) });
const entriesOf = async (reading) => (await reading).list('2027-03-01').entries;

test.each([
  ['a clean file', () => fromFile(Buffer.from(CLEAN))],
  ['Excel’s CSV, with a byte-order mark, CRLF and semicolons', () => fromFile(Buffer.from(EXCEL))],
  ['a German file from Windows, with a title', () => fromFile(Buffer.from(GERMAN, 'latin1'))],
  ['Spanish cells pasted from a spreadsheet', () => readPasted(SPANISH)],
])('%s gives the same items', async (_, read) => {
  const place = { kind: 'books', subCategory: 'Küche' };
  expect(await entriesOf(read())).toMatchObject([
    { ...place, title: 'Rezepte, alt', done: 'yes', dueDate: '2027-03-15' },
    { ...place, title: 'Café', done: 'no', dueDate: null },
  ]);
});

test('a Japanese file in Shift_JIS is read', async () => {
  expect(await entriesOf(fromFile(Buffer.from(SHIFT_JIS, 'hex')))).toMatchObject([
    { kind: 'books', title: '写真', done: 'yes' },
  ]);
});

test('a note saved as a file reads like a pasted one', async () => {
  expect(await entriesOf(fromFile(Buffer.from('# Hall\n- Hats, caps')))).toMatchObject([
    { subCategory: 'Hall', title: 'Hats, caps' },
  ]);
});

test('a row that cannot be read is named with its cause, and the others stand', async () => {
  const rows = 'Item,Category,Done,Due\nA,,maybe,\nB,,,soon\n,Hall,,\nC,,,,D\nE,Hall,,';
  expect((await readPasted(rows)).list('2027-03-01')).toMatchObject({
    entries: [{ title: 'E', kind: null, subCategory: 'Hall' }],
    faults: [
      { number: 2, cause: 'done', value: 'maybe' },
      { number: 3, cause: 'date', value: 'soon' },
      { number: 4, cause: 'no_title' },
      { number: 5, cause: 'overflows' },
    ],
  });
});
