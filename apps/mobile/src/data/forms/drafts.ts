import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { onStoreChangedElsewhere } from '@/platform/storage/device-store';
import { parseOwnJson } from '@/platform/storage/own-json';
import type { TextStore } from '@/platform/storage/text-store';
import { NO_JOURNEY, useConnection } from '../journeys';
import { useSession } from '../session';
import { accountStore, SIGNED_OUT } from '../storage/account-store';
import { isPersonalDraft } from '../storage/journey-storage';

type Draft<Value> = [value: Value, setValue: (value: Value) => void, discard: () => void];

/** A draft's key in its store. */
export const draftKey = (name: string): string => `draft.${name}`;

/** Where one draft is kept. It goes on working after its screen has closed. */
export interface DraftPlace {
  /** Distinguishes this draft from one with the same key in another account or journey. */
  readonly id: string;
  readonly store: TextStore;
  readonly read: () => string | null;
  readonly write: (text: string | null) => void;
}

/**
 * Drafts that did not fit on the disk, by `DraftPlace.id`. Every write updates this store, so that
 * screens hear of it.
 */
const unstored = createStore<Partial<Record<string, string | null>>>(() => ({}));

function onDraftChange(listener: () => void): () => void {
  const stops = [unstored.subscribe(listener), onStoreChangedElsewhere(listener)];
  return () => stops.forEach((stop) => stop());
}

function placeIn(store: TextStore, key: string, id: string): DraftPlace {
  return {
    id,
    store,
    read() {
      const text = unstored.getState()[id];
      return text === undefined ? store.get(key) : text;
    },
    write(text) {
      try {
        if (text === null) store.remove(key);
        else store.set(key, text);
        unstored.setState({ [id]: undefined });
      } catch (error) {
        // A full disk must not stop the typing; saving the text will report it.
        console.warn(error);
        unstored.setState({ [id]: text });
      }
    },
  };
}

/** Finds a draft by its key: with the account if it is personal, and else with the shown journey. */
export function useDraftPlaces(): (key: string) => DraftPlace {
  const userId = useSession()?.user.id ?? SIGNED_OUT;
  const connection = useConnection();
  return (key) =>
    connection === NO_JOURNEY || isPersonalDraft(key)
      ? placeIn(accountStore(userId), key, `${userId} ${key}`)
      : placeIn(connection.storage.store, key, `${userId} ${connection.journeyId} ${key}`);
}

/** Follows a draft, whichever screen or tab writes it. */
export function useDraftText({ read }: Pick<DraftPlace, 'read'>): string | null {
  return useSyncExternalStore(onDraftChange, read);
}

/**
 * Like `useState`, but the value survives leaving the screen and restarts. Until it is set, and
 * again after `discard`, it is `initial`. What has a Save or Send button is a `useForm` instead.
 */
export function useJsonDraft<Value>(name: string, initial: Value): Draft<Value> {
  const place = useDraftPlaces()(draftKey(name));
  const initialJson = JSON.stringify(initial);

  function keep(value: Value): void {
    const json = JSON.stringify(value);
    place.write(json === initialJson ? null : json);
  }

  return [parseOwnJson<Value>(useDraftText(place) ?? initialJson), keep, () => place.write(null)];
}
