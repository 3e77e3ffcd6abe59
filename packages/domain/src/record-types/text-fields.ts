import type { Edit } from '../records.ts';
import { fromRecordTypes, type Declared, type RecordType } from './all.ts';

export type TextField = { [T in RecordType]: keyof Declared<T>['texts'] }[RecordType];

const TEXT_FIELDS = fromRecordTypes<Record<RecordType, TextField[]>>((type, { texts = {} }) => [
  type,
  Object.keys(texts),
]);

/** The fields that people type into. Sync sees to it that no text in them is lost unseen. */
export function textFieldsOf(type: RecordType): readonly TextField[] {
  return TEXT_FIELDS[type];
}

/** One text field of one record. */
export interface TextPlace {
  readonly type: RecordType;
  readonly recordId: string;
  readonly field: TextField;
}

export function writeText({ type, recordId, field }: TextPlace, text: string): Edit[] {
  return [{ type, id: recordId, set: { [field]: text } }];
}

/**
 * Names the texts that the edits were typed over. A field that stays open needs this, since
 * another device's text may have arrived without the user seeing it.
 */
export function basedOn(edits: readonly Edit[], base: Edit['base']): Edit[] {
  return edits.map((edit) => ({ ...edit, base }));
}
