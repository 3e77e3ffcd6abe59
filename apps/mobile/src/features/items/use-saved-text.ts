import { basedOn, cleanText, textProblem, textRules, writeText, type Item } from '@tidy/domain';
import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react';
import { draftKey, useDraftPlaces, useDraftText } from '@/data/forms/drafts';
import { useEditJourney, useFailedChanges } from '@/data/journeys';
import { editFailureMessage } from '@/features/journeys';
import { characterCount, textError } from '@/formats/input-errors';
import { newId } from '@/platform/runtime/ids';
import { type TextField } from '@/ui';

/** Another device's text shows only after this long without a key, so that it never jumps in mid-word. */
const TYPING_PAUSE_MS = 1500;

export interface SavedText {
  readonly input: Pick<ComponentProps<typeof TextField>, 'error' | 'count'> & {
    value: string;
    onChangeText: (text: string) => void;
  };
  /** Gives whether the item now has all that was typed. */
  readonly save: () => Promise<boolean>;
  /** Discards the typed text that could not be saved. */
  readonly discard: () => void;
}

/**
 * A field that saves at every key. The text goes into a draft and from there into the item. The
 * draft stays only while the item lacks its text, because that is too long or the disk is full.
 */
export function useSavedText(item: Item, field: 'notes' | 'home'): SavedText {
  const [rule, stored] = [textRules[field], item[field]];
  const place = { type: 'item', recordId: item.id, field } as const;
  const editJourney = useEditJourney();
  const { keep } = useFailedChanges();
  const draftAt = useDraftPlaces();
  const draft = draftAt(draftKey(`${field}.${item.id}`));
  /** The text that the draft was typed over. */
  const base = draftAt(draftKey(`base.${field}.${item.id}`));
  const unsaved = useDraftText(draft);
  const [lastTyped, setLastTyped] = useState<string | null>(null);
  const [failure, setFailure] = useState<string>();
  const saving = useRef<Promise<boolean> | null>(null);
  const value = unsaved ?? lastTyped ?? stored;

  function dropDraft(): void {
    draft.write(null);
    base.write(null);
    setFailure(undefined);
  }

  /** Keys that come while one write is under way go together in the next. */
  async function saveDraft(): Promise<boolean> {
    const typed = draft.read();
    if (typed === null || textProblem(rule, typed)) return typed === null;
    const [text, typedOver] = [cleanText(rule, typed), base.read() ?? ''];
    const edits = text === typedOver ? [] : basedOn(writeText(place, text), { [field]: typedOver });
    saving.current = editJourney(edits).then(
      () => {
        saving.current = null;
        if ([typed, null].includes(draft.read())) dropDraft();
        else base.write(text);
        return saveDraft();
      },
      (error: unknown) => {
        saving.current = null;
        setFailure(editFailureMessage(error));
        return false;
      },
    );
    return saving.current;
  }

  const save = (): Promise<boolean> => saving.current ?? saveDraft();

  // A draft from an earlier visit may be older than the item's text. Only a note can be merged.
  const saveLeftover = useEffectEvent(() => {
    const text = cleanText(rule, value);
    const isOutdated = stored !== base.read() && !text.startsWith(stored);
    if (field === 'notes' || !isOutdated || textProblem(rule, text)) void save();
    else
      void keep([{ ...place, id: newId(), reason: 'overwritten', message: null, text }]).then(
        dropDraft,
        console.warn,
      );
  });
  useEffect(() => saveLeftover(), []);

  const isBehind = lastTyped !== null && unsaved === null && cleanText(rule, lastTyped) !== stored;
  useEffect(() => {
    if (!isBehind) return undefined;
    const pause = setTimeout(() => setLastTyped(null), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [isBehind]);

  function onChangeText(text: string): void {
    if (draft.read() === null) base.write(cleanText(rule, value));
    draft.write(text);
    setLastTyped(text);
    void save();
  }

  function discard(): void {
    dropDraft();
    setLastTyped(null);
  }

  const error = unsaved === null ? undefined : (textError(rule, unsaved) ?? failure);
  return {
    input: { value, error, count: characterCount(rule, value), onChangeText },
    save,
    discard,
  };
}
