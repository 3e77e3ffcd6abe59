import { fieldOf, type JourneyRecord, type RecordOf } from '../records.ts';
import { recordTypes, type RecordType } from './all.ts';

/** The fields with which a device creates a record of this type. Null when it cannot. */
export function creationFields(type: RecordType): string[] | null {
  const { creation } = recordTypes[type];
  return creation?.byDevice ? [creation.parent.field, ...creation.byDevice.required] : null;
}

/** A record of a type that devices create, before any of its fields is set. */
export function blankRecord<T extends RecordType>(
  type: T,
  id: string,
  createdAt: number,
): { [Each in T]: RecordOf<Each> }[T];
export function blankRecord(type: RecordType, id: string, createdAt: number): object {
  const byDevice = recordTypes[type].creation?.byDevice;
  if (!byDevice) throw new Error(`No device can create a record of the type ${type}.`);
  return { type, id, stamps: {}, fields: byDevice.blank(createdAt) };
}

export function parentIdOf(record: JourneyRecord): string | null {
  const parent = recordTypes[record.type].creation?.parent;
  return parent ? String(fieldOf(record, parent.field)) : null;
}
