import type { User } from '@tidy/api';
import { newId } from '@/platform/ids';
import { erasePhotoFiles } from '@/platform/photo-files';
import { eraseReplicaStorage } from '@/platform/replica-storage';
import { accountStore, subStore, type AccountStore } from './account-store';

type Holder = Pick<User, 'id' | 'journeyId'>;

/** Where a device keeps one journey of one account. */
export interface JourneyStorage {
  /** Names its replica and its photo files. */
  readonly name: string;
  /** For its photo queue, its drafts and its sitting. */
  readonly store: AccountStore;
}

// An account's first journey on a device lies under the account's own name, which is where the
// first release kept its only one. So nothing ever has to be moved.
const FIRST = 'first-journey';
/** In place of the first journey's id. No other takes its name, since each is stored already. */
const GONE = 'gone';
const HELD = 'held.';

const firstJourneyId = (user: Holder): string | null =>
  accountStore(user.id).get(FIRST) ?? user.journeyId;

/** Call it before the remembered user is replaced, since `user` may have begun another journey. */
export function pinFirstJourney(user: Holder, remembered: Holder | null): void {
  const first = firstJourneyId(remembered ?? user) || user.journeyId;
  if (first) accountStore(user.id).set(FIRST, first);
}

const laterName = (userId: string, journeyId: string): string => `${userId}.${journeyId}`;

export function journeyStorage(user: Holder, journeyId: string): JourneyStorage {
  if (journeyId === firstJourneyId(user)) return { name: user.id, store: accountStore(user.id) };
  const name = laterName(user.id, journeyId);
  return { name, store: subStore(name, `account.${user.id}.journey.${journeyId}.`) };
}

function laterJourneyIds(userId: string): string[] {
  const keys = accountStore(userId).keys();
  return keys.flatMap((key) => (key.startsWith(HELD) ? [key.slice(HELD.length)] : []));
}

/** The journeys that this device has opened. */
export function heldJourneyIds(user: Holder): string[] {
  const first = firstJourneyId(user);
  return [...(first && first !== GONE ? [first] : []), ...laterJourneyIds(user.id)];
}

/** Differs each time that the journey comes onto the device, and is null while it is not there. */
export function holdingOf(user: Holder, journeyId: string): string | null {
  return journeyId === firstJourneyId(user) ? FIRST : accountStore(user.id).get(HELD + journeyId);
}

/** Comes before anything of it is stored, so that a wipe always finds it. */
export function noteHeld(user: Holder, journeyId: string): void {
  if (holdingOf(user, journeyId) === null) accountStore(user.id).set(HELD + journeyId, newId());
}

export function noteGone(user: Holder, journeyId: string): void {
  if (journeyId === firstJourneyId(user)) accountStore(user.id).set(FIRST, GONE);
  else accountStore(user.id).remove(HELD + journeyId);
}

/** These follow the user from journey to journey. Any other stays, and goes, with its journey. */
export const isPersonalDraft = (key: string): boolean =>
  /^draft\.(address|comment|goal|paper|profile|report)\b/.test(key);

/** The keys of its photo queue, drafts and sitting. The first journey's lie among the account's. */
export function workKeys({ store }: JourneyStorage): string[] {
  return store
    .keys()
    .filter((key) => /^(photo\.|draft\.|sitting$)/.test(key) && !isPersonalDraft(key));
}

export function storageNames(userId: string): string[] {
  return [userId, ...laterJourneyIds(userId).map((id) => laterName(userId, id))];
}

export async function eraseStorage(name: string): Promise<void> {
  await Promise.all([eraseReplicaStorage(name), erasePhotoFiles(name)]);
}
