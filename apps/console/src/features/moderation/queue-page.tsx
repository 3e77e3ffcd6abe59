import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { CaseView, Decision, ModerationCase } from '@tidy/api';
import { CircleCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { useLocation } from 'wouter';
import { api } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { usePages } from '../../data/use-pages.ts';
import { Chips } from '../../ui/chips.tsx';
import { Empty, Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { showToast } from '../../ui/toast.tsx';
import { CaseCard } from './case-card.tsx';
import { actionName, targetTitle } from './labels.ts';
import { LiftSuspension } from './lift-suspension.tsx';
import './moderation.css';

interface Verdict {
  id: string;
  action: Decision['action'];
  item: ModerationCase;
}

const COUNT_INTERVAL_MS = 60_000;

export function useWaitingCount(): number | undefined {
  // Counted again on each page, so that it agrees with the queue when that is opened.
  const [page] = useLocation();
  return useQuery({
    queryKey: ['waiting', page],
    placeholderData: keepPreviousData,
    queryFn: () => api('GET /api/editor/cases', { query: {} }),
    refetchInterval: COUNT_INTERVAL_MS,
  }).data?.total;
}

export function QueuePage(): ReactNode {
  const { t } = useLingui();
  const [view, setView] = useState<CaseView>('waiting');
  const pages = usePages(['cases', view], (query) =>
    api('GET /api/editor/cases', { query: { ...query, view } }),
  );
  const undo = useAction(
    (id: string) => api('DELETE /api/editor/decisions/:id', { params: { id } }),
    { onDone: () => showToast(t`Decision undone`) },
  );
  const decide = useAction(
    ({ id, action, item: { targetType, targetId } }: Verdict) =>
      api('POST /api/editor/decisions', { body: { id, action, targetType, targetId } }),
    {
      onDone(_, { id, action, item }) {
        const done = actionName(action === 'restore' && item.state === 'held' ? 'approve' : action);
        showToast(`${done} · ${targetTitle(item.targetType, item.author.displayName)}`, () =>
          undo.mutate(id),
        );
        // The card that held the focus is about to leave the list.
        document.querySelector('h1')?.focus({ preventScroll: true });
      },
    },
  );
  const [emptyTitle, emptyText] = {
    waiting: [
      t`Nothing to review`,
      t`Reports, and whatever the word list holds, appear here.`,
    ] as const,
    hidden: [t`Nothing is hidden`, t`What you hide can be restored from here.`] as const,
    suspended: [
      t`Nobody is suspended`,
      t`A suspended member can be reinstated from here.`,
    ] as const,
  }[view];

  return (
    <Page
      title={t`Reports`}
      lead={t`What members have reported, and what the word list is holding.`}
    >
      <Chips<CaseView>
        label={t`Show`}
        value={view}
        onChange={setView}
        options={[
          ['waiting', t`To review`],
          ['hidden', t`Hidden`],
          ['suspended', t`Suspended`],
        ]}
      />
      <PagedList
        pages={pages}
        className="stack cases"
        empty={
          <Empty icon={CircleCheck} title={emptyTitle}>
            {emptyText}
          </Empty>
        }
      >
        {(item) => (
          <li key={item.targetType + item.targetId}>
            <CaseCard
              item={item}
              busy={decide.isPending}
              onDecide={(action) => decide.mutate({ id: newId(), action, item })}
            />
          </li>
        )}
      </PagedList>
      {view === 'suspended' && <LiftSuspension />}
    </Page>
  );
}
