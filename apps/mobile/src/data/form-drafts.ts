import type { TextStore } from '@/platform/text-store';

/** A form's draft, which is stored as JSON. */
export interface StoredDraft<Values> {
  /** The fields that its user changed. */
  changes: Partial<Values>;
  /** What each of them held when the user began to change it. */
  typedOver?: Partial<Values>;
}

export const formDraftKey = (name: string): string => `draft.${name}.form`;

/** In the account's store: what a form knows of its last try to send. */
export const attemptKey = (name: string): string => `attempt.${name}`;

/** The forms that have a draft directly in this store. */
export function formDraftNames(store: TextStore): string[] {
  return store.keys().flatMap((key) => /^draft\.(.+)\.form$/.exec(key)?.[1] ?? []);
}

export const countDrafts = (store: TextStore): number => formDraftNames(store).length;
