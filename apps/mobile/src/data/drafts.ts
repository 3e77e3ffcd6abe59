import { useState } from 'react';
import { parseOwnJson } from '@/platform/own-json';
import { accountStore, GUEST } from './account-store';
import { NO_JOURNEY, useConnection } from './journey';
import { isPersonalDraft } from './journey-storage';
import { useSession } from './session';

type Draft<Value = string> = [value: Value, setValue: (value: Value) => void, discard: () => void];

/** A draft's key in its store. */
export const draftKey = (name: string): string => `draft.${name}`;

/** The photos of a post or a farewell that is still being written are named only in these drafts. */
export const POST_PHOTOS_DRAFT = 'post-photos';
export const FAREWELL_PHOTO_DRAFT = 'farewell-photo';

/**
 * Like `useState` for typed text, but the text survives leaving the screen and restarts. Until
 * something is typed, and again after `discard`, it is `initial`.
 */
export function useDraft(name: string, initial = ''): Draft {
  const userId = useSession()?.user.id ?? GUEST;
  const connection = useConnection();
  const key = draftKey(name);
  const personal = connection === NO_JOURNEY || isPersonalDraft(key);
  const store = personal ? accountStore(userId) : connection.storage.store;
  const id = personal ? key : `${connection.journeyId} ${key}`;
  const [draft, setDraft] = useState(() => ({ id, text: store.get(key) }));
  if (draft.id !== id) setDraft({ id, text: store.get(key) });

  function keep(text: string | null): void {
    setDraft({ id, text });
    try {
      if (text === null || text === initial) store.remove(key);
      else store.set(key, text);
    } catch (error) {
      // A full disk must not stop the typing; saving the text will report it.
      console.warn(error);
    }
  }

  return [draft.text ?? initial, keep, () => keep(null)];
}

export function useJsonDraft<Value>(name: string, initial: Value): Draft<Value> {
  const [json, setJson, discard] = useDraft(name, JSON.stringify(initial));
  return [parseOwnJson<Value>(json), (value) => setJson(JSON.stringify(value)), discard];
}
