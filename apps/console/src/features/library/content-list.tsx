import { Trans, useLingui } from '@lingui/react/macro';
import { Newspaper, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { Link, useLocation } from 'wouter';
import { api } from '../../data/session.ts';
import { usePages } from '../../data/use-pages.ts';
import { Button } from '../../ui/button.tsx';
import { Empty, Notice, Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { kicker, readingTime, StatusBadges } from './labels.tsx';
import { useLocalCopies } from './local-copies.ts';
import './content.css';

export function ContentList({ editorId }: { editorId: string }): ReactNode {
  const { t } = useLingui();
  const [, navigate] = useLocation();
  const unsaved = useLocalCopies().copies.filter((copy) => copy.editorId === editorId);
  // The key changes when a draft has been saved, so that the list shows it.
  const pages = usePages(['library', String(unsaved.length)], (query) =>
    api('GET /api/editor/content', { query }),
  );
  return (
    <Page
      title={t`Library`}
      lead={t`Articles and news that members read in the app.`}
      actions={
        <Button look="primary" icon={Plus} onClick={() => navigate(`/content/${newId()}`)}>
          <Trans>New draft</Trans>
        </Button>
      }
    >
      {unsaved.length > 0 && (
        <Notice>
          <p>
            <Trans>This writing is so far only in this browser. Open it to save it.</Trans>
          </p>
          {unsaved.map(({ id, writer, draft }) => (
            <Link key={writer} href={`/content/${id}`}>
              {draft.title || t`Untitled`}
            </Link>
          ))}
        </Notice>
      )}
      <PagedList
        pages={pages}
        empty={
          <Empty icon={Newspaper} title={t`Nothing written yet`}>
            <Trans>Begin with a new draft.</Trans>
          </Empty>
        }
      >
        {(item) => (
          <li key={item.id} className="entry">
            {item.image ? (
              <img className="thumbnail" src={item.image.thumbnailUrl} alt="" />
            ) : (
              <div className="thumbnail">
                <Newspaper />
              </div>
            )}
            <div className="grow">
              <Link className="heading" href={`/content/${item.id}`}>
                {item.title || t`Untitled`}
              </Link>
              <div className="row">
                <p className="small">
                  {kicker(item)} · {readingTime(item.readingMinutes)}
                </p>
                <StatusBadges item={item} />
              </div>
            </div>
          </li>
        )}
      </PagedList>
    </Page>
  );
}
