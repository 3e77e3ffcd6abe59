import { randomUUID } from 'node:crypto';
import { ApiError, type RouteReply } from '@tidy/api';
import {
  INVITATION_DAYS,
  MAX_GUESTS,
  MAX_JOINED_JOURNEYS,
  MAX_OPEN_INVITATIONS,
  type GuestRole,
} from '@tidy/domain';
import { LessThanOrEqual, MoreThan } from 'typeorm';
import { statement, type Sql } from '../../db/database.ts';
import { DAY } from '../../durations.ts';
import { hashToken, newToken } from '../../keys/tokens.ts';
import { lockAccount } from '../accounts/index.ts';
import { findMembership, Guests, Journeys, lockHead, requireOwner } from '../journeys/index.ts';
import { notify } from '../notifications/index.ts';
import { removeGuestTombstone } from '../tombstones/index.ts';
import { Invitations, type Invitation } from './entities.ts';
import type { Guest } from './guests.ts';

type Preview = RouteReply<'POST /api/invitations/preview'>;

const previewOf = statement<
  [tokenHash: string, now: Date],
  Omit<Preview, 'expiresAt'> & { expiresAt: Date }
>(`
  SELECT display_name AS "ownerName", name AS "journeyName", role, expires_at AS "expiresAt"
  FROM invitations JOIN journeys ON journeys.id = journey_id JOIN users ON users.id = owner_id
  WHERE token_hash = $1 AND expires_at > $2 AND NOT spent`);

const deleteOwn = statement<[id: string, ownerId: string]>(`
  DELETE FROM invitations USING journeys
  WHERE invitations.id = $1 AND NOT spent AND journeys.id = journey_id AND owner_id = $2
  RETURNING journey_id`);

async function notifyOwner(tx: Sql, guest: Guest, joinedAs: GuestRole, now: number): Promise<void> {
  const { journeyId, userId: actorId } = guest;
  const { ownerId } = await tx.manager.findOneByOrFail(Journeys, { id: journeyId });
  await notify(tx, [
    {
      kind: 'joined',
      userId: ownerId,
      topic: `${journeyId} ${actorId}`,
      actorId,
      payload: { journeyId, joinedAs },
      createdAt: new Date(now),
    },
  ]);
}

function linkExpired(): ApiError {
  const message = 'This invitation has expired, or was used or withdrawn. Ask for a new one.';
  return new ApiError('link_expired', message, 'token');
}

async function requireRoomForGuest(tx: Sql, journeyId: string): Promise<void> {
  if ((await tx.manager.countBy(Guests, { journeyId })) < MAX_GUESTS) return;
  throw new ApiError('no_room', `A journey has up to ${MAX_GUESTS} people beside its owner.`);
}

export function openInvitations(sql: Sql, journeyId: string, now: number): Promise<Invitation[]> {
  return sql.manager.find(Invitations, {
    where: { journeyId, spent: false, expiresAt: MoreThan(new Date(now)) },
    order: { expiresAt: 'DESC', id: 'ASC' },
  });
}

/** Gives the token, of which only the hash is kept. */
export async function invite(
  tx: Sql,
  ownerId: string,
  { journeyId, role }: Pick<Invitation, 'journeyId' | 'role'>,
  now: number,
): Promise<{ invitation: Invitation; token: string }> {
  await lockAccount(tx, ownerId);
  await requireOwner(tx, ownerId, journeyId);
  await requireRoomForGuest(tx, journeyId);
  if ((await openInvitations(tx, journeyId, now)).length >= MAX_OPEN_INVITATIONS) {
    const message = `A journey has up to ${MAX_OPEN_INVITATIONS} open invitations. Revoke one first.`;
    throw new ApiError('no_room', message);
  }
  const token = newToken();
  const invitation = {
    id: randomUUID(),
    journeyId,
    role,
    tokenHash: hashToken(token),
    spent: false,
    expiresAt: new Date(now + INVITATION_DAYS * DAY),
  };
  await tx.manager.insert(Invitations, invitation);
  return { invitation, token };
}

export async function revokeInvitation(sql: Sql, ownerId: string, id: string): Promise<void> {
  if ((await deleteOwn(sql, id, ownerId)).length > 0) return;
  throw new ApiError('not_found', 'You have no open invitation with that id.');
}

export async function previewInvitation(sql: Sql, token: string, now: number): Promise<Preview> {
  const [preview] = await previewOf(sql, hashToken(token), new Date(now));
  if (!preview) throw linkExpired();
  return { ...preview, expiresAt: preview.expiresAt.toISOString() };
}

/** Finds spent invitations too. */
function findInvitation(sql: Sql, token: string, now: number): Promise<Invitation | null> {
  return sql.manager.findOneBy(Invitations, {
    tokenHash: hashToken(token),
    expiresAt: MoreThan(new Date(now)),
  });
}

/** The id of the invitation's journey, if the user belongs to it. */
export async function alreadyJoined(
  sql: Sql,
  userId: string,
  token: string,
  now: number,
): Promise<string | undefined> {
  const invitation = await findInvitation(sql, token, now);
  if (!invitation) return undefined;
  return (await findMembership(sql, userId, invitation.journeyId))?.journey.id;
}

async function addGuest(tx: Sql, guest: Guest, role: GuestRole, now: number): Promise<void> {
  await requireRoomForGuest(tx, guest.journeyId);
  if ((await tx.manager.countBy(Guests, { userId: guest.userId })) >= MAX_JOINED_JOURNEYS) {
    const message = `You can join up to ${MAX_JOINED_JOURNEYS} journeys. Leave one first.`;
    throw new ApiError('quota_exceeded', message);
  }
  await tx.manager.insert(Guests, { ...guest, role, createdAt: new Date(now) });
  await removeGuestTombstone(tx, guest);
}

/** Gives the journey's id. A refusal rolls `tx` back, so it leaves the invitation unspent. */
export async function acceptInvitation(
  tx: Sql,
  userId: string,
  token: string,
  now: number,
): Promise<string> {
  const { onboarded } = await lockAccount(tx, userId);
  const invitation = await findInvitation(tx, token, now);
  if (!invitation) throw linkExpired();
  const { id, journeyId, role } = invitation;
  const member = await findMembership(tx, userId, journeyId);
  // A helper whom the owner made a watcher must not get back by the link that they came in with.
  const promotes = member?.role === 'watcher' && role === 'helper' && !invitation.spent;
  if (member && !promotes) return journeyId;

  await lockHead(tx, journeyId);
  const { affected } = await tx.manager.update(Invitations, { id, spent: false }, { spent: true });
  if (!affected) throw linkExpired();
  if (!onboarded) throw new ApiError('not_onboarded', 'Choose a name before you join a journey.');
  if (!member) await addGuest(tx, { journeyId, userId }, role, now);
  else await tx.manager.update(Guests, { journeyId, userId }, { role });
  await notifyOwner(tx, { journeyId, userId }, role, now);
  return journeyId;
}

export async function purgeInvitations(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(Invitations, { expiresAt: LessThanOrEqual(new Date(now)) });
}
