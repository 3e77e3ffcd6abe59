import type { Api, JourneySummary } from '@tidy/api';
import { createStore, type StoreApi } from 'zustand';
import { readmit } from '@/platform/storage/wiped-accounts';
import { sessionApi, type Session } from '../session';
import {
  hasGuests,
  NO_LIST,
  storedJourneyList,
  summaryIn,
  type JourneyList,
} from '../storage/journey-list';
import { heldJourneyIds, holdingOf, journeyStorage, noteHeld } from '../storage/journey-storage';
import { createConnection, type Connection } from './connection';

/** All the journeys that one session belongs to. */
export interface Journeys {
  readonly session: Session;
  readonly api: Api;
  readonly list: StoreApi<JourneyList>;
  readonly change: (change: Partial<JourneyList>) => void;
  /** Adds a journey to the list, or updates its entry, from the server's reply. */
  readonly put: (summary: JourneySummary) => void;
  /** Returns the same connection for as long as the journey is on this device. */
  readonly connection: (journeyId: string) => Connection;
  /** The connections of all journeys that this device holds. */
  readonly held: () => Connection[];
  /**
   * The open connections whose journey another tab has erased since, even if it has been joined
   * again.
   */
  readonly erased: () => Connection[];
  readonly drop: (journeyId: string) => void;
  /** Shows the journey once it is on this device, and rejects if it cannot be fetched. */
  readonly show: (journeyId: string) => Promise<void>;
}

export function openJourneys(session: Session): Journeys {
  const { user } = session;
  const api = sessionApi(session.token);
  const stored = storedJourneyList(user.id);
  const list = createStore(() => stored.read() ?? NO_LIST);
  const connections = new Map<string, Connection>();
  const holdings = new Map<string, string | null>();

  function change(part: Partial<JourneyList>): void {
    const next = { ...list.getState(), ...part };
    if (JSON.stringify(next) === JSON.stringify(list.getState())) return;
    list.setState(next);
    try {
      // Only `part` is replaced, since another tab may have changed the other fields.
      stored.write({ ...next, ...stored.read(), ...part });
    } catch (error) {
      // A full disk must not keep anyone from switching, or a role from changing.
      console.warn(error);
    }
  }

  function put(summary: JourneySummary): void {
    const { items } = list.getState();
    change({
      items: items.some(({ id }) => id === summary.id)
        ? items.map((each) => (each.id === summary.id ? summary : each))
        : [...items, summary],
    });
  }

  function connection(journeyId: string): Connection {
    const storage = journeyStorage(user, journeyId);
    const known =
      connections.get(journeyId) ??
      createConnection(api, journeyId, storage, {
        beforeStoring() {
          // Reopens storage that was wiped, since someone who was removed may have been invited
          // again.
          readmit(storage.name);
          noteHeld(user, journeyId);
          holdings.set(journeyId, holdingOf(user, journeyId));
        },
        isShared: () => hasGuests(summaryIn(list.getState(), journeyId)),
      });
    connections.set(journeyId, known);
    return known;
  }

  async function show(journeyId: string): Promise<void> {
    await connection(journeyId).load();
    const { items, lostHosts } = list.getState();
    const host = items.find(({ id, role }) => id === journeyId && role !== 'owner')?.owner;
    change({
      shownId: journeyId,
      lostHosts: lostHosts.filter((name) => name !== host?.displayName),
    });
  }

  return {
    session,
    api,
    list,
    change,
    put,
    connection,
    held: () => heldJourneyIds(user).map(connection),
    erased: () =>
      [...holdings].flatMap(([id, was]) => (was === holdingOf(user, id) ? [] : [connection(id)])),
    drop(journeyId) {
      connections.delete(journeyId);
      holdings.delete(journeyId);
    },
    show,
  };
}
