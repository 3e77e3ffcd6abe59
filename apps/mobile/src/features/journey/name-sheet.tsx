import type { Edit, TextRule } from '@tidy/domain';
import { useRef, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useDraft } from '@/data/drafts';
import { Button, characterCount, Sheet, textError, TextField } from '@/ui';
import { useChange } from './use-change';
import { useEditForm } from './use-edit-form';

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

  const problem = refusal ?? textError(rule, text);
  const { refused, failure, submit } = useEditForm({
    problem,
    save: () => change(toEdits(text), confirmation(text.trim())),
    onSaved() {
      discard();
      onClose();
    },
  });

  return (
    <Sheet title={title} onClose={onClose} onShow={() => field.current?.focus()}>
      <TextField
        ref={field}
        label={label}
        value={text}
        onChangeText={setText}
        error={(refused || text.trim() !== '' ? problem : undefined) ?? failure}
        count={characterCount(rule, text)}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} onPress={submit} />
    </Sheet>
  );
}
