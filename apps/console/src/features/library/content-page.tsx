import { Trans, useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode, isOutage } from '@tidy/api';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useStore } from 'zustand';
import { failureMessage } from '../../data/messages.ts';
import { api } from '../../data/session.ts';
import { Button } from '../../ui/button.tsx';
import { Loaded, Notice, Page } from '../../ui/page.tsx';
import { showToast } from '../../ui/toast.tsx';
import { DeleteDraft } from './delete-draft.tsx';
import { DraftForm } from './draft-form.tsx';
import type { DraftSaver } from './draft-saver.ts';
import { StatusBadges } from './labels.tsx';
import { saverFor, useKeepsCopies } from './local-copies.ts';
import { Preview } from './preview.tsx';
import { Publishing } from './publishing.tsx';

export function ContentPage({ id, editorId }: { id: string; editorId: string }): ReactNode {
  const { t } = useLingui();
  const saver = saverFor(editorId, id);
  const { draft, item, unsaved, theirs, error, uploading } = useStore(saver.store);
  const keepsCopies = useKeepsCopies();
  const query = useQuery({
    queryKey: ['content', id],
    gcTime: 0,
    async queryFn() {
      try {
        saver.receive(await api('GET /api/editor/content/:id', { params: { id } }));
      } catch (failure) {
        // A new draft exists only once something is written in it.
        if (!hasErrorCode(failure, 'not_found')) throw failure;
      }
      return true;
    },
  });
  useEffect(() => void saver.save(), [saver]);

  const form = useRef<HTMLDivElement>(null);
  const [required, setRequired] = useState(false);
  function showWhatIsMissing(): void {
    flushSync(() => setRequired(true));
    form.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }

  const editing = draft.kind === 'news' ? t`Edit news` : t`Edit article`;
  if (!query.data && !item && !unsaved)
    return (
      <Page title={t`Edit`} wide>
        <Loaded query={query}>{() => null}</Loaded>
      </Page>
    );

  const pending = error || theirs ? t`Not saved` : t`Saving`;
  const saving = unsaved ? pending : item && t`Saved`;
  return (
    <Page
      wide
      title={item ? editing : t`New draft`}
      lead={
        <div className="row">
          <StatusBadges item={item} />
          <span role="status" className="small">
            {uploading ? t`Uploading the picture` : saving}
          </span>
        </div>
      }
      actions={<Publishing id={id} saver={saver} onUnwritten={showWhatIsMissing} />}
    >
      {error !== null && (
        <Notice>
          <p>
            {isOutage(error)
              ? t`The server is not answering. Saving goes on by itself once it does.`
              : failureMessage(error)}{' '}
            {keepsCopies
              ? t`Your writing is kept in this browser.`
              : t`This browser cannot keep a copy, so leave this page open.`}
          </p>
        </Notice>
      )}
      {theirs && <Conflict saver={saver} />}
      <div className="desk">
        <div ref={form} className="stack">
          <DraftForm saver={saver} required={required} />
          {(item || unsaved) && (
            <div>
              <DeleteDraft saver={saver} />
            </div>
          )}
        </div>
        {theirs ? (
          <Preview label={t`Their version`} draft={theirs.draft} image={theirs.image} />
        ) : (
          <Preview label={t`Preview`} draft={draft} image={item?.image ?? null} />
        )}
      </div>
    </Page>
  );
}

function Conflict({ saver }: { saver: DraftSaver }): ReactNode {
  const { t } = useLingui();
  function takeTheirs(): void {
    const mine = saver.store.getState().draft;
    saver.settleConflict('theirs');
    showToast(t`You now have their version.`, () => saver.edit(mine));
  }
  return (
    <Notice>
      <p>
        <Trans>
          Another editor changed this while you were writing. Their version is in the preview, and
          yours is in the form. Copy over what you need, then choose one.
        </Trans>
      </p>
      <div className="row">
        <Button onClick={() => saver.settleConflict('mine')}>
          <Trans>Keep my version</Trans>
        </Button>
        <Button onClick={takeTheirs}>
          <Trans>Use their version</Trans>
        </Button>
      </div>
    </Notice>
  );
}
