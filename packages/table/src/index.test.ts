import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { expect, it } from 'vitest';
import { MAX_TABLE_BYTES, readTable } from './index.ts';
import { workbook } from './testing/workbook.ts';

const columns = {
  text: { headings: ['text', 'quote'] },
  book: { headings: ['book', 'source book'] },
};

async function read(content) {
  const table = await readTable(new Uint8Array(Buffer.from(content)), columns);
  return table.rows?.map(({ cell }) => [cell('text'), cell('book')]) ?? table;
}

const clean = 'text,book\n"Less, but loved",Café\n"Say ""thanks""; go",Home\n';
const utf16 = Buffer.from(`\uFEFF${clean}`, 'utf16le');

it.each(
  Object.entries({
    'nothing unusual': clean,
    'a byte-order mark': `\uFEFF${clean}`,
    'UTF-16': utf16,
    'big-endian UTF-16': Buffer.from(utf16).swap16(),
    'Windows-1252': Buffer.from(clean, 'latin1'),
    CRLF: clean.replaceAll('\n', '\r\n'),
    'mixed line ends': clean.replace('\n', '\r\n'),
    semicolons: 'text;book\nLess, but loved;Café\n"Say ""thanks""; go";Home',
    tabs: 'text\tbook\nLess, but loved\tCafé\nSay "thanks"; go\tHome',
    Markdown:
      '```\n| text | book |\n|---|:---|\n| Less, but loved | Café |\n|Say "thanks"; go|Home|\n```',
    'a sep= line': `sep=,\r\n${clean}`,
    'other headings': clean.replace('text,book', ' QUOTE ,Source_Book'),
    'a title above the header': `Quotes; spring; 2027\n,\n${clean}`,
    'empty rows': clean.replaceAll('\n', '\n,\n\n'),
    'a repeated header': clean.replace('Café\n', 'Café\ntext,book\n'),
    'other columns': 'page,book,text\n1,Café,"Less, but loved"\n2,Home,"Say ""thanks""; go"',
  }),
)('reads a file with %s', async (_, content) => {
  expect(await read(content)).toEqual([
    ['Less, but loved', 'Café'],
    ['Say "thanks"; go', 'Home'],
  ]);
});

it("reads Windows' curly quotes and euro sign", async () => {
  expect(await read(Buffer.from('text,book\n\x93\x80\x94,A', 'latin1'))).toEqual([['“€”', 'A']]);
});

it('numbers rows as a spreadsheet does, and marks one with too many cells', async () => {
  const table = await readTable(
    Buffer.from('sep=,\nTitle\ntext,book,\n"a\nb",c,\n\nd, e,f'),
    columns,
  );
  expect(table.rows).toMatchObject([
    { number: 3, overflows: false },
    { number: 5, overflows: true },
  ]);
});

it.each([
  [{ problem: 'too_large' }, 'a'.repeat(MAX_TABLE_BYTES + 1)],
  [{ problem: 'unknown_format' }, 'PK\x03\x04\x14\0\0\0'],
  [{ problem: 'unknown_format' }, Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
  [{ problem: 'unknown_format' }, '%PDF-1.7'],
  [{ problem: 'no_header' }, ''],
  [{ problem: 'no_header' }, 'text,page\na,1'],
  [{ problem: 'repeated_column', row: 1 }, 'text,quote,book\na,b,c'],
  [{ problem: 'broken_quotes', row: 3 }, 'text,book\na,b\n"c,d\ne,f'],
])('says %o', async (problem, content) => {
  expect(await read(content)).toEqual(problem);
});

it.each(['ときめき', '写真', '追加', 'このアプリについて'])(
  'reads %s from Shift_JIS',
  async (text) => {
    const bytes = createMultibyteEncoder('shift_jis')(`text,book\n${text},A`);
    expect(await read(bytes)).toEqual([[text, 'A']]);
  },
);

it.each(['éléphant', 'Bücher für März', 'Größe'])('does not take %s for Japanese', async (text) => {
  expect(await read(Buffer.from(`text,book\n${text},A`, 'latin1'))).toEqual([[text, 'A']]);
});

it("drops a formula's guard, and no other apostrophe", async () => {
  expect(await read("text,book\n'=1+1,'Tis")).toEqual([['=1+1', "'Tis"]]);
});

it("reads a workbook's dates, numbers and truths, and names what it leaves unread", async () => {
  const rows = [['Quotes'], [], ['Book', 'Page', 'Text'], [1984, 7, new Date('2027-03-04')]];
  const bytes = workbook({ Cover: [['Spring']], Empty: [], List: [...rows, ['Café', 8, true]] });
  expect(await read(bytes)).toEqual([
    ['2027-03-04', '1984'],
    ['true', 'Café'],
  ]);
  expect(await readTable(bytes, columns)).toMatchObject({
    rows: [{ number: 4 }, { number: 5 }],
    unread: { sheets: ['Cover'] },
  });
});

it.each([
  ['unpacks to 30 MB', ' '.repeat(30_000_000)],
  ['has a cell in the far corner', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ['has a row past the last', '<row r="99999999999"></row>'],
])('refuses a small workbook that %s', async (_, xml) => {
  expect(await read(workbook({ List: xml }))).toEqual({ problem: 'unpacks_too_large' });
});

it('refuses a small workbook that repeats one long text in 50,000 cells', async () => {
  const rows = Array.from(
    { length: 50_000 },
    (_, at) => `<row r="${at + 1}"><c r="A${at + 1}" t="s"><v>0</v></c></row>`,
  );
  const shared = ['line&#13;\n'.repeat(5300)];
  expect(await read(workbook({ List: rows[0] }, shared))).toEqual({ problem: 'no_header' });
  expect(await read(workbook({ List: rows.join('') }, shared))).toEqual({
    problem: 'unpacks_too_large',
  });
});

it('refuses a workbook that was cut short', async () => {
  const bytes = workbook({ List: [['text', 'book']] });
  expect(await read(bytes.slice(0, 300))).toEqual({ problem: 'unknown_format' });
});
