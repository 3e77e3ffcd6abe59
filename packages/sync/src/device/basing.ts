import {
  recordTypes,
  fieldOf,
  textFieldsOf,
  textProblem,
  textRules,
  type Edit,
  type JourneyRecord,
} from '@tidy/domain';
import { isDeletion } from '../merge.ts';
import { mergeNotes } from './merge-notes.ts';
import type { Overlay } from './projection.ts';

/** Null when the two do not fit into one note. */
export function mergedNote(mine: string, base: string, theirs: string): string | null {
  const merged = mergeNotes(mine, base, theirs);
  return textProblem(textRules.notes, merged) ? null : merged;
}

/** If another device's text arrived while the user was typing this note, merges the two. */
function caughtUp(edit: Edit, record: JourneyRecord | undefined): Edit {
  const base = edit.base?.notes;
  if (edit.type !== 'item' || record?.type !== 'item' || edit.set.notes === undefined) return edit;
  const held = record.fields.notes;
  if (typeof base !== 'string' || base === held) return edit;
  const notes = mergedNote(edit.set.notes, base, held);
  return notes === null
    ? { ...edit, base: { ...edit.base, notes: null } }
    : { ...edit, set: { ...edit.set, notes }, base: { ...edit.base, notes: held } };
}

function valuesSeen(edit: Edit, record: JourneyRecord | undefined): Edit['base'] {
  // Two devices that import one list make the same items, so even a new note may meet another.
  if (!record) return 'notes' in edit.set ? { notes: '' } : {};
  const parent = recordTypes[edit.type].creation?.parent.field;
  const fields = [...textFieldsOf(edit.type), ...(parent ? [parent] : [])];
  return Object.fromEntries(
    fields
      .filter((field) => field in edit.set || isDeletion(edit))
      .map((field) => [field, String(fieldOf(record, field))]),
  );
}

/** Adds to an edit what this device saw of the text that it replaces, or of all that it deletes. */
export function withBase(given: Edit, overlay: Overlay): Edit {
  const record = overlay.find(given.id);
  const edit = caughtUp(given, record);
  const base = {
    ...valuesSeen(edit, record),
    ...(isDeletion(edit) && { children: overlay.livingChildren(edit.id).join(' ') }),
    ...edit.base,
  };
  return Object.keys(base).length > 0 ? { ...edit, base } : edit;
}
