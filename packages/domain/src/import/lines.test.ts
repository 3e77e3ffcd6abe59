import { expect, it } from 'vitest';
import { listFromLines } from './lines.ts';

const read = (text) =>
  listFromLines(text).entries.map(({ kind, subCategory, title, done }) =>
    [kind, subCategory, title, done === 'yes' && '✓'].filter(Boolean).join('/'),
  );

it.each([
  '# Hall\n- Coats\n- 1.5 kg weights',
  'Hall:\r\nCoats\r\n\r\n1.5 kg weights\r\n',
  '**Hall**\n* **Coats**\n+ 1.5 kg weights',
  'Hall\n====\nCoats\n1.5 kg weights',
  'Hall\n\t•\tCoats\n\t•\t1.5 kg weights',
  'Hall\n1. Coats\n2) 1.5 kg weights',
  '# Spring\n## Hall\n- [ ] Coats\n☐ 1.5 kg weights\n- [ ]\n---',
  '- Hall\n  - Coats\n  - 1.5 kg weights',
  '【Hall】\n・Coats\n②1.5 kg weights',
])('reads %j', (text) => {
  expect(read(text)).toEqual(['Hall/Coats', 'Hall/1.5 kg weights']);
});

it.each(['—————', '——', '* * *', '- - -', '~~~', '━━━━', '⸻'])('takes %s for a rule', (rule) => {
  expect(read(`- Coats\n\n${rule}\n\n- Boots`)).toEqual(['Coats', 'Boots']);
});

it('keeps ticks', () => {
  expect(read('- [x] A\n[X] B\n☑️ C\n- ~~D~~\n- [ ] E')).toEqual(['A/✓', 'B/✓', 'C/✓', 'D/✓', 'E']);
});

it('follows a heading that names a category, in any of the languages', () => {
  expect(read('Hats\n# Bücher\n- Krimis\n## Küche\n- Rezepte\n# 書類\n- 保証書')).toEqual([
    'Hats',
    'books/Krimis',
    'books/Küche/Rezepte',
    'papers/保証書',
  ]);
});

it('ends a nested list where its indentation ends', () => {
  expect(read('# Hall\n- Shoes\n  - Boots\n- Coats')).toEqual(['Shoes/Boots', 'Hall/Coats']);
});

it('keeps a long line whole in the notes, and counts an emoji as one character', () => {
  const [fits, long] = listFromLines(`${'👩‍👧'.repeat(80)}\n\n${'a'.repeat(81)}`).entries;
  expect(fits).toMatchObject({ title: '👩‍👧'.repeat(80), notes: '' });
  expect(long).toMatchObject({ number: 3, title: `${'a'.repeat(79)}…`, notes: 'a'.repeat(81) });
});

it('names the end of a text that not even the notes can hold', () => {
  const { entries, leftOut } = listFromLines(`${'a'.repeat(999)}the end`);
  expect(entries).toMatchObject([{ notes: `${'a'.repeat(999)}…` }]);
  expect(leftOut).toEqual([{ number: 1, cause: 'notes_cut', text: 'the end' }]);
});

it.each(['Coats\n Boots\nHats', '- Coats\n - Boots\n- Hats'])(
  'ignores the stray space in %j',
  (text) => {
    expect(read(text)).toEqual(['Coats', 'Boots', 'Hats']);
  },
);

it.each([
  '# Kitchen\n## Drawers\n- Top\n# Bedroom\n## Drawers\n- Top',
  'Kitchen:\nDrawers:\nTop\nBedroom:\nDrawers:\nTop',
  'Kitchen\n  Drawers\n    Top\nBedroom\n  Drawers\n    Top',
])('tells like headings apart in %j', (text) => {
  expect(read(text)).toEqual(['Kitchen · Drawers/Top', 'Bedroom · Drawers/Top']);
});

it('tells like sub-tasks apart by their notes', () => {
  const { entries } = listFromLines('- [ ] Hall\n  - [ ] Dust\n- [ ] Loft\n  - [ ] Dust');
  expect(entries.map(({ title, notes }) => `${title}/${notes}`)).toEqual([
    'Hall/',
    'Dust/Hall',
    'Loft/',
    'Dust/Loft',
  ]);
});

it.each(['snake_case_name', '2 * 3 * 4 boxes', '"Best" hats', 'Box [2]'])(
  'leaves %s as it is',
  (text) => {
    expect(read(text)).toEqual([text]);
  },
);
