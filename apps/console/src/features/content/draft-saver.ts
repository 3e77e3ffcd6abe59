import { hasErrorCode, isOutage, type Api, type ContentDraft, type EditedContent } from '@tidy/api';
import { createStore, type StoreApi } from 'zustand';

/** What the server has yet to confirm. */
export interface LocalCopy {
  version: number;
  draft: ContentDraft;
  /** Sent without an answer. It goes again first, or its arrival would look like a rival's edit. */
  unanswered: ContentDraft | null;
}

interface DraftState extends LocalCopy {
  unsaved: boolean;
  /** The server's side of `version`, once there is one. */
  item: EditedContent | null;
  /** Another editor's newer version. Nothing is saved until this editor has chosen. */
  theirs: EditedContent | null;
  error: unknown;
}

export interface DraftSaver {
  store: StoreApi<DraftState>;
  edit: (change: Partial<ContentDraft>) => void;
  /** Resolves with whether the server now has everything. */
  save: () => Promise<boolean>;
  /** Takes in what the server says, unless that would replace unsaved writing. */
  receive: (item: EditedContent) => void;
  settleConflict: (keep: 'mine' | 'theirs') => void;
  discard: () => Promise<void>;
}

interface Surroundings {
  id: string;
  api: Api;
  copy: LocalCopy | undefined;
  keepCopy: (copy: LocalCopy | null) => void;
}

const PAUSE_MS = 700;
const RETRY_MS = 5000;

const BLANK: ContentDraft = {
  kind: 'article',
  categoryKind: null,
  title: '',
  bodyMarkdown: '',
  imageId: null,
  imageDescription: '',
};

export function createDraftSaver({ id, api, copy, keepCopy }: Surroundings): DraftSaver {
  const params = { id };
  const store = createStore<DraftState>(() => ({
    ...(copy ?? { version: 0, draft: BLANK, unanswered: null }),
    unsaved: copy !== undefined,
    item: null,
    theirs: null,
    error: null,
  }));
  const { getState: state, setState: set } = store;
  store.subscribe(({ unsaved, version, draft, unanswered }) =>
    keepCopy(unsaved ? { version, draft, unanswered } : null),
  );

  let timer: ReturnType<typeof setTimeout> | undefined;
  let turn = Promise.resolve(true);

  function saveAfter(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void save(), delay);
  }

  async function sendOnce(): Promise<void> {
    const { version, unanswered, draft: latest } = state();
    const draft = unanswered ?? latest;
    set({ unanswered: draft });
    try {
      const item = await api('PUT /api/editor/content/:id', { params, body: { version, draft } });
      const unsaved = state().draft !== draft;
      set({ item, version: item.version, unanswered: null, unsaved, error: null });
    } catch (error) {
      if (!isOutage(error)) set({ unanswered: null });
      if (!hasErrorCode(error, 'edit_conflict')) throw error;
      set({ theirs: await api('GET /api/editor/content/:id', { params }), error: null });
    }
  }

  async function sendAll(): Promise<boolean> {
    try {
      if (state().unanswered) await sendOnce();
      if (state().unsaved && !state().theirs) await sendOnce();
    } catch (error) {
      set({ error });
      if (isOutage(error)) saveAfter(RETRY_MS);
    }
    return !state().unsaved;
  }

  function save(): Promise<boolean> {
    clearTimeout(timer);
    turn = turn.then(sendAll);
    return turn;
  }

  function adopt(item: EditedContent): void {
    set({ item, version: item.version, draft: item.draft, unsaved: false, theirs: null });
  }

  return {
    store,
    save,
    edit(change) {
      set({ draft: { ...state().draft, ...change }, unsaved: true });
      saveAfter(PAUSE_MS);
    },
    receive(item) {
      if (item.version === state().version) set({ item });
      else if (item.version > state().version && !state().unsaved) adopt(item);
    },
    settleConflict(keep) {
      const { theirs } = state();
      if (!theirs) return;
      if (keep === 'theirs') adopt(theirs);
      else set({ item: theirs, version: theirs.version, theirs: null });
      void save();
    },
    async discard() {
      // A save that landed after the deletion would bring the draft back.
      await save();
      await api('DELETE /api/editor/content/:id', { params });
      set({
        version: 0,
        draft: BLANK,
        unanswered: null,
        unsaved: false,
        item: null,
        theirs: null,
        error: null,
      });
    },
  };
}
