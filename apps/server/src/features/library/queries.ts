import type { ContentDraft } from '@tidy/api';
import { statement } from '../../db/database.ts';
import { nextPage, type Position } from '../../db/paging.ts';
import type { Photo } from '../photos/index.ts';
import type { ContentRow } from './entities.ts';

/** One of the two copies, with its picture. `createdAt` is the time by which its list is ordered. */
export interface Copy {
  id: string;
  copy: ContentDraft;
  picture: Pick<Photo, 'id' | 'key' | 'width' | 'height' | 'placeholder'> | null;
  createdAt: Date;
}

export type DraftCopy = Copy &
  Pick<ContentRow, 'version' | 'publishedAt' | 'announced'> & { changed: boolean };

const copyColumns = (
  copy: string,
  time: string,
): string => `id, ${copy} AS copy, ${time} AS "createdAt", (
  SELECT json_build_object('id', id, 'key', key, 'width', width, 'height', height,
    'placeholder', placeholder)
  FROM photos WHERE id = (${copy} ->> 'imageId')::uuid) AS picture`;

const PUBLISHED = `SELECT ${copyColumns('published', 'published_at')}
  FROM content WHERE published_at <= $1`;

export const publishedById = statement<[now: Date, id: string], Copy>(`${PUBLISHED} AND id = $2`);

export const latestPublished = statement<[now: Date], Copy>(
  `${PUBLISHED} ORDER BY published_at DESC, id DESC LIMIT 1`,
);

export const publishedPage = statement<[now: Date, ...Position, kind: string | null], Copy>(`
  ${PUBLISHED} AND ($4::text IS NULL OR published ->> 'kind' = $4)
    AND ${nextPage('published_at', 'id', 'newest')}`);

const DRAFTS = `SELECT ${copyColumns('draft', 'updated_at')}, version, announced,
    published_at AS "publishedAt", (published <> draft) IS TRUE AS changed
  FROM content`;

export const draftById = statement<[id: string], DraftCopy>(`${DRAFTS} WHERE id = $1`);

export const draftsPage = statement<Position, DraftCopy>(
  `${DRAFTS} WHERE ${nextPage('updated_at', 'id', 'newest', 1)}`,
);
