import type { User } from '@tidy/api';
import { newId } from '@/platform/runtime/ids';
import { erasePhotoFiles } from '@/platform/storage/photo-files';
import { eraseReplicaStorage, openReplicaStorage } from '@/platform/storage/replica-storage';
import { accountStore, subStore, type AccountStore } from './account-store';

type Account = Pick<User, 'id'>;

/** Where a device keeps one journey of one account. */
export interface JourneyStorage {
  /** Names its replica and its photo files. */
  readonly name: string;
  /** For its photo queue, its drafts and its sitting. */
  readonly store: AccountStore;
}

/** In the account's store, a key with this prefix names each journey that is on the device. */
const HELD = 'held.';

export function journeyStorage(user: Account, journeyId: string): JourneyStorage {
  const name = `${user.id}.${journeyId}`;
  return { name, store: subStore(name, `account.${user.id}.journey.${journeyId}.`) };
}

/** The journeys that this device has opened. */
export function heldJourneyIds(user: Account): string[] {
  const keys = accountStore(user.id).keys();
  return keys.flatMap((key) => (key.startsWith(HELD) ? [key.slice(HELD.length)] : []));
}

/**
 * A token that changes each time the journey is put on this device, or null while it is not there.
 * By it a tab notices that another tab has removed the journey.
 */
export function holdingOf(user: Account, journeyId: string): string | null {
  return accountStore(user.id).get(HELD + journeyId);
}

/** Call it before storing anything of the journey, so that a wipe always finds it. */
export function noteHeld(user: Account, journeyId: string): void {
  if (holdingOf(user, journeyId) === null) accountStore(user.id).set(HELD + journeyId, newId());
}

export function noteGone(user: Account, journeyId: string): void {
  accountStore(user.id).remove(HELD + journeyId);
}

/**
 * Personal drafts are kept with the account. All others are kept with their journey, and are erased
 * with it.
 */
export const isPersonalDraft = (key: string): boolean =>
  /^draft\.(address|comment|goal|paper|profile|report)\b/.test(key);

/** One for each journey, and the account's own, under which the community's pictures are cached. */
export function storageNames(id: string): string[] {
  return [id, ...heldJourneyIds({ id }).map((journeyId) => journeyStorage({ id }, journeyId).name)];
}

/** Does nothing where there is a replica already, such as the copy made before a crash. */
export async function copyReplica(fromName: string, toName: string): Promise<void> {
  const { rows } = await (await openReplicaStorage(fromName)).load();
  if (rows.length > 0) await (await openReplicaStorage(toName)).commit(0, rows);
}

export async function eraseStorage(name: string): Promise<void> {
  await Promise.all([eraseReplicaStorage(name), erasePhotoFiles(name)]);
}
