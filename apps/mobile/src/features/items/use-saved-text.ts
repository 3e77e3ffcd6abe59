import { cleanText, textProblem, type Edit, type TextRule } from '@tidy/domain';
import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react';
import { useDraft } from '@/data/drafts';
import { useEditJourney } from '@/data/journey';
import { notSavedMessage } from '@/features/journey';
import { onVisibilityChange } from '@/platform/visibility';
import { characterCount, textError, type TextField } from '@/ui';

const PAUSE_MS = 400;

interface SavedText extends Pick<ComponentProps<typeof TextField>, 'error' | 'count'> {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * Each keystroke goes into a draft, and each pause into the item. The draft is dropped once the
 * item has its text, so text that is too long or could not be stored is still here next time.
 */
export function useSavedText(
  draftName: string,
  rule: TextRule,
  stored: string,
  toEdits: (text: string) => Edit[],
): SavedText {
  const editJourney = useEditJourney();
  const [text, setText, discard] = useDraft(draftName, stored);
  const [failed, setFailed] = useState(false);
  const unsaved = useRef(text === stored ? null : text);

  async function save() {
    const typed = unsaved.current;
    if (typed === null || textProblem(rule, typed)) return;
    unsaved.current = null;
    try {
      await editJourney(toEdits(typed));
      setFailed(false);
      if (unsaved.current === null) discard();
    } catch {
      unsaved.current ??= typed;
      setFailed(true);
    }
  }

  const saveNow = useEffectEvent(() => void save());
  useEffect(() => {
    // Saving now would trim away the space between two words.
    if (cleanText(rule, text) !== text) return undefined;
    const pause = setTimeout(() => saveNow(), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [rule, text]);
  useEffect(() => () => saveNow(), []);
  // Android stops the pause's timer when the app leaves the screen.
  useEffect(() => onVisibilityChange(() => saveNow()), []);

  return {
    value: text,
    error: textError(rule, text) ?? (failed ? notSavedMessage() : undefined),
    count: characterCount(rule, text),
    onChangeText: (typed) => {
      unsaved.current = typed;
      setText(typed);
    },
    onBlur: () => void save(),
  };
}
