import { isPrivateType, recordTypes, type EditOf, type RecordType } from './records.ts';

/** What an owner can let someone else be. */
export const GUEST_ROLES = ['helper', 'watcher'] as const;

export type GuestRole = (typeof GUEST_ROLES)[number];
export type Role = 'owner' | GuestRole;

/** In one journey, not counting its owner. */
export const MAX_GUESTS = 10;
export const MAX_OPEN_INVITATIONS = 10;
export const INVITATION_DAYS = 7;
export const MAX_OWN_JOURNEYS = 20;
export const MAX_JOINED_JOURNEYS = 50;

type FieldOf<T extends RecordType> = keyof EditOf<T>['set'] & string;

export function maySee(role: Role, type: string): boolean {
  return role === 'owner' || !isPrivateType(type);
}

export function mayPhotograph(role: Role): boolean {
  return role !== 'watcher';
}

export function mayAdd(role: Role, type: RecordType): boolean {
  return role === 'owner' || (role === 'helper' && recordTypes[type].helper?.adds !== undefined);
}

export function maySet<T extends RecordType>(role: Role, type: T, field: FieldOf<T>): boolean {
  return mayEdit(role, { type, set: { [field]: null } }, false);
}

/** Both the app and the server ask this. `isNew` says that the edit creates its record. */
export function mayEdit(
  role: Role,
  { type, set }: { type: RecordType; set: object },
  isNew: boolean,
): boolean {
  if (role !== 'helper') return role === 'owner';
  const rights = recordTypes[type].helper;
  if (!rights?.sets || (isNew && !rights.adds)) return false;
  const allowed = isNew ? [...rights.sets, ...(rights.adds ?? [])] : rights.sets;
  return Object.keys(set).every((field) => allowed.includes(field));
}

/** Whether an edit only deletes a record of a type that names who added it. */
export function deletesAddition({ type, set }: { type: RecordType; set: object }): boolean {
  const deletes = Object.keys(set).length === 1 && 'deleted' in set && set.deleted === true;
  return deletes && recordTypes[type].helper?.deletesOwn === true;
}

/** A helper may delete the photos and sittings that they added. Only the owner brings one back. */
export function mayDelete(role: Role, userId: string | null, addedBy: unknown): boolean {
  return role === 'owner' || (role === 'helper' && addedBy === userId);
}
