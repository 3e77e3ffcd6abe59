import type { CategoryKind } from '../categories.ts';
import type { Item } from '../journey.ts';

const USUAL_MINUTES: Record<CategoryKind, number> = {
  clothing: 30,
  books: 30,
  papers: 30,
  komono: 30,
  sentimental: 60,
};

/** Default items that fit in one drawer, or need little thought. */
const SMALL = new Set([
  'clothing.wardrobe.underwear',
  'clothing.wardrobe.bags',
  'books.unread.half-read',
  'books.unread.borrowed',
  'books.reference.cookbooks',
  'books.reference.guides',
  'books.magazines.catalogues',
  'papers.everyday.receipts',
  'papers.everyday.manuals',
  'komono.cleaning.laundry',
  'komono.electronics.batteries',
  'komono.food.drinks',
  'komono.food.spices',
  'komono.health.first-aid',
  'komono.kitchenware.containers',
  'komono.kitchenware.cups',
  'komono.linen.table',
  'komono.linen.towels',
  'komono.living.candles',
  'komono.pets.food',
  'komono.small-things.coins',
  'komono.small-things.keys',
  'komono.stationery.pens',
  'komono.stationery.wrapping',
  'sentimental.keepsakes.souvenirs',
  'sentimental.words.cards',
]);

/** Those that make a heap, or have to be read one by one. */
const LARGE = new Set([
  'clothing.wardrobe.tops',
  'books.read.fiction',
  'books.read.non-fiction',
  'papers.records.banking',
  'papers.records.tax',
  'komono.children.outgrown',
  'komono.children.toys',
  'komono.food.cupboard',
  'komono.hobbies.collections',
  'komono.hobbies.crafts',
  'komono.storage.loft',
  'komono.tools.garden',
  'komono.tools.tools',
  'sentimental.pictures.prints',
  'sentimental.words.letters',
]);

/** A first guess at how long an item takes, before anything is known of the user. */
export function usualMinutes({ templateKey }: Item, kind: CategoryKind): number {
  const usual = USUAL_MINUTES[kind];
  if (templateKey === null) return usual;
  if (SMALL.has(templateKey)) return usual / 2;
  return LARGE.has(templateKey) ? usual * 2 : usual;
}
