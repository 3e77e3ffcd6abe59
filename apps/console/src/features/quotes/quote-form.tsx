import { Trans, useLingui } from '@lingui/react/macro';
import { hasErrorCode, type EditedQuote } from '@tidy/api';
import { countCharacters, textRules } from '@tidy/domain';
import { useState, type ReactNode } from 'react';
import { textError } from '../../data/messages.ts';
import { api } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog, DialogActions } from '../../ui/dialog.tsx';
import { ErrorLine, Field, Form } from '../../ui/field.tsx';

export function saveQuote({ id, ...body }: EditedQuote): Promise<void> {
  return api('PUT /api/editor/quotes/:id', { params: { id }, body });
}

interface QuoteFormProps {
  id: string;
  /** As the list has it now. Without one it is new, or another editor has deleted it. */
  quote: EditedQuote | undefined;
  onClose: () => void;
}

export function QuoteForm({ id, quote, onClose }: QuoteFormProps): ReactNode {
  const { t } = useLingui();
  const [opened] = useState(quote);
  const known = quote ?? opened;
  const form = useForm({
    stored: { text: known?.text ?? '', sourceBook: known?.sourceBook ?? '' },
    check: ({ text, sourceBook }) => ({
      text: textError(textRules.quote, text),
      sourceBook: textError(textRules.sourceBook, sourceBook),
    }),
    send: ({ values, changes, typedOver }) =>
      quote
        ? api('PATCH /api/editor/quotes/:id', { params: { id }, body: { ...changes, typedOver } })
        : saveQuote({ id, active: true, ...values }),
    onSent: onClose,
  });
  const used = countCharacters(form.values.text);
  const { max } = textRules.quote;

  return (
    <Dialog title={quote ? t`Edit quote` : t`New quote`} guarded={form.changed} onClose={onClose}>
      <Form {...form}>
        <Field label={t`Quote`} rows={4} hint={t`${used} of ${max}`} {...form.field('text')} />
        <Field label={t`Book`} {...form.field('sourceBook')} />
        {form.failure && <ErrorLine>{form.failure}</ErrorLine>}
        {quote && hasErrorCode(form.error, 'edit_conflict') && (
          <section className="card" aria-label={t`Their version`}>
            <p className="quotation">{quote.text}</p>
            <p className="small">{quote.sourceBook}</p>
          </section>
        )}
        <DialogActions onClose={onClose}>
          <Button look="primary" type="submit">
            <Trans>Save</Trans>
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
