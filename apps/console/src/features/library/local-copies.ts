import { v4 as newId } from 'uuid';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { api } from '../../data/session.ts';
import { createDraftSaver, type DraftSaver, type LocalCopy } from './draft-saver.ts';

interface KeptCopy extends LocalCopy {
  id: string;
  editorId: string;
  /** Each open draft removes only its own copy, so a save in one tab spares another tab's. */
  writer: string;
}

export const useLocalCopies = create(
  persist<{ copies: KeptCopy[] }>(() => ({ copies: [] }), { name: 'tidy-console:drafts' }),
);

/** False once the browser has refused to store a copy. */
export const useKeepsCopies = create(() => true);

function changeCopies(change: (copies: KeptCopy[]) => KeptCopy[]): void {
  void useLocalCopies.persist.rehydrate();
  try {
    useLocalCopies.setState(({ copies }) => ({ copies: change(copies) }));
    useKeepsCopies.setState(true);
  } catch {
    useKeepsCopies.setState(false);
  }
}

const savers = new Map<string, DraftSaver>();

addEventListener('beforeunload', (event) => {
  const states = [...savers.values()].map(({ store }) => store.getState());
  if (states.some(({ unsaved, uploading }) => unsaved || uploading)) event.preventDefault();
});

/** A saver keeps running after its page has closed, so it goes on retrying through an outage. */
export function saverFor(editorId: string, id: string): DraftSaver {
  const key = `${editorId}/${id}`;
  const known = savers.get(key);
  if (known) return known;

  const copy = useLocalCopies
    .getState()
    .copies.findLast((kept) => kept.id === id && kept.editorId === editorId);
  const writer = copy?.writer ?? newId();
  const saver = createDraftSaver({
    id,
    api,
    copy,
    keepCopy: (next) =>
      changeCopies((copies) => [
        ...copies.filter((kept) => kept.writer !== writer),
        ...(next ? [{ ...next, id, editorId, writer }] : []),
      ]),
  });
  savers.set(key, saver);
  return saver;
}
