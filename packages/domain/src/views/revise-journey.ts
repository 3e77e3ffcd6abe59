import type { Category, Journey, SubCategory } from '../journey.ts';
import { findItem } from '../journey-queries.ts';
import type { JourneyRecord } from '../records.ts';
import { buildJourney } from './build-journey.ts';
import { categoryProgress, overallProgress } from './progress.ts';

type Find = (id: string) => JourneyRecord | undefined;

/** Finding each costs a pass over the items, so more are sooner built from nothing. */
const MOST_CHANGED = 10;

/** A list's view needs only the plan, its category and what it holds. */
function rebuildList(journey: Journey, list: SubCategory, find: Find): SubCategory | undefined {
  const ids = [journey.id, list.categoryId, list.id];
  for (const { id, photos } of list.items) ids.push(id, ...photos.map((photo) => photo.id));
  const alone = buildJourney(ids.map(find).filter((record) => record !== undefined));
  return alone?.categories[0]?.subCategories[0];
}

/**
 * What `buildJourney` gives once some records have changed, at the cost of their lists alone.
 * Undefined unless each is an item that stays in its list. `find` knows the records as they are now.
 */
export function reviseJourney(
  journey: Journey,
  changed: readonly { readonly id: string }[],
  find: Find,
): Journey | undefined {
  if (changed.length > MOST_CHANGED) return undefined;
  const rebuilt = new Map<SubCategory, SubCategory>();
  for (const { id } of changed) {
    const record = find(id);
    if (record?.type !== 'item' || record.fields.deleted) return undefined;
    const list = findItem(journey, id)?.subCategory;
    if (list?.id !== record.fields.subCategoryId) return undefined;
    const anew = rebuilt.get(list) ?? rebuildList(journey, list, find);
    if (!anew) return undefined;
    rebuilt.set(list, anew);
  }

  const categories = journey.categories.map((category): Category => {
    if (!category.subCategories.some((list) => rebuilt.has(list))) return category;
    const subCategories = category.subCategories.map((list) => rebuilt.get(list) ?? list);
    const progress = categoryProgress(subCategories, category.status !== 'locked');
    return { ...category, ...progress, subCategories };
  });
  return { ...journey, ...overallProgress(categories), categories };
}
