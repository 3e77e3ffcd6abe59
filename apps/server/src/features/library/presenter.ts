import type { ContentSummary, EditedContentSummary } from '@tidy/api';
import { readingMinutes } from '@tidy/domain';
import { presentPhoto, type MediaLink } from '../photos/index.ts';
import type { Copy, DraftCopy } from './queries.ts';

export function presentSummary(
  { id, copy, picture, createdAt }: Copy,
  link: MediaLink,
): ContentSummary {
  return {
    id,
    kind: copy.kind,
    categoryKind: copy.categoryKind,
    title: copy.title,
    readingMinutes: readingMinutes(copy.bodyMarkdown),
    image: picture && {
      ...presentPhoto(picture, link),
      id: picture.id,
      placeholder: picture.placeholder,
      description: copy.imageDescription,
    },
    publishedAt: createdAt.toISOString(),
  };
}

export function presentForEditors(
  row: DraftCopy,
  link: MediaLink,
  now: number,
): EditedContentSummary {
  const { publishedAt, changed, announced } = row;
  const whenPublished = publishedAt && (publishedAt.getTime() > now ? 'scheduled' : 'published');
  return {
    ...presentSummary(row, link),
    status: whenPublished ?? 'draft',
    changed,
    announced,
    publishedAt: publishedAt?.toISOString() ?? null,
    updatedAt: row.createdAt.toISOString(),
  };
}
