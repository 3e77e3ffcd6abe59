import {
  fromRecordTypes,
  isRecordType,
  recordTypes,
  type Declared,
  type RecordType,
} from './record-types/all.ts';

export { isRecordType, RECORD_TYPES, recordTypes, type RecordType } from './record-types/all.ts';
export { MAX_BAGS } from './record-types/bag.ts';
export { MAX_ITEMS, MAX_SUB_CATEGORIES } from './record-types/checklist.ts';
export { MAX_FAREWELLS } from './record-types/farewell.ts';

export type FieldsOf<T extends RecordType> = ReturnType<Declared<T>['fields']>['infer'];
export type PlanFields = Required<FieldsOf<'plan'>>;

/** When each field was last set, in epoch milliseconds. A field at its default has no stamp. */
export type Stamps = Readonly<Record<string, number>>;

export interface RecordOf<T extends RecordType> {
  readonly type: T;
  readonly id: string;
  readonly fields: Readonly<FieldsOf<T>>;
  readonly stamps: Stamps;
  /** For each text field, the fingerprints of the last texts that were replaced without being seen. */
  readonly overwritten?: Readonly<Record<string, number[]>>;
}

export interface EditOf<T extends RecordType> {
  readonly type: T;
  readonly id: string;
  readonly set: Partial<ReturnType<NonNullable<Declared<T>['settable']>>['infer']>;
  /**
   * What its author saw of the fields that it replaces, or null for nothing. A deletion also has
   * `children`, their ids with spaces between. The replica fills in whatever an edit leaves out.
   */
  readonly base?: Readonly<Record<string, string | null>>;
}

export type JourneyRecord = { [T in RecordType]: RecordOf<T> }[RecordType];

/** New values for some fields of one record. An edit to an id that is not there yet creates it. */
export type Edit<Of extends RecordType = RecordType> = { [T in Of]: EditOf<T> }[Of];

/** The plain lists in a journey's view, by the names that the declarations give them. */
export type RecordLists = {
  [T in RecordType as NonNullable<Declared<T>['listedAs']>]: (Omit<
    FieldsOf<T>,
    'deleted' | 'planId'
  > & {
    id: string;
  })[];
};

/** The values of optional fields until someone sets them, so older stored records need no change. */
export const addedFields = fromRecordTypes<{ readonly [T in RecordType]: Declared<T>['defaults'] }>(
  (type, { defaults = {} }) => [type, defaults],
);

/** Records of these types are the journey's owner's alone: no other member may read or write one. */
export function isPrivateType(type: string): boolean {
  return isRecordType(type) && recordTypes[type].isPrivate === true;
}

/** The entry of a stored image, which only an upload creates. */
export type PhotoRecord = RecordOf<'photo'> | RecordOf<'farewellPhoto'>;

export function isPhotoRecord(record: JourneyRecord): record is PhotoRecord {
  return record.type === 'photo' || record.type === 'farewellPhoto';
}

/** A field by a name that is only known at run time. */
export function fieldOf(record: JourneyRecord, name: string): unknown {
  const fields: Readonly<Record<string, unknown>> = record.fields;
  if (name in fields) return fields[name];
  const added: Readonly<Record<string, unknown>> = addedFields[record.type];
  return added[name];
}

export function isDeleted(record: JourneyRecord): boolean {
  return fieldOf(record, 'deleted') === true;
}

/** Whether a person wrote the title or name, so that no translation may replace it. */
export function isRenamed({ type, stamps }: RecordOf<'item'> | RecordOf<'subCategory'>): boolean {
  // A template key counts only if it was set in the same change as the title.
  return type === 'item' ? stamps.title !== stamps.templateKey : 'name' in stamps;
}
