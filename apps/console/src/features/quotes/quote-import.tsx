import { plural } from '@lingui/core/macro';
import { Plural, Trans, useLingui } from '@lingui/react/macro';
import type { EditedQuote } from '@tidy/api';
import { MAX_QUOTES } from '@tidy/domain';
import { MAX_TABLE_BYTES, readTable } from '@tidy/table';
import { FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { failureMessage } from '../../data/messages.ts';
import { api } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button, FileButton } from '../../ui/button.tsx';
import { Dialog, DialogActions } from '../../ui/dialog.tsx';
import { Notice } from '../../ui/page.tsx';
import { showToast } from '../../ui/toast.tsx';
import { fileProblem, verdictWords } from './import-words.ts';
import { judgeRows, QUOTE_COLUMNS, type QuoteRow } from './quote-rows.ts';

const isFaulty = ({ verdict }: QuoteRow): boolean =>
  !['new', 'known', 'repeated'].includes(verdict);

export function QuoteImport({
  existing,
  onClose,
}: {
  existing: EditedQuote[];
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const read = useAction(
    async (file: File): Promise<{ rows: QuoteRow[]; problem?: string; otherSheets?: string }> => {
      const bytes = await file.slice(0, MAX_TABLE_BYTES + 1).arrayBuffer();
      const table = await readTable(new Uint8Array(bytes), QUOTE_COLUMNS);
      if ('problem' in table) return { rows: [], problem: fileProblem(table) };
      if (table.rows.length === 0)
        return { rows: [], problem: t`There are no rows under the headings.` };
      if (table.rows.length > MAX_QUOTES)
        return { rows: [], problem: t`The file has more than ${MAX_QUOTES} rows.` };
      return { rows: judgeRows(table.rows, existing), otherSheets: table.unread.sheets.join(', ') };
    },
    { inForm: true },
  );
  const rows = read.data?.rows ?? [];
  const quotes = rows.filter(({ verdict }) => verdict === 'new').map(({ quote }) => quote);
  const add = useAction(() => api('POST /api/editor/quotes', { body: { quotes } }), {
    inForm: true,
    onDone({ added }) {
      onClose();
      showToast(plural(added, { one: '# quote added', other: '# quotes added' }));
    },
  });
  const failure = read.error ?? add.error;
  const problem = failure ? failureMessage(failure) : read.data?.problem;
  const count = quotes.length;
  const otherSheets = read.data?.otherSheets;

  return (
    <Dialog wide title={t`Import quotes`} onClose={onClose}>
      <p className="soft">
        <Trans>
          Choose a CSV or Excel file with the headings Quote and Book, and Active if you like. You
          see every row before anything is added.
        </Trans>
      </p>
      <div className="row">
        <FileButton
          icon={FileUp}
          accept=".csv,.tsv,.txt,.xlsx,text/csv"
          busy={read.isPending}
          onFile={(file) => {
            add.reset();
            read.mutate(file);
          }}
        >
          <Trans>Choose a file</Trans>
        </FileButton>
        <span className="small">{read.variables?.name}</span>
      </div>
      {problem && <Notice>{problem}</Notice>}
      {otherSheets && <p className="soft">{t`Sheets that are not read: ${otherSheets}`}</p>}
      {rows.length > 0 && <RowPreview rows={rows} newCount={count} />}
      <div className="sticky-end">
        <DialogActions onClose={onClose}>
          <Button
            look="primary"
            disabled={count === 0}
            busy={add.isPending}
            onClick={() => add.mutate()}
          >
            <Plural value={count} _0="Import" one="Import # quote" other="Import # quotes" />
          </Button>
        </DialogActions>
      </div>
    </Dialog>
  );
}

function RowPreview({ rows, newCount }: { rows: QuoteRow[]; newCount: number }): ReactNode {
  const faulty = rows.filter(isFaulty);
  const faultyCount = faulty.length;
  const doubleCount = rows.length - faultyCount - newCount;
  return (
    <>
      <p role="status">
        <Trans>
          New: {newCount}. Already there: {doubleCount}. Left out with errors: {faultyCount}.
        </Trans>
      </p>
      <ul className="list">
        {[...faulty, ...rows.filter((row) => !isFaulty(row))].map((row) => {
          const { number, quote } = row;
          return (
            <li key={number}>
              <p className={isFaulty(row) ? 'small error' : 'small'}>
                <Trans>Row {number}</Trans> · {verdictWords(row)}
              </p>
              <p>{quote.text}</p>
              <p className="small">{quote.sourceBook}</p>
            </li>
          );
        })}
      </ul>
    </>
  );
}
