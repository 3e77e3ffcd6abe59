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
  const [editingId, setEditingId] = useState<string | null>(null);
  const [importing, setImporting] = useState(false);
  const putBack = useAction(saveQuote);
  const remove = useAction(
    ({ id }: EditedQuote) => api('DELETE /api/editor/quotes/:id', { params: { id } }),
    {
      onDone: (_, quote) => showToast(t`Quote deleted`, () => putBack.mutate(quote)),
    },
  );

  function row(quote: EditedQuote): ReactNode {
    const { id, text, sourceBook, active } = quote;
    return (
      <li key={id} className="row">
        <div className="grow" id={id}>
          <p className={active ? 'quotation' : 'quotation soft'}>{text}</p>
          <p className="small">{sourceBook}</p>
        </div>
        <div className="row" role="group" aria-labelledby={id}>
          <ActiveSwitch quote={quote} />
          <Button
            look="quiet"
            icon={Pencil}
            aria-label={t`Edit`}
            onClick={() => setEditingId(id)}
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
          <Button look="primary" icon={Plus} onClick={() => setEditingId(newId())}>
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
      {editingId && (
        <QuoteForm
          id={editingId}
          quote={query.data?.quotes.find(({ id }) => id === editingId)}
          onClose={() => setEditingId(null)}
        />
      )}
      {importing && (
        <QuoteImport existing={query.data?.quotes ?? []} onClose={() => setImporting(false)} />
      )}
    </Page>
  );
}

function ActiveSwitch({ quote }: { quote: EditedQuote }): ReactNode {
  const change = useAction((active: boolean) =>
    api('PATCH /api/editor/quotes/:id', { params: { id: quote.id }, body: { active } }),
  );
  const active = change.isPending ? change.variables : quote.active;
  return (
    <label className="switch small">
      <input
        type="checkbox"
        role="switch"
        checked={active}
        aria-checked={active}
        onChange={() => {
          if (!change.isPending) change.mutate(!active);
        }}
      />
      <Trans>Active</Trans>
    </label>
  );
}
