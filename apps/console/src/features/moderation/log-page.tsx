import { Trans, useLingui } from '@lingui/react/macro';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatMoment } from '../../data/messages.ts';
import { api } from '../../data/session.ts';
import { usePages } from '../../data/use-pages.ts';
import { Empty, Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { actionName, targetTitle } from './labels.ts';

export function LogPage(): ReactNode {
  const { t } = useLingui();
  const pages = usePages(['log'], (query) => api('GET /api/editor/log', { query }));
  return (
    <Page title={t`Log`} lead={t`Which editor decided what, newest first.`}>
      <PagedList
        pages={pages}
        empty={
          <Empty icon={ScrollText} title={t`Nothing yet`}>
            <Trans>Decisions and changes to the word list are noted here.</Trans>
          </Empty>
        }
      >
        {({ id, action, targetType, memberName, excerpt, editorEmail, undone, createdAt }) => (
          <li key={id}>
            <p>
              <strong>{actionName(action)}</strong>
              {targetType && ` · ${targetTitle(targetType, memberName ?? t`a former member`)}`}{' '}
              {undone && (
                <span className="badge">
                  <Trans>Undone</Trans>
                </span>
              )}
            </p>
            <p>{excerpt}</p>
            <p className="small">
              {action === 'suspend_again' ? t`Automatic` : (editorEmail ?? t`A former editor`)} ·{' '}
              {formatMoment(createdAt)}
            </p>
          </li>
        )}
      </PagedList>
    </Page>
  );
}
