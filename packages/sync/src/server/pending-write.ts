import {
  categoryStates,
  recordTypes,
  fieldOf,
  followUpEdits,
  isDeleted,
  parentIdOf,
  type CategoryKind,
  type CategoryState,
  type Edit,
  type JourneyRecord,
  type Role,
} from '@tidy/domain';
import { ChildIndex } from '../children.ts';
import { applyChange, isAlive, revivedAncestors, stampSeen, type Change } from '../merge.ts';
import { LoadedRows } from './loaded-rows.ts';
import { isSeenBy, type RecordRow } from './rows.ts';
import { countItems, countRecord, noTotals, type Totals } from './totals.ts';

/** What to store for one request: all of it or nothing, and only if the journey has not moved. */
export interface JourneyWrite {
  /** None if the request changed nothing. */
  readonly rows: readonly RecordRow[];
  readonly version: number;
  readonly totals: Totals;
  /** The categories that are completed afterwards. */
  readonly completed: readonly CategoryKind[];
}

export function completedKinds(categories: readonly CategoryState[]): CategoryKind[] {
  return categories.filter(({ status }) => status === 'completed').map(({ kind }) => kind);
}

/** Gathers the changes of one request by someone of `role`, on top of the rows that were read. */
export class PendingWrite {
  readonly role: Role;
  readonly totals: Totals;
  readonly #stored: LoadedRows;
  readonly #written = new Map<string, JourneyRecord>();
  readonly #children: ChildIndex;
  #latestStamp = 0;

  constructor(stored: LoadedRows, role: Role = 'owner') {
    this.role = role;
    this.totals = { ...stored.totals };
    this.#stored = stored;
    this.#children = new ChildIndex(stored.records());
  }

  readonly find = (id: string): JourneyRecord | undefined =>
    this.#written.get(id) ?? this.#stored.find(id);

  isErased(id: string): boolean {
    const row = this.#stored.row(id);
    return row?.record === null && isSeenBy(this.role, row);
  }

  /** Whether the id belongs to something that this role must not see, erased or not. */
  isHidden(id: string): boolean {
    const row = this.#stored.row(id);
    return row !== undefined && !isSeenBy(this.role, row);
  }

  livingChildren(id: string): string[] {
    this.#stored.requireChildrenOf(id);
    return this.#children.of(id);
  }

  categories(): CategoryState[] {
    return categoryStates(this.totals.byCategory, this.find);
  }

  /** How many records count against the same limit as this one. */
  countLike(record: JourneyRecord): number {
    const per = recordTypes[record.type].creation?.limit.per ?? [];
    const parentId = parentIdOf(record);
    if (per.length === 0 || parentId === null) return this.totals.byType[record.type] ?? 0;
    const isAlike = (sibling: JourneyRecord | undefined): boolean =>
      sibling?.type === record.type &&
      per.every((field) => fieldOf(sibling, field) === fieldOf(record, field));
    return this.livingChildren(parentId).map(this.find).filter(isAlike).length;
  }

  /** The records that a change would alter. Only the owner's work brings back what was deleted. */
  alteredBy(change: Change): JourneyRecord[] {
    return applyChange(this.find, change, this.role === 'owner');
  }

  apply(change: Change): void {
    for (const record of this.alteredBy(change)) this.put(record, change.at);
  }

  /** An edit of the server's own, which wins over all that it has seen. */
  edit(edit: Edit, now: number): void {
    this.apply({ ...edit, at: Math.max(now, stampSeen(this.find(edit.id), edit.set) + 1) });
  }

  add(record: JourneyRecord, now: number): void {
    const ancestors = this.role === 'owner' ? revivedAncestors(this.find, record, now) : [];
    for (const each of [...ancestors, record]) this.put(each, now);
  }

  /** Writes a record as it is, and adjusts the totals. */
  put(record: JourneyRecord, at: number): void {
    const before = this.find(record.id);
    const staysInPlace =
      before &&
      parentIdOf(before) === parentIdOf(record) &&
      isDeleted(before) === isDeleted(record);
    if (before) this.#count(before, -1, !staysInPlace);
    else this.totals.records += 1;
    this.#count(record, 1, !staysInPlace);
    this.#children.replace(before, record);
    this.#written.set(record.id, record);
    this.#latestStamp = Math.max(this.#latestStamp, at);
  }

  #count(record: JourneyRecord, by: 1 | -1, withItems: boolean): void {
    countRecord(this.totals, record, by);
    if (record.type === 'category') countItems(this.totals, record.id, [], by);
    if (record.type === 'item') this.#countIn(this.find(record.fields.subCategoryId), [record], by);
    if (record.type === 'subCategory' && withItems) {
      this.#countIn(record, this.livingChildren(record.id).map(this.find), by);
    }
  }

  #countIn(
    list: JourneyRecord | undefined,
    items: (JourneyRecord | undefined)[],
    by: 1 | -1,
  ): void {
    if (list?.type !== 'subCategory' || list.fields.deleted) return;
    countItems(this.totals, list.fields.categoryId, items, by);
  }

  /** Unlocks what the changes have earned, and gives each written record its version. */
  finish(): JourneyWrite {
    const stored = this.#stored;
    const before = categoryStates(stored.totals.byCategory, stored.find);
    const at = this.#latestStamp;
    for (const edit of followUpEdits(before, this.categories(), at)) this.edit(edit, at);

    // Guests drop whatever lies under a deleted record. It needs a new version to reach them again.
    for (const { id, record } of stored.descendants) {
      const isBack = !isAlive(stored.find, id) && isAlive(this.find, id);
      if (record && isBack && !this.#written.has(id)) this.#written.set(id, record);
    }

    const rows = [...this.#written.values()].map((record, nth) => ({
      id: record.id,
      version: stored.version + nth + 1,
      record,
    }));
    const completed = completedKinds(this.categories());
    return { rows, version: stored.version + rows.length, totals: this.totals, completed };
  }
}

/** The write for edits that the server makes itself. */
export function writeEdits(loaded: LoadedRows, edits: readonly Edit[], now: number): JourneyWrite {
  const pending = new PendingWrite(loaded);
  for (const edit of edits) pending.edit(edit, now);
  return pending.finish();
}

/** The write that fills a new journey. Parents must come before their children. */
export function firstWrite(records: readonly JourneyRecord[]): JourneyWrite {
  const nothing = new LoadedRows({ version: 0, totals: noTotals() });
  nothing.add({ withAncestors: records.map(({ id }) => id) }, []);
  const pending = new PendingWrite(nothing);
  for (const record of records) pending.put(record, 0);
  return pending.finish();
}
