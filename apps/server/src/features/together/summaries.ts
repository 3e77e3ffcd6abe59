import type { JourneySummary, Member } from '@tidy/api';
import { CATEGORY_KINDS, percentDone, type GuestRole, type Role } from '@tidy/domain';
import { statement, type Sql } from '../../db/database.ts';
import {
  memberJson,
  presentMember,
  type MemberRow,
  type Presenting,
} from '../community/members/index.ts';
import { journeysOfSql, noSuchJourney } from '../journeys/index.ts';

interface SummaryRow {
  id: string;
  name: string | null;
  role: Role;
  owner: MemberRow;
  guests: { member: MemberRow; role: GuestRole; joinedAt: string }[];
  completedCount: number;
  createdAt: Date;
  endedAt: Date | null;
  dormant: boolean;
}

const summaryRows = statement<[userId: string], SummaryRow>(`
  SELECT journey.id, journey.name, journey.role, journey.created_at AS "createdAt",
    journey.ended_at AS "endedAt", cardinality(journey.completed) AS "completedCount",
    journey.agenda = '[]' AND NOT journey.agenda_stale AND NOT EXISTS (SELECT FROM journey_records
      WHERE journey_id = journey.id AND written_at > journey.created_at) AS dormant,
    (SELECT ${memberJson('users')} FROM users WHERE id = journey.owner_id) AS owner,
    (SELECT coalesce(json_agg(json_build_object('member', ${memberJson('users')},
        'role', guests.role, 'joinedAt', guests.created_at) ORDER BY guests.created_at, users.id), '[]')
      FROM guests JOIN users ON users.id = user_id WHERE journey_id = journey.id) AS guests
  FROM ${journeysOfSql('$1')} journey
  ORDER BY journey.ended_at DESC NULLS FIRST, journey.role <> 'owner', journey.created_at, journey.id`);

export async function summariesFor(
  sql: Sql,
  userId: string,
  presenting: Presenting,
): Promise<JourneySummary[]> {
  // A suspended member's avatar is served only at URLs that are meant for them alone.
  const present = (member: MemberRow): Member =>
    presentMember(
      member.suspended && member.id !== userId ? { ...member, avatarPhotoId: null } : member,
      presenting,
    );
  return (await summaryRows(sql, userId)).map((row) => ({
    id: row.id,
    name: row.name,
    role: row.role,
    owner: present(row.owner),
    guests: row.guests.map(({ member, role, joinedAt }) => ({
      ...present(member),
      role,
      joinedAt: new Date(joinedAt).toISOString(),
    })),
    overallPercent: percentDone(row.completedCount, CATEGORY_KINDS.length),
    createdAt: row.createdAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    ...(row.dormant && { dormant: true }),
  }));
}

export async function summaryFor(
  sql: Sql,
  userId: string,
  journeyId: string,
  presenting: Presenting,
): Promise<JourneySummary> {
  const summary = (await summariesFor(sql, userId, presenting)).find(({ id }) => id === journeyId);
  if (!summary) throw noSuchJourney();
  return summary;
}
