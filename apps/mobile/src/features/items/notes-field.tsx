import { useLingui } from '@lingui/react/macro';
import { textRules, writeNotes, type Item } from '@tidy/domain';
import type { ReactElement } from 'react';
import { usePeople } from '@/data/journey';
import { TextField } from '@/ui';
import { useSavedText } from './use-saved-text';

export function NotesField({ item, readOnly }: { item: Item; readOnly: boolean }): ReactElement {
  const { t } = useLingui();
  const field = useSavedText(`notes.${item.id}`, textRules.notes, item.notes, (notes) =>
    writeNotes(item, notes),
  );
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
      {...field}
    />
  );
}
