import type { RouteInput } from '@tidy/api';
import type { Sql } from '../../db/database.ts';
import type { Photo, Purpose } from './entities.ts';

export type UploadRequest = RouteInput<'POST /api/uploads'>['body'];

export type Placement<Of extends Purpose = Purpose> = Pick<
  Photo<Of>,
  'id' | 'ownerId' | 'purpose' | 'target' | 'key'
>;

/** All that differs between one purpose of a photo and another. */
export interface PurposeRules<Of extends Purpose> {
  /** Decides whose the photo will be and where it goes, or refuses the user. */
  place(
    userId: string,
    request: Extract<UploadRequest, { purpose: Of }>,
    now: number,
  ): Promise<Placement<Of>>;
  /** Refuses what `attach` would refuse as things stand, before any work is spent on it. */
  requireRoom(placement: Placement<Of>, now: number): Promise<void>;
  /** Puts the photo in its place, and keeps the owner's other uploads waiting until `tx` ends. */
  attach(tx: Sql, photo: Photo<Of>, now: number): Promise<void>;
  /** A suspension hides a post's photo or an avatar from its owner too, unless they ask `asOwner`. */
  isVisible(photo: Photo<Of>, userId: string, asOwner?: boolean): Promise<boolean>;
}

export type Purposes = { [Of in Purpose]: PurposeRules<Of> };

export function rulesOf<Of extends Purpose>(
  purposes: Purposes,
  { purpose }: { purpose: Of },
): PurposeRules<Of> {
  return purposes[purpose];
}
