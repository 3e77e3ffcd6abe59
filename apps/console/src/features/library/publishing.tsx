import { Trans, useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatMoment } from '../../data/messages.ts';
import { api } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { showToast } from '../../ui/toast.tsx';
import type { DraftSaver } from './draft-saver.ts';
import { ScheduleDialog } from './schedule-dialog.tsx';

interface PublishingProps {
  id: string;
  saver: DraftSaver;
  /** The title or the text is still missing. */
  onUnwritten: () => void;
}

export function Publishing({ id, saver, onUnwritten }: PublishingProps): ReactNode {
  const { t } = useLingui();
  const { draft, item, unsaved, publishing } = useStore(saver.store);
  const [dialog, setDialog] = useState<'news' | 'schedule' | null>(null);
  const close = (): void => setDialog(null);
  const params = { id };

  async function send(when: { at?: string }): Promise<void> {
    if (!(await saver.publish(when)))
      return showToast(t`This cannot be published until it is saved.`);
    if (!when.at) return showToast(t`Members can read it now.`);
    const moment = formatMoment(when.at);
    return showToast(t`Members can read it from ${moment}.`);
  }
  const publish = useAction(send);
  const unpublish = useAction(() => api('DELETE /api/editor/content/:id/publication', { params }), {
    onDone: () => showToast(t`It is a draft again.`),
  });

  function whenWritten(act: () => void): void {
    if (draft.title.trim() && draft.bodyMarkdown.trim()) act();
    else onUnwritten();
  }

  const busy = publishing || unpublish.isPending;
  const status = item?.status ?? 'draft';
  const changed = unsaved || item?.changed;
  const notifies = draft.kind === 'news' && !item?.announced;
  const scheduledAt = status === 'scheduled' ? item?.publishedAt : null;
  return (
    <>
      {status !== 'draft' && (
        <Button look="quiet" busy={busy} onClick={() => unpublish.mutate()}>
          {scheduledAt ? t`Cancel schedule` : t`Unpublish`}
        </Button>
      )}
      {status !== 'published' && (
        <Button busy={busy} onClick={() => whenWritten(() => setDialog('schedule'))}>
          {scheduledAt ? t`Reschedule` : t`Schedule`}
        </Button>
      )}
      <Button
        look={scheduledAt ? 'outline' : 'primary'}
        busy={busy || (status === 'published' && !changed)}
        onClick={() => whenWritten(() => (notifies ? setDialog('news') : publish.mutate({})))}
      >
        {{ draft: t`Publish`, scheduled: t`Publish now`, published: t`Publish changes` }[status]}
      </Button>
      {scheduledAt && changed && (
        <Button
          look="primary"
          busy={busy}
          onClick={() => whenWritten(() => publish.mutate({ at: scheduledAt }))}
        >
          <Trans>Schedule changes</Trans>
        </Button>
      )}
      {dialog === 'news' && (
        <Confirm
          title={t`Publish this news?`}
          action={t`Publish and notify`}
          onConfirm={() => publish.mutate({})}
          onClose={close}
        >
          <Trans>Every member is notified, once. That cannot be taken back.</Trans>
        </Confirm>
      )}
      {dialog === 'schedule' && (
        <ScheduleDialog notifies={notifies} onSchedule={(at) => send({ at })} onClose={close} />
      )}
    </>
  );
}
