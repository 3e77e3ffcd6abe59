import { NOTE_LINEAGE_LENGTH, type Edit, type RecordOf } from '@tidy/domain';
import type { FindRecord } from '../merge.ts';
import type { OwnNote, ReplicaState, Write } from './state.ts';

/**
 * Adds to an edit of a note the ids of the edits that it was written on top of. A device whose
 * own id is missing from the winning note then knows that its text was never seen.
 */
export function traceNote(
  state: ReplicaState,
  find: FindRecord,
  edit: Edit,
  editId: string,
): { edit: Edit; writes: Write[] } {
  if (edit.type !== 'item' || edit.set.notes === undefined) return { edit, writes: [] };
  const record = find(edit.id);
  const previous = state.ownNotes.get(edit.id)?.editId;
  const earlier = record?.type === 'item' ? record.fields.noteLineage : [];
  const noteLineage = [...earlier.filter((id) => id !== previous), editId].slice(
    -NOTE_LINEAGE_LENGTH,
  );
  return {
    edit: { ...edit, set: { ...edit.set, noteLineage } },
    writes: [{ table: 'ownNotes', key: edit.id, value: { editId, text: edit.set.notes } }],
  };
}

function wasSeen({ editId }: OwnNote, { fields, stamps }: RecordOf<'item'>): boolean {
  // A program may set `notes` alone, which leaves the lineage of an older note in place.
  return stamps.noteLineage === stamps.notes && fields.noteLineage.slice(0, -1).includes(editId);
}

/** Lets go of own notes that were replaced, and keeps as setbacks those that nobody had read. */
export function settleNotes(state: ReplicaState, find: FindRecord): Write[] {
  return [...state.ownNotes].flatMap(([recordId, own]): Write[] => {
    const record = find(recordId);
    const letGo: Write = { table: 'ownNotes', key: recordId, value: null };
    if (record?.type !== 'item') return [letGo];
    if (record.fields.notes === own.text) return [];
    if (wasSeen(own, record) || record.fields.notes.includes(own.text.trim())) return [letGo];
    const { editId: id, text } = own;
    const reason = 'note_overwritten';
    return [
      letGo,
      {
        table: 'setbacks',
        key: id,
        value: { id, type: 'item', recordId, reason, message: null, text },
      },
    ];
  });
}
