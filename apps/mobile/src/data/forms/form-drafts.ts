import { subCategoriesOf, type Journey } from '@tidy/domain';
import type { TextStore } from '@/platform/storage/text-store';

/** A form's draft, which is stored as JSON. */
export interface StoredDraft<Values> {
  /** The fields that its user changed. */
  changes: Partial<Values>;
  /** What each of them held when the user began to change it. */
  typedOver?: Partial<Values>;
}

export const formDraftKey = (name: string): string => `draft.${name}.form`;

/** Beside its draft: what a form knows of its last try to send. */
export const attemptKey = (name: string): string => `attempt.${name}`;

/** The forms that have a draft directly in this store. */
export function formDraftNames(store: TextStore): string[] {
  return store.keys().flatMap((key) => /^draft\.(.+)\.form$/.exec(key)?.[1] ?? []);
}

/** The forms that open on one thing in a journey, and name their draft by its id. */
const ABOUT_A_THING =
  /^(?:bag|bag-for|farewell-line|let-go|name|new-item|share|split|title)\.(.+)$/;

function holds(journey: Journey, id: string): boolean {
  const lists = subCategoriesOf(journey);
  const kinds = [journey.bags, journey.farewells, lists, ...lists.map(({ items }) => items)];
  return kinds.some((things) => things.some((thing) => thing.id === id));
}

/**
 * A draft about something deleted is not counted, since no form could open it. It stays stored, and
 * is there again if the thing is brought back.
 */
export function countDrafts(store: TextStore, journey?: Journey | null): number {
  return formDraftNames(store).filter((name) => {
    const id = ABOUT_A_THING.exec(name)?.[1];
    return !journey || id === undefined || holds(journey, id);
  }).length;
}
