import { useId, useRef, useState } from 'react';
import { isRunning } from '../request';
import { useSession } from '../session';
import { accountStore, SIGNED_OUT } from '../storage/account-store';
import { storedJson, type StoredJson } from '../storage/stored-json';
import { useDraftPlaces, useDraftText, type DraftPlace } from './drafts';
import { attemptKey, formDraftKey, formDraftNames } from './form-drafts';

interface FormDraft extends Omit<DraftPlace, 'store'> {
  readonly text: string | null;
  /** Notes on the last try to send, which may have arrived without its reply. */
  readonly attempt: <Attempt>() => StoredJson<Attempt>;
  /** Drops the draft with those notes, and gives the way to put both back. */
  readonly discard: () => () => void;
}

/** Holds the changes of a form that keeps no draft, for as long as it is open. */
function useUnstoredPlace(): Omit<DraftPlace, 'store'> {
  const text = useRef<string | null>(null);
  const [, show] = useState<string | null>(null);
  return { id: useId(), read: () => text.current, write: (next) => show((text.current = next)) };
}

export function useFormDraft(name: string | undefined): FormDraft {
  const placeOf = useDraftPlaces();
  const unstored = useUnstoredPlace();
  const account = accountStore(useSession()?.user.id ?? SIGNED_OUT);
  const { id, read, write, store } =
    name === undefined ? { ...unstored, store: account } : placeOf(formDraftKey(name));
  const key = attemptKey(name ?? id);
  return {
    id,
    read,
    write,
    text: useDraftText({ read }),
    attempt: () => storedJson(store, key),
    discard() {
      const [text, attempt] = [read(), store.get(key)];
      write(null);
      if (attempt !== null) store.remove(key);
      return () => {
        write(text);
        if (attempt !== null) store.set(key, attempt);
      };
    },
  };
}

/**
 * For a form that makes something new, of which several can be on their way: gives the name of a
 * draft that was left unsent, or else a free one such as `post.2`, and never one that is being sent.
 */
export function useIdleDraftName(kind: string): string {
  const placeOf = useDraftPlaces();
  const [name] = useState(() => {
    const isIdle = (each: string): boolean => !isRunning(placeOf(formDraftKey(each)).id);
    const left = formDraftNames(placeOf(formDraftKey(kind)).store).find(
      (each) => each.split('.')[0] === kind && isIdle(each),
    );
    let free = kind;
    for (let number = 2; !isIdle(free); number++) free = `${kind}.${number}`;
    return left ?? free;
  });
  return name;
}
