import type { Journey } from '../journey.ts';
import { addedFields } from '../records.ts';

const ADDED_LISTS: Partial<Journey> = { sittings: [], bags: [], checkUps: [], farewells: [] };

/** A journey that an earlier release stored as it showed it, with what that release lacked. */
export function withAddedFields(journey: Journey): Journey {
  const categories = journey.categories.map((category) => ({
    ...category,
    subCategories: category.subCategories.map((list) => ({
      ...list,
      items: list.items.map((item) => ({ ...addedFields.item, ...item })),
    })),
  }));
  return { ...addedFields.plan, ...ADDED_LISTS, ...journey, categories };
}
