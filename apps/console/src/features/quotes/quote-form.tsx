import { Trans, useLingui } from '@lingui/react/macro';
import type { EditedQuote } from '@tidy/api';
import { countCharacters, textRules } from '@tidy/domain';
import { useState, type ReactNode } from 'react';
import { failureMessage, textError } from '../../data/messages.ts';
import { api } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog, DialogActions } from '../../ui/dialog.tsx';
import { ErrorLine, Field, Form } from '../../ui/field.tsx';

export function saveQuote({ id, ...body }: EditedQuote): Promise<void> {
  return api('PUT /api/editor/quotes/:id', { params: { id }, body });
}

export function QuoteForm({
  quote,
  onClose,
}: {
  quote: EditedQuote;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const [text, setText] = useState(quote.text);
  const [sourceBook, setSourceBook] = useState(quote.sourceBook);
  const [tried, setTried] = useState(false);
  const save = useAction(saveQuote, { inForm: true, onDone: onClose });
  const errors = {
    text: textError(textRules.quote, text),
    book: textError(textRules.sourceBook, sourceBook),
  };
  const used = countCharacters(text);
  const { max } = textRules.quote;

  function submit(): void {
    setTried(true);
    if (!errors.text && !errors.book) save.mutate({ ...quote, text, sourceBook });
  }

  return (
    <Dialog
      title={quote.text ? t`Edit quote` : t`New quote`}
      guarded={text !== quote.text || sourceBook !== quote.sourceBook}
      onClose={onClose}
    >
      <Form onSubmit={submit}>
        <Field
          label={t`Quote`}
          rows={4}
          value={text}
          onChange={setText}
          hint={t`${used} of ${max}`}
          error={tried || used > max ? errors.text : undefined}
        />
        <Field
          label={t`Book`}
          value={sourceBook}
          onChange={setSourceBook}
          error={tried ? errors.book : undefined}
        />
        {save.error && <ErrorLine>{failureMessage(save.error)}</ErrorLine>}
        <DialogActions onClose={onClose}>
          <Button look="primary" type="submit" busy={save.isPending}>
            <Trans>Save</Trans>
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
