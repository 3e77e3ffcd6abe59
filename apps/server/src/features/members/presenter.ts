import type { Member } from '@tidy/api';
import { avatarUrl, type MediaLink } from '../photos/index.ts';

export type MemberRow = Omit<Member, 'avatarUrl'> & { suspended: boolean };

/** The only columns of `users` that are read beside what a member did. */
export function memberJson(user: string): string {
  return `json_build_object('id', ${user}.id, 'displayName', ${user}.display_name,
    'avatarPhotoId', ${user}.avatar_photo_id, 'suspended', ${user}.suspended)`;
}

export function presentMember(row: MemberRow, link: MediaLink): Member {
  const { id, displayName, avatarPhotoId } = row;
  return { id, displayName, avatarPhotoId, avatarUrl: avatarUrl(row, link) };
}
