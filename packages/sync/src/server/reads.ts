import { recordTypes, isDeleted, isRecordType, parentIdOf } from '@tidy/domain';
import type { LoadedRows, Read } from './loaded-rows.ts';

/** An edit that may not have been checked yet. */
export interface Touch {
  readonly type: string;
  readonly id: string;
  readonly set: Readonly<Record<string, unknown>>;
}

/** Names what is to be read, step by step. Each answer must be added to `loaded` before the next step. */
export type Reads = (loaded: LoadedRows) => Iterable<Read>;

const ruleOf = ({ type }: Touch) => (isRecordType(type) ? recordTypes[type].creation : null);

function newParentOf(edit: Touch): string | null {
  const field = ruleOf(edit)?.parent.field;
  const parentId = field && edit.set[field];
  return typeof parentId === 'string' ? parentId : null;
}

/** The record whose descendants an edit affects or is counted with, if there is one. */
function subtreeOf(loaded: LoadedRows, edit: Touch): string | null {
  const record = loaded.find(edit.id);
  const parentId = record ? parentIdOf(record) : null;
  if (ruleOf(edit)?.limit.per) return newParentOf(edit) ?? parentId;
  const takesChildrenAlong = 'deleted' in edit.set || newParentOf(edit) !== null;
  return parentId !== null && takesChildrenAlong ? edit.id : null;
}

/**
 * What must be read before these edits can be applied: the records that they name with their
 * ancestors, and the five categories. That is all for a tick. Deleting, moving or bringing back a
 * record also affects everything beneath it, and a photo is counted with its siblings.
 */
export function readsToWrite(edits: readonly Touch[]): Reads {
  return function* reads(loaded) {
    const named = edits.flatMap((edit) => [edit.id, newParentOf(edit) ?? edit.id]);
    yield { withAncestors: [...new Set([...named, ...Object.keys(loaded.totals.byCategory)])] };

    const mayComeBack = loaded.records().flatMap((record) => (isDeleted(record) ? record.id : []));
    const roots = [...mayComeBack, ...edits.flatMap((edit) => subtreeOf(loaded, edit) ?? [])];
    if (roots.length > 0) yield { descendantsOf: [...new Set(roots)] };
  };
}
