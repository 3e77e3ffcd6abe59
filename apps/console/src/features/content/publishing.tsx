import { Trans, useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useLocation } from 'wouter';
import { useStore } from 'zustand';
import { api } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { Confirm, Dialog, DialogActions } from '../../ui/dialog.tsx';
import { Field, Form } from '../../ui/field.tsx';
import { showToast } from '../../ui/toast.tsx';
import type { DraftSaver } from './draft-saver.ts';

export function Publishing({ id, saver }: { id: string; saver: DraftSaver }): ReactNode {
  const { t } = useLingui();
  const { draft, item, unsaved } = useStore(saver.store);
  const [dialog, setDialog] = useState<'news' | 'schedule' | null>(null);
  const close = (): void => setDialog(null);
  const params = { id };

  const publish = useAction(async (when: { at?: string }) => {
    if (!(await saver.save())) return showToast(t`This cannot be published until it is saved.`);
    const body = { version: saver.store.getState().version, ...when };
    saver.receive(await api('PUT /api/editor/content/:id/publication', { params, body }));
    return showToast(when.at ? t`It will appear by itself.` : t`Members can read it now.`);
  });
  const unpublish = useAction(() => api('DELETE /api/editor/content/:id/publication', { params }), {
    onDone: () => showToast(t`It is a draft again.`),
  });

  function whenWritten(act: () => void): void {
    if (draft.title.trim() && draft.bodyMarkdown.trim()) act();
    else showToast(t`Write a title and some text first.`);
  }

  const status = item?.status ?? 'draft';
  const changed = unsaved || item?.changed;
  const notifies = draft.kind === 'news' && !item?.announced;
  const scheduledAt = status === 'scheduled' ? item?.publishedAt : null;
  return (
    <>
      {status !== 'draft' && (
        <Button look="quiet" busy={unpublish.isPending} onClick={() => unpublish.mutate()}>
          {scheduledAt ? t`Cancel schedule` : t`Unpublish`}
        </Button>
      )}
      {status !== 'published' && (
        <Button onClick={() => whenWritten(() => setDialog('schedule'))}>
          {scheduledAt ? t`Reschedule` : t`Schedule`}
        </Button>
      )}
      {scheduledAt && changed && (
        <Button onClick={() => whenWritten(() => publish.mutate({ at: scheduledAt }))}>
          <Trans>Schedule changes</Trans>
        </Button>
      )}
      <Button
        look="primary"
        busy={publish.isPending || (status === 'published' && !changed)}
        onClick={() => whenWritten(() => (notifies ? setDialog('news') : publish.mutate({})))}
      >
        {status === 'published' ? t`Publish changes` : t`Publish`}
      </Button>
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
        <ScheduleDialog
          notifies={notifies}
          onSchedule={(at) => publish.mutate({ at })}
          onClose={close}
        />
      )}
    </>
  );
}

interface ScheduleProps {
  notifies: boolean;
  onSchedule: (instant: string) => void;
  onClose: () => void;
}

function ScheduleDialog({ notifies, onSchedule, onClose }: ScheduleProps): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  function submit(): void {
    const at = new Date(typed);
    if (!(at.getTime() > Date.now()))
      return setError(t`Choose a date and time that is still to come.`);
    onClose();
    return onSchedule(at.toISOString());
  }

  return (
    <Dialog title={t`Publish later`} onClose={onClose}>
      <Form onSubmit={submit}>
        <Field
          label={t`Date and time`}
          type="datetime-local"
          value={typed}
          onChange={setTyped}
          error={error}
          hint={t`In your time zone, ${timeZone}.`}
        />
        {notifies && (
          <p>
            <Trans>Every member is notified when it appears.</Trans>
          </p>
        )}
        <DialogActions onClose={onClose}>
          <Button look="primary" type="submit">
            <Trans>Schedule</Trans>
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}

export function DeleteDraft({ saver }: { saver: DraftSaver }): ReactNode {
  const { t } = useLingui();
  const [, navigate] = useLocation();
  const [asking, setAsking] = useState(false);
  const remove = useAction(saver.discard, { onDone: () => navigate('/content') });
  return (
    <>
      <Button look="danger" busy={remove.isPending} onClick={() => setAsking(true)}>
        <Trans>Delete</Trans>
      </Button>
      {asking && (
        <Confirm
          title={t`Delete this for good?`}
          action={t`Delete`}
          onConfirm={() => remove.mutate()}
          onClose={() => setAsking(false)}
        >
          <Trans>The draft and what members can read of it both go. This cannot be undone.</Trans>
        </Confirm>
      )}
    </>
  );
}
