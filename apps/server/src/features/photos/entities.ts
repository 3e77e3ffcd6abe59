import type { PhotoPhase, Size } from '@tidy/domain';
import { EntitySchema } from 'typeorm';
import { belongsTo } from '../../db/columns.ts';

/** Where a photo of each purpose belongs. */
export interface Targets {
  /** `guestId` is who sends it, if that is not the journey's owner. */
  item: { journeyId: string; itemId: string; phase: PhotoPhase; takenAt: string; guestId?: string };
  farewell: { journeyId: string; farewellId: string; takenAt: string; guestId?: never };
  post: { usedBy: string | null; phase: PhotoPhase | null; copyOf?: string };
  content: Record<string, never>;
  avatar: { usedBy: string | null };
}

export type Purpose = keyof Targets;

export interface ImageFacts extends Size {
  /** Of the photo and its thumbnail together. */
  bytes: number;
  /** A ThumbHash in base64. */
  placeholder: string;
}

/** The row is made first, so that every file in the store has one. Its facts are 0 until stored. */
export interface Photo<Of extends Purpose = Purpose> extends ImageFacts {
  id: string;
  ownerId: string;
  purpose: Of;
  target: Targets[Of];
  key: string;
  state: 'awaited' | 'stored';
  requestedAt: Date;
}

/** The condition of a partial index. A query must repeat it word for word to use that index. */
export const IS_UNUSED = `target -> 'usedBy' = 'null'`;

export const Photos = new EntitySchema<Photo>({
  name: 'photos',
  columns: {
    id: { type: 'uuid', primary: true },
    ownerId: belongsTo('users', 'owner_id', 'photos_owner'),
    purpose: { type: 'text' },
    target: { type: 'jsonb' },
    key: { type: 'text' },
    state: { type: 'text' },
    width: { type: 'smallint' },
    height: { type: 'smallint' },
    bytes: { type: 'integer' },
    placeholder: { type: 'text' },
    requestedAt: { name: 'requested_at', type: 'timestamptz' },
  },
  uniques: [{ name: 'photos_key', columns: ['key'] }],
  indices: [
    { name: 'photos_by_owner', columns: ['ownerId'] },
    { name: 'photos_awaited', columns: ['requestedAt'], where: `state = 'awaited'` },
    { name: 'photos_unused', columns: ['requestedAt'], where: IS_UNUSED },
  ],
});
