import { t } from '@lingui/core/macro';
import type { ContentDraft, EditedContent } from '@tidy/api';
import type { CategoryKind } from '@tidy/domain';
import type { ReactNode } from 'react';
import { formatMoment } from '../../data/messages.ts';

export function kindName(kind: ContentDraft['kind']): string {
  return kind === 'news' ? t`News` : t`Article`;
}

export function categoryName(kind: CategoryKind): string {
  return {
    clothing: t`Clothing`,
    books: t`Books`,
    papers: t`Papers`,
    komono: t`Komono`,
    sentimental: t`Sentimental`,
  }[kind];
}

/** The small line above a title: "Article · Books". */
export function kicker({
  kind,
  categoryKind,
}: Pick<ContentDraft, 'kind' | 'categoryKind'>): string {
  return categoryKind ? `${kindName(kind)} · ${categoryName(categoryKind)}` : kindName(kind);
}

export function readingTime(minutes: number): string {
  return t`${minutes} min read`;
}

export function StatusBadges({
  item,
}: {
  item: Pick<EditedContent, 'status' | 'publishedAt' | 'changed'> | null;
}): ReactNode {
  if (!item?.publishedAt) return <span className="badge">{t`Draft`}</span>;
  const moment = formatMoment(item.publishedAt);
  return (
    <>
      <span className="badge good">
        {item.status === 'scheduled' ? t`Scheduled for ${moment}` : t`Published`}
      </span>
      {item.changed && <span className="badge waiting">{t`Changes not published`}</span>}
    </>
  );
}
