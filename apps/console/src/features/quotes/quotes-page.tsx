import { Trans, useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { EditedQuote } from '@tidy/api';
import { FileUp, Pencil, Plus, Quote, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { api } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { Empty, Loaded, Page } from '../../ui/page.tsx';
import { showToast } from '../../ui/toast.tsx';
import { QuoteForm, saveQuote } from './quote-form.tsx';
import { QuoteImport } from './quote-import.tsx';

export function QuotesPage(): ReactNode {
  const { t } = useLingui();
  const query = useQuery({ queryKey: ['quotes'], queryFn: () => api('GET /api/editor/quotes') });
  const [editing, setEditing] = useState<EditedQuote | null>(null);
  const [importing, setImporting] = useState(false);
  const save = useAction(saveQuote);
  const remove = useAction(
    ({ id }: EditedQuote) => api('DELETE /api/editor/quotes/:id', { params: { id } }),
    {
      onDone: (_, quote) => showToast(t`Quote deleted`, () => save.mutate(quote)),
    },
  );

  function row(quote: EditedQuote): ReactNode {
    const { id, text, sourceBook } = quote;
    const { active } = save.isPending && save.variables.id === id ? save.variables : quote;
    return (
      <li key={id} className="row">
        <div className="grow" id={id}>
          <p className={active ? 'quotation' : 'quotation soft'}>{text}</p>
          <p className="small">{sourceBook}</p>
        </div>
        <div className="row" role="group" aria-labelledby={id}>
          <label className="switch small">
            <input
              type="checkbox"
              role="switch"
              checked={active}
              aria-checked={active}
              onChange={() => save.mutate({ ...quote, active: !active })}
            />
            <Trans>Active</Trans>
          </label>
          <Button
            look="quiet"
            icon={Pencil}
            aria-label={t`Edit`}
            onClick={() => setEditing(quote)}
          />
          <Button
            look="quiet"
            icon={Trash2}
            aria-label={t`Delete`}
            onClick={() => remove.mutate(quote)}
          />
        </div>
      </li>
    );
  }

  return (
    <Page
      title={t`Quotes`}
      lead={t`The Dashboard shows one active quote each day.`}
      actions={
        <>
          <Button icon={FileUp} onClick={() => setImporting(true)}>
            <Trans>Import a file</Trans>
          </Button>
          <Button
            look="primary"
            icon={Plus}
            onClick={() => setEditing({ id: newId(), text: '', sourceBook: '', active: true })}
          >
            <Trans>New quote</Trans>
          </Button>
        </>
      }
    >
      <Loaded query={query}>
        {({ quotes }) =>
          quotes.length > 0 ? (
            <ul className="list">{quotes.map(row)}</ul>
          ) : (
            <Empty icon={Quote} title={t`No quotes yet`}>
              <Trans>Until you add one, the app shows lines of its own.</Trans>
            </Empty>
          )
        }
      </Loaded>
      {editing && <QuoteForm quote={editing} onClose={() => setEditing(null)} />}
      {importing && (
        <QuoteImport existing={query.data?.quotes ?? []} onClose={() => setImporting(false)} />
      )}
    </Page>
  );
}
