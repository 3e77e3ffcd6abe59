import type { Edit, TextRule } from '@tidy/domain';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useDraft } from '@/data/drafts';
import { Button, characterCount, Sheet, textError, TextField } from '@/ui';
import { notSavedMessage, useChange } from './use-change';

interface NameSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  rule: TextRule;
  /** What is typed is kept under this name until it has been saved. */
  draftName: string;
  initial?: string;
  /** Why nothing can be added, whatever is typed. */
  refusal?: string;
  toEdits: (text: string) => Edit[];
  confirmation: (text: string) => string;
  onClose: () => void;
}

/** Asks for one line of text: the name of something new, or a new name. */
export function NameSheet(props: NameSheetProps): ReactElement {
  const { title, label, submitLabel, rule, refusal, toEdits, confirmation, onClose } = props;
  const change = useChange();
  const field = useRef<TextInputInstance>(null);
  const [text, setText, discard] = useDraft(props.draftName, props.initial);
  const [attempt, setAttempt] = useState<'none' | 'invalid' | 'saving' | 'failed'>('none');
  const problem = refusal ?? textError(rule, text);
  const showsProblem = attempt === 'invalid' || text.trim() !== '';

  async function submit() {
    if (attempt === 'saving') return;
    if (problem) return setAttempt('invalid');
    setAttempt('saving');
    if (!(await change(toEdits(text), confirmation(text.trim())))) return setAttempt('failed');
    discard();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} onShow={() => field.current?.focus()}>
      <TextField
        ref={field}
        label={label}
        value={text}
        onChangeText={setText}
        error={
          (showsProblem ? problem : undefined) ??
          (attempt === 'failed' ? notSavedMessage() : undefined)
        }
        count={characterCount(rule, text)}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submit()}
      />
      <Button label={submitLabel} onPress={() => void submit()} />
    </Sheet>
  );
}
