import { useLingui } from '@lingui/react/macro';
import { textProblem, textRules, writeNotes, type Item } from '@tidy/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useDraft } from '@/data/drafts';
import { useEditJourney } from '@/data/journey';
import { notSavedMessage } from '@/features/journey';
import { characterCount, textError, TextField } from '@/ui';

const PAUSE_MS = 400;

/**
 * Each keystroke goes into a draft, and each pause into the item. The draft is dropped once the
 * item has its text, so text that is too long or could not be stored is still here next time.
 */
export function NotesField({ item, readOnly }: { item: Item; readOnly: boolean }): ReactElement {
  const { t } = useLingui();
  const editJourney = useEditJourney();
  const [text, setText, discard] = useDraft(`notes.${item.id}`, item.notes);
  const [failed, setFailed] = useState(false);
  const unsaved = useRef(text === item.notes ? null : text);

  async function save() {
    const notes = unsaved.current;
    if (notes === null || textProblem(textRules.notes, notes)) return;
    unsaved.current = null;
    try {
      await editJourney(writeNotes(item, notes));
      setFailed(false);
      if (unsaved.current === null) discard();
    } catch {
      unsaved.current ??= notes;
      setFailed(true);
    }
  }

  const saveNow = useEffectEvent(() => void save());
  useEffect(() => {
    const pause = setTimeout(() => saveNow(), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);
  useEffect(() => () => saveNow(), []);

  return (
    <TextField
      label={t`Notes`}
      placeholder={t`What you kept, where it lives, what is still to go`}
      hint={readOnly ? undefined : t`Private to you, and saved as you type.`}
      error={textError(textRules.notes, text) ?? (failed ? notSavedMessage() : undefined)}
      count={characterCount(textRules.notes, text)}
      multiline
      readOnly={readOnly}
      value={text}
      onChangeText={(typed) => {
        unsaved.current = typed;
        setText(typed);
      }}
      onBlur={() => void save()}
    />
  );
}
