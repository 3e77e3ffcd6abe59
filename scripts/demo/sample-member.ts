import { randomUUID } from 'node:crypto';
import type { RouteRequest } from '@tidy/api';
import {
  addDays,
  DAY_MS,
  itemsOf,
  localDay,
  markAllDone,
  PHOTO_PHASES,
  tickItem,
  type CategoryKind,
  type Edit,
} from '@tidy/domain';
import { createMember, upload, type Member } from '../harness/member.ts';
import type { RunningServer } from '../harness/running-server.ts';
import type { Role } from './cast.ts';
import { drawAvatar, drawPicture, type Scene } from './pictures.ts';

export async function createSampleMember(
  server: RunningServer,
  role: Role,
  now: Date,
  email?: string,
): Promise<Member> {
  const member = await createMember(server, {
    email,
    displayName: role.name,
    startDate: addDays(localDay(now), -role.daysIn),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const bio = `${role.about} A made-up member of the sample community.`;
  const avatarPhotoId = randomUUID();
  await upload(member, { id: avatarPhotoId, purpose: 'avatar' }, await drawAvatar(role.color));
  await member.api('PATCH /api/me', {
    body: { bio, avatarPhotoId, idealLifeGoal: role.idealLife, rulesAccepted: true },
  });

  const [whole, items] = role.progress;
  const { categories } = await member.journey();
  for (const [position, category] of categories.slice(0, whole).entries()) {
    const daysAgo = role.daysIn - (position + 1) * 6;
    const then = new Date(now.getTime() - daysAgo * DAY_MS);
    const dated: Edit = {
      type: 'category',
      id: category.id,
      set: { completedAt: then.toISOString() },
    };
    await member.edit([...markAllDone(category, then), dated]);
  }
  const open = categories.slice(whole).flatMap(itemsOf);
  await member.edit(open.slice(0, items).flatMap((item) => tickItem(item, now)));
  return member;
}

/** Puts a before and an after picture on a category's first item, and returns their ids. */
export async function addPair(member: Member, kind: CategoryKind, scene: Scene): Promise<string[]> {
  const [item] = itemsOf(await member.category(kind));
  if (!item) throw new Error(`There is no item in ${kind}.`);
  const ids: string[] = [];
  for (const phase of PHOTO_PHASES) {
    const id = randomUUID();
    await upload(
      member,
      { id, purpose: 'item', itemId: item.id, phase },
      await drawPicture(scene, phase),
    );
    ids.push(id);
  }
  return ids;
}

export async function post(
  author: Member,
  body: Omit<RouteRequest<'POST /api/posts'>['body'], 'id'>,
): Promise<string> {
  return (await author.api('POST /api/posts', { body: { id: randomUUID(), ...body } })).id;
}

export async function comment(author: Member, id: string, text: string): Promise<void> {
  await author.api('POST /api/posts/:id/comments', {
    params: { id },
    body: { id: randomUUID(), text },
  });
}

export async function encourage(id: string, members: readonly Member[]): Promise<void> {
  for (const { api } of members) await api('PUT /api/posts/:id/encouragement', { params: { id } });
}

export async function follow(member: Member, others: readonly Member[]): Promise<void> {
  for (const { id } of others) await member.api('PUT /api/users/:id/follow', { params: { id } });
}
