import { expect, it } from 'vitest';
import { mergeNotes } from './merge-notes.ts';

it.each([
  ['two new notes', '', 'Mend it', 'Two bags', 'Mend it\nTwo bags'],
  [
    'two new notes that begin alike',
    '',
    'The red one',
    'The blue one',
    'The red one\nThe blue one',
  ],
  ['a note and its continuation', '', 'Ask J', 'Ask Jo first', 'Ask Jo first'],
  ['the same change', 'Two bags', 'Three bags', 'Three bags', 'Three bags'],
  ['changes to two lines', 'Hats\nCoats', 'Caps\nCoats', 'Hats\nJackets', 'Caps\nJackets'],
  [
    'changes to two words',
    'Keep the red coat',
    'Sell the red coat',
    'Keep the red hat',
    'Sell the red hat',
  ],
  ['two added lines', 'Hats', 'Hats\nCaps', 'Hats\nBelts', 'Hats\nCaps\nBelts'],
  ['two added sentences', 'Done.', 'Done. Ask Jo.', 'Done. Two bags.', 'Done. Ask Jo. Two bags.'],
  ['an added line and a longer one', 'Hats', 'Hats\nCaps', 'Hats, all', 'Hats, all\nCaps'],
  ['a correction and an addition', 'Two bgas', 'Two bags', 'Two bgas to go', 'Two bags to go'],
  [
    'a removal and an addition',
    'Hats\nCoats\nBelts',
    'Coats\nBelts',
    'Hats\nCoats\nBelts\nTies',
    'Coats\nBelts\nTies',
  ],
  ['a removal and a rewrite', 'Ask Jo', '', 'Ask Sam', 'Ask Sam'],
  [
    'two rewrites',
    'Keep the red coat',
    'Sell the blue hat',
    'Give the scarf',
    'Sell the blue hat\nGive the scarf',
  ],
  ['Japanese sentences', '上の棚。', '上の棚。袋は二つ。', '下の棚。', '下の棚。袋は二つ。'],
  ['emoji', '🧦', '🧦 👨‍👩‍👧', '🧤', '🧤 👨‍👩‍👧'],
])('merges %s', (_, base, mine, theirs, merged) => {
  expect(mergeNotes(mine, base, theirs)).toBe(merged);
});
