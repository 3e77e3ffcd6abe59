import { hasErrorCode, isOutage, type Api, type ContentDraft, type EditedContent } from '@tidy/api';
import { createStore, type StoreApi } from 'zustand';

/** What the server has yet to confirm. */
export interface LocalCopy {
  version: number;
  draft: ContentDraft;
  /** The draft as it was at `version`. Comparing with it shows which changes are this editor's. */
  base?: ContentDraft | undefined;
  /**
   * A save that got no reply. It is sent again first, or the server's copy of it would look like
   * another editor's work.
   */
  unanswered: ContentDraft | null;
}

interface DraftState extends LocalCopy {
  unsaved: boolean;
  /** The item as the server has it at `version`. A new draft has none. */
  item: EditedContent | null;
  /** Another editor's newer version. Nothing is saved until this editor has chosen. */
  theirs: EditedContent | null;
  error: unknown;
  uploading: boolean;
  /** Meanwhile the draft takes no edits. */
  publishing: boolean;
}

export interface DraftSaver {
  store: StoreApi<DraftState>;
  edit: (change: Partial<ContentDraft>) => void;
  /** Resolves with whether the server now has everything. */
  save: () => Promise<boolean>;
  /** Makes the picture the draft's, once `upload` has given its id. */
  addPicture: (upload: Promise<string>) => Promise<void>;
  /** Waits for the picture and the save. Resolves with false if the draft could not be saved. */
  publish: (when: { at?: string }) => Promise<boolean>;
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

const basedOn = (item: EditedContent) => ({ item, version: item.version, base: item.draft });

function changesSince(base: ContentDraft | undefined, draft: ContentDraft): Partial<ContentDraft> {
  const before = new Map(Object.entries(base ?? {}));
  return Object.fromEntries(
    Object.entries(draft).filter(([name, value]) => before.get(name) !== value),
  );
}

export function createDraftSaver({ id, api, copy, keepCopy }: Surroundings): DraftSaver {
  const params = { id };
  const store = createStore<DraftState>(() => ({
    ...(copy ?? { version: 0, draft: BLANK, unanswered: null }),
    unsaved: copy !== undefined,
    item: null,
    theirs: null,
    error: null,
    uploading: false,
    publishing: false,
  }));
  const { getState: state, setState: set } = store;
  store.subscribe(({ unsaved, version, draft, base, unanswered }) =>
    keepCopy(unsaved ? { version, draft, base, unanswered } : null),
  );

  let timer: ReturnType<typeof setTimeout> | undefined;
  let turn = Promise.resolve(true);
  let picture: Promise<void> | undefined;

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
      set({ ...basedOn(item), unanswered: null, unsaved, error: null });
    } catch (error) {
      if (!isOutage(error)) set({ unanswered: null });
      if (!hasErrorCode(error, 'edit_conflict')) throw error;
      const theirs = await api('GET /api/editor/content/:id', { params });
      const mine = changesSince(state().base, state().draft);
      set({ theirs, draft: { ...theirs.draft, ...mine }, base: theirs.draft, error: null });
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
    set({ ...basedOn(item), draft: item.draft, unsaved: false, theirs: null });
  }

  function edit(change: Partial<ContentDraft>): void {
    set({ draft: { ...state().draft, ...change }, unsaved: true });
    saveAfter(PAUSE_MS);
  }

  return {
    store,
    save,
    edit(change) {
      if (!state().publishing) edit(change);
    },
    addPicture(upload) {
      set({ uploading: true });
      picture = upload
        .then((imageId) => edit({ imageId }))
        .finally(() => {
          picture = undefined;
          set({ uploading: false });
        });
      return picture;
    },
    async publish(when) {
      set({ publishing: true });
      try {
        await picture;
        if (!(await save())) return false;
        const body = { version: state().version, ...when };
        adopt(await api('PUT /api/editor/content/:id/publication', { params, body }));
        return true;
      } finally {
        set({ publishing: false });
      }
    },
    receive(item) {
      if (item.version === state().version) set({ item });
      else if (item.version > state().version && !state().unsaved) adopt(item);
    },
    settleConflict(keep) {
      const { theirs } = state();
      if (!theirs) return;
      if (keep === 'theirs') adopt(theirs);
      else set({ ...basedOn(theirs), theirs: null });
      void save();
    },
    async discard() {
      // A picture or a save that landed after the deletion would bring the draft back.
      await Promise.allSettled([picture]);
      await save();
      await api('DELETE /api/editor/content/:id', { params });
      set({
        version: 0,
        draft: BLANK,
        base: undefined,
        unanswered: null,
        unsaved: false,
        item: null,
        theirs: null,
        error: null,
      });
    },
  };
}
