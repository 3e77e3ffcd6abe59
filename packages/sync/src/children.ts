import { isDeleted, parentIdOf, type JourneyRecord } from '@tidy/domain';

/** Finds a record's children without a pass over the journey, which thousands of deletions need. */
export class ChildIndex {
  readonly #byParent = new Map<string, Set<string>>();

  constructor(records: Iterable<JourneyRecord>) {
    for (const record of records) this.replace(undefined, record);
  }

  replace(before: JourneyRecord | undefined, after: JourneyRecord): void {
    if (before) this.#byParent.get(parentIdOf(before) ?? '')?.delete(before.id);
    const parentId = parentIdOf(after);
    if (parentId === null || isDeleted(after)) return;
    this.#byParent.set(parentId, (this.#byParent.get(parentId) ?? new Set<string>()).add(after.id));
  }

  /** The ids of the children that are not deleted. */
  of(parentId: string): string[] {
    return [...(this.#byParent.get(parentId) ?? [])];
  }
}
