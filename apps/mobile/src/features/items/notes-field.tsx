import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { usePeople } from '@/data/journeys';
import { TextField } from '@/ui';
import type { SavedText } from './use-saved-text';
import { useSteadyCaret } from './use-steady-caret';

export function NotesField({
  text,
  readOnly,
}: {
  text: SavedText;
  readOnly: boolean;
}): ReactElement {
  const { t } = useLingui();
  const caret = useSteadyCaret(text.input);
  const hint = usePeople()
    ? t`Everyone in this journey can read this. It is saved as you type.`
    : t`Private to you, and saved as you type.`;
  return (
    <TextField
      label={t`Notes`}
      placeholder={t`What you kept, and what is still to go`}
      hint={readOnly ? undefined : hint}
      multiline
      readOnly={readOnly}
      {...text.input}
      {...caret}
    />
  );
}
