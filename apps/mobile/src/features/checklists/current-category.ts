import type { CategoryKind, Journey } from '@tidy/domain';

/** What a wide window opens beside the list until the user picks a category. */
export function currentKind({ categories }: Journey): CategoryKind {
  return categories.find(({ status }) => status === 'active')?.kind ?? 'clothing';
}
