import { expect, it } from 'vitest';
import { MAX_TABLE_BYTES, readTable } from './index.ts';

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
  [{ problem: 'not_text' }, 'PK\x03\x04\x14\0\0\0'],
  [{ problem: 'no_header' }, ''],
  [{ problem: 'no_header' }, 'text,page\na,1'],
  [{ problem: 'repeated_column', row: 1 }, 'text,quote,book\na,b,c'],
  [{ problem: 'broken_quotes', row: 3 }, 'text,book\na,b\n"c,d\ne,f'],
])('says %o', async (problem, content) => {
  expect(await read(content)).toEqual(problem);
});
