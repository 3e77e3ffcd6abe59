import type { CategoryKind } from '@tidy/domain';

export const TIDIER = 'tidier@sample.example';
export const EDITOR = 'editor@sample.example';

export interface Role {
  readonly name: string;
  readonly color: CategoryKind;
  readonly about: string;
  readonly idealLife: string;
  /** How many items are done, in the method's order: whole categories, then items of the next. */
  readonly progress: readonly [categories: number, items: number];
  readonly daysIn: number;
}

// No name or bio here may pass for a real person's.
export const roles = {
  tidier: {
    name: 'Sample Tidier',
    color: 'komono',
    about: 'Clothes and books are done, and the papers are on the table.',
    idealLife: 'Slow breakfasts at a clear table, and friends who can drop by.',
    progress: [2, 4],
    daysIn: 16,
  },
  shelf: {
    name: 'Sample Shelf',
    color: 'books',
    about: 'Owns too many novels, and is finding out which.',
    idealLife: 'A reading chair with nothing piled on it.',
    progress: [2, 0],
    daysIn: 14,
  },
  drawer: {
    name: 'Sample Drawer',
    color: 'clothing',
    about: 'Just beginning, with plenty of questions.',
    idealLife: 'Finding the scissors on the first try.',
    progress: [0, 6],
    daysIn: 3,
  },
  attic: {
    name: 'Sample Attic',
    color: 'sentimental',
    about: 'Has finished, and stays to cheer others on.',
    idealLife: 'Room to paint on Sunday afternoons.',
    progress: [5, 0],
    daysIn: 40,
  },
  billboard: {
    name: 'Sample Billboard',
    color: 'papers',
    about: 'Is here to give the editor something to review.',
    idealLife: '',
    progress: [0, 0],
    daysIn: 0,
  },
} satisfies Record<string, Role>;
