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

it('names the line that is too long, and counts an emoji as one character', () => {
  const { entries, faults } = listFromLines(`${'👩‍👧'.repeat(80)}\n\n${'a'.repeat(81)}`);
  expect(entries).toHaveLength(1);
  expect(faults).toEqual([{ number: 3, cause: 'title', value: 'a'.repeat(81) }]);
});
