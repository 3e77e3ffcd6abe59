import { textProblem, textRules } from '@tidy/domain';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { listOf, sourceOf } from './testing/read-list.ts';

const RUNS = { seed: 20_270_315, numRuns: 1000 };

/** Words that the guessing reacts to, beside plain ones. */
const words = fc.constantFrom(
  ...'Item|To do|Notes|Due|Done|Type|Content|Books|Clothing|task|section|note|meta|yes'.split('|'),
  ...'Hats|Coats, capes|2027-03-15|04/03/2027|soon|7|-|---|n/a||写真|"a"|\u200B'.split('|'),
  'long '.repeat(20),
);
const margins = fc.constantFrom('', '', ' ', '  ', '\t');
const marks = fc.constantFrom('', '', '- ', '1. ', '- [ ] ', '[x] ', '✓ ', '# ', '## ', '**');
const endings = fc.constantFrom('', '', ':', '**', ' 📅 2027-03-15');
const noteLine = fc.tuple(margins, marks, words, endings).map((parts) => parts.join(''));
const tableLine = (separator) =>
  fc.array(words, { maxLength: 4 }).map((cells) => cells.join(separator));
const lists = fc.oneof(
  fc.array(noteLine),
  ...[',', ';', '\t'].flatMap((separator) => [
    fc.array(tableLine(separator)),
    fc.array(fc.oneof(noteLine, tableLine(separator))),
  ]),
);
const corrections = fc.array(fc.tuple(fc.nat(10), fc.boolean()), { maxLength: 3 });

it('accounts for every line that holds something, whatever is guessed or corrected', async () => {
  let read = 0;
  const property = fc.property(lists, corrections, async (lines, corrected) => {
    const source = await sourceOf(lines.join('\n'));
    // A refusal names its cause and adds nothing. The count below shows that it is the exception.
    if (source.problem) return;
    const numbers = lines.flatMap((line, at) => (/[^\s,;]/.test(line) ? [at + 1] : []));

    const { entries, headings, leftOut } = listOf({ ...source, isHeading: new Map(corrected) });
    const shown = [...entries, ...headings, ...leftOut, source.table?.header];
    const isNoteOfAnItem = (number) =>
      source.table?.uses.includes('rowType') &&
      lines[number - 1].includes('note') &&
      entries[0].number < number;
    const vanished = numbers.filter(
      (number) => !shown.some((each) => each?.number === number) && !isNoteOfAnItem(number),
    );
    expect(vanished).toEqual([]);
    expect(entries.filter(({ title }) => textProblem(textRules.itemTitle, title))).toEqual([]);
    read += 1;
  });
  await fc.assert(property, RUNS);
  expect(read).toBeGreaterThan(RUNS.numRuns * 0.75);
});

it('makes an item of every row of a table, and keeps each cell that it cannot read', async () => {
  const headings = fc.shuffledSubarray(
    [
      'Due',
      'Deadline',
      'Done',
      'Done on',
      'Notes',
      'Description',
      'Home',
      'Category',
      'Room',
      'Name',
    ],
    { minLength: 1, maxLength: 6 },
  );
  const property = fc.property(
    headings,
    fc.array(words, { minLength: 1 }),
    async (others, texts) => {
      const header = ['Item', ...others];
      const rows = texts.map((text, row) =>
        header.map((_, column) => `cell${row}x${column}y ${text}`.trim()),
      );
      const { entries } = listOf(
        await sourceOf([header, ...rows].map((row) => row.join('\t')).join('\n')),
      );
      const lost = rows.flatMap((cells, at) =>
        cells.filter((cell) => !Object.values(entries[at]).join('\n').includes(cell)),
      );
      expect(lost).toEqual([]);
    },
  );
  await fc.assert(property, { ...RUNS, numRuns: 200 });
});
