import type { Member } from '@tidy/api';
import type { Context } from '../../../context.ts';
import type { BaseRequest } from '../../../http/handlers.ts';
import { avatarUrl, mediaLinks, type MediaLink } from '../../photos/index.ts';

/**
 * It holds the address only to recognise editors. Always reply through `presentMember`, which drops
 * it.
 */
export type MemberRow = Omit<Member, 'avatarUrl' | 'editor'> & {
  email: string;
  suspended: boolean;
};

/** SQL for a `MemberRow`, given the alias of a row of `users`. */
export function memberJson(user: string): string {
  return `json_build_object('id', ${user}.id, 'displayName', ${user}.display_name,
    'avatarPhotoId', ${user}.avatar_photo_id, 'suspended', ${user}.suspended,
    'email', ${user}.email)`;
}

/** What it takes to show members, and what they wrote, in the reply to one request. */
export interface Presenting {
  link: MediaLink;
  editorEmails: string[];
}

export function presentingFor(
  { settings, urlSigningKey }: Context,
  request: BaseRequest,
): Presenting {
  return { link: mediaLinks(urlSigningKey, request), editorEmails: settings.editorEmails };
}

export function presentMember(row: MemberRow, { link, editorEmails }: Presenting): Member {
  const { id, displayName, avatarPhotoId, email } = row;
  const member = { id, displayName, avatarPhotoId, avatarUrl: avatarUrl(row, link) };
  return editorEmails.includes(email) ? { ...member, editor: true } : member;
}
