import type { User } from '@tidy/api';
import type { Snapshot } from '@tidy/sync/device';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { countDrafts } from './forms/form-drafts';
import { useSessionJourneys, type Connection, type Journeys } from './journeys';
import { devicePhotos } from './photos/device-photos';
import { isUnsent, openPhotoQueue } from './photos/queue';
import { hasSitting } from './sitting';
import { accountStore } from './storage/account-store';
import { summaryIn } from './storage/journey-list';
import { heldJourneyIds, journeyStorage, type JourneyStorage } from './storage/journey-storage';
import { readHeldJourney } from './storage/offline-replica';

/** All that exists only on this device, and so all that a wipe would lose. */
export interface UnsentWork {
  readonly changes: number;
  readonly photos: number;
  /** Typed into a journey but not part of it: offered back after a conflict, or too long to save. */
  readonly texts: number;
  readonly drafts: number;
  readonly sittings: number;
  readonly total: number;
}

interface HeldJourney extends Pick<Snapshot, 'journey' | 'waiting' | 'failedChanges'> {
  readonly storage: JourneyStorage;
}

/** These keys exist only while a field's text is not in the replica. */
const countUnsavedTexts = (store: JourneyStorage['store']): number =>
  store.keys().filter((key) => /^draft\.(notes|home)\./.test(key)).length;

/** With `userId`, it also counts that user's drafts that belong to no journey. */
function count(journeys: readonly HeldJourney[], userId?: string): UnsentWork {
  const sum = (countIn: (journey: HeldJourney) => number): number =>
    journeys.reduce((total, journey) => total + countIn(journey), 0);
  const personalDrafts = userId === undefined ? 0 : countDrafts(accountStore(userId));
  const work = {
    changes: sum(({ waiting }) => waiting),
    photos: sum(
      ({ storage }) => openPhotoQueue(storage.store).state.getState().filter(isUnsent).length,
    ),
    texts:
      sum(({ failedChanges }) => failedChanges.filter(({ text }) => text !== null).length) +
      sum(({ storage }) => countUnsavedTexts(storage.store)),
    drafts: personalDrafts + sum(({ storage, journey }) => countDrafts(storage.store, journey)),
    sittings: sum(({ storage }) => Number(hasSitting(storage.store))),
  };
  return { ...work, total: Object.values(work).reduce((a, b) => a + b) };
}

const heldBy = ({ storage, state }: Connection): HeldJourney => ({ ...state.getState(), storage });

export function unsentIn(connection: Connection): UnsentWork {
  return count([heldBy(connection)]);
}

/** For a user whose session has ended. A replica that cannot be read counts as empty. */
export async function readKeptWork(user: User): Promise<UnsentWork> {
  const journeys = heldJourneyIds(user).map(async (id) => {
    const storage = journeyStorage(user, id);
    const snapshot = await readHeldJourney(storage).catch(() => ({
      journey: null,
      waiting: 0,
      failedChanges: [],
    }));
    return { ...snapshot, storage };
  });
  return count(await Promise.all(journeys), user.id);
}

type Whose = 'all' | 'own';

function heldOf({ held, list }: Journeys, whose: Whose): Connection[] {
  const isVisited = ({ journeyId }: Connection): boolean =>
    (summaryIn(list.getState(), journeyId)?.role ?? 'owner') !== 'owner';
  return held().filter((connection) => whose === 'all' || !isVisited(connection));
}

function unsentNow(journeys: Journeys | null, whose: Whose): UnsentWork {
  return count(journeys ? heldOf(journeys, whose).map(heldBy) : [], journeys?.session.user.id);
}

/** A count is 0 until its store has been read, and another tab may have added to it since. */
export async function readUnsentWork(journeys: Journeys | null, whose: Whose): Promise<UnsentWork> {
  for (const connection of journeys ? heldOf(journeys, whose) : []) {
    // A store that cannot be read must not keep anyone signed in.
    await connection.reread().catch(console.warn);
  }
  return unsentNow(journeys, whose);
}

interface CountedWork extends UnsentWork {
  /** Resolves once the stores have been counted, and the counts shown. A wipe must wait for it. */
  readonly counted: () => Promise<UnsentWork>;
}

/** What exists only on this device, in all its journeys or in the user's own. */
export function useUnsentWork(whose: Whose = 'all'): CountedWork {
  const journeys = useSessionJourneys();
  const [work, setWork] = useState(() => unsentNow(journeys, whose));
  // Drafts and sittings change on other screens, so they are counted on coming back.
  const focused = useIsFocused();
  useEffect(() => {
    if (!journeys || !focused) return undefined;
    const recount = (): void => setWork(unsentNow(journeys, whose));
    const stops = heldOf(journeys, whose).flatMap((connection) => [
      connection.state.subscribe(recount),
      devicePhotos(journeys.session, connection).queue.state.subscribe(recount),
      connection.start(),
    ]);
    recount();
    return () => stops.forEach((stop) => stop());
  }, [journeys, whose, focused]);

  async function counted(): Promise<UnsentWork> {
    const read = await readUnsentWork(journeys, whose);
    setWork(read);
    return read;
  }

  return { ...(journeys ? work : count([])), counted };
}
