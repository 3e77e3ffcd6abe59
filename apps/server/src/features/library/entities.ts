import type { ContentDraft } from '@tidy/api';
import { EntitySchema } from 'typeorm';

/** Editors work on the draft. Members read the copy of it that was last published. */
export interface ContentRow {
  id: string;
  draft: ContentDraft;
  /** Counts the draft's saves. */
  version: number;
  published: ContentDraft | null;
  /** Null for a draft, and in the future for what is scheduled. */
  publishedAt: Date | null;
  /** Members have been notified of it, which happens once and only for news. */
  announced: boolean;
  updatedAt: Date;
}

export const Content = new EntitySchema<ContentRow>({
  name: 'content',
  columns: {
    id: { type: 'uuid', primary: true },
    draft: { type: 'jsonb' },
    version: { type: 'integer' },
    published: { type: 'jsonb', nullable: true },
    publishedAt: { name: 'published_at', type: 'timestamptz', precision: 3, nullable: true },
    announced: { type: 'boolean' },
    updatedAt: { name: 'updated_at', type: 'timestamptz', precision: 3 },
  },
  indices: [
    { name: 'content_by_time', columns: ['publishedAt', 'id'] },
    { name: 'content_by_edit', columns: ['updatedAt', 'id'] },
    // This index is on an expression, which typeorm cannot describe, so a migration makes it.
    { name: 'content_by_picture', columns: ['published'], synchronize: false },
  ],
});

/**
 * Records which starter content was added, so that it does not come back after editors delete it.
 */
export const Seeds = new EntitySchema<{ name: string }>({
  name: 'seeds',
  columns: { name: { type: 'text', primary: true } },
});
