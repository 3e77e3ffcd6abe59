import { EVERY_WEEKDAY } from './choices.ts';
import type { recordFields, settableFields } from './schemas/records.ts';

export type RecordType = keyof typeof recordFields;
export type FieldsOf<T extends RecordType> = (typeof recordFields)[T]['infer'];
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
  readonly set: (typeof settableFields)[T]['infer'];
  /**
   * What its author saw of the fields that it replaces, or null for nothing. A deletion also has
   * `children`, their ids with spaces between. The replica fills in whatever an edit leaves out.
   */
  readonly base?: Readonly<Record<string, string | null>>;
}

export type JourneyRecord = { [T in RecordType]: RecordOf<T> }[RecordType];

/** New values for some fields of one record. An edit to an id that is not there yet creates it. */
export type Edit<Of extends RecordType = RecordType> = { [T in Of]: EditOf<T> }[Of];

export const MAX_ITEMS = 5000;
export const MAX_SUB_CATEGORIES = 500;
export const MAX_BAGS = 2000;
export const MAX_FAREWELLS = 1000;

type Added<T extends RecordType> = Required<
  Pick<
    FieldsOf<T>,
    {
      [F in keyof FieldsOf<T>]-?: object extends Pick<FieldsOf<T>, F> ? F : never;
    }[keyof FieldsOf<T>]
  >
>;

/** The values of optional fields until someone sets them, so older stored records need no change. */
export const addedFields: { readonly plan: Added<'plan'>; readonly item: Added<'item'> } = {
  plan: {
    pace: 'weekEach',
    finishDate: null,
    weekdays: EVERY_WEEKDAY,
    pause: null,
    earlierPauses: [],
    schedule: null,
    komonoAnswers: null,
    checkUpsOn: true,
  },
  item: { assigneeId: null, doneBy: null, home: '' },
};

/** Records of these types are the journey's owner's alone: no other member may read or write one. */
export function isPrivateType(type: string): boolean {
  return type === 'farewell' || type === 'farewellPhoto';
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
  const added: Partial<Record<RecordType, Readonly<Record<string, unknown>>>> = addedFields;
  return added[record.type]?.[name];
}

export function isDeleted(record: JourneyRecord): boolean {
  return fieldOf(record, 'deleted') === true;
}

/** Whether a person wrote the title or name, so that no translation may replace it. */
export function isRenamed({ type, stamps }: RecordOf<'item'> | RecordOf<'subCategory'>): boolean {
  // An item's key stands only for the title that came with it, so a later one hides nobody's words.
  return type === 'item' ? stamps.title !== stamps.templateKey : 'name' in stamps;
}
