import { desk } from './komono/desk.ts';
import { family } from './komono/family.ts';
import { household } from './komono/household.ts';
import { kitchen } from './komono/kitchen.ts';
import { leisure } from './komono/leisure.ts';
import { personalCare } from './komono/personal-care.ts';
import { storage } from './komono/storage.ts';
import type { SubCategoryTemplate } from './template.ts';

/** Over half of a home, so it comes in pieces that each fit one sitting. */
export const komono: readonly SubCategoryTemplate[] = [
  ...kitchen,
  ...personalCare,
  ...household,
  ...desk,
  ...leisure,
  ...family,
  ...storage,
];
