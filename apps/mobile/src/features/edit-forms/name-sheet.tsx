import { basedOn, type Edit, type TextRule } from '@tidy/domain';
import type { ReactElement } from 'react';
import { FormSheet, submitsOnEnter, TextField } from '@/ui';
import { useEditForm } from './use-edit-form';

interface NameSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  rule: TextRule;
  /** What is typed is kept under this name until it has been saved. */
  draftName: string;
  /** The text that it changes, and the field that holds it. */
  edits?: { field: 'title' | 'name' | 'line'; text: string };
  /** Why nothing can be added, whatever is typed. */
  refusal?: string;
  toEdits: (text: string) => Edit[];
  confirmation: (text: string) => string;
  onClose: () => void;
}

/** Asks for one line of text: the name of something new, or a new name. */
export function NameSheet(props: NameSheetProps): ReactElement {
  const { title, label, submitLabel, rule, edits, refusal, toEdits, confirmation, onClose } = props;
  const form = useEditForm({
    draft: props.draftName,
    stored: { text: edits?.text ?? '' },
    rules: { text: rule },
    check: () => ({ text: refusal }),
    toEdits({ text }, { changes, typedOver }) {
      if (changes.text === undefined) return [];
      if (!edits || edits.text === typedOver.text) return toEdits(text);
      return basedOn(toEdits(text), { [edits.field]: typedOver.text });
    },
    confirmation: ({ text }) => confirmation(text.trim()),
    onSent: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={submitLabel}
      onClose={onClose}
      onShow={() => form.focus('text')}
    >
      <TextField label={label} {...form.text('text')} {...submitsOnEnter(form)} />
    </FormSheet>
  );
}
