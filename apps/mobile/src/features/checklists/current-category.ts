import { activeCategory, type CategoryKind, type Journey } from '@tidy/domain';

/** What a wide window opens beside the list until the user picks a category. */
export function currentKind(journey: Journey): CategoryKind {
  return activeCategory(journey)?.kind ?? 'clothing';
}
