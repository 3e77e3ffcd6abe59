import { ApiError } from '@tidy/api';
import { mayPhotograph, type Role } from '@tidy/domain';
import type { Sql } from '../../db/database.ts';
import { requireMembership, type Membership } from '../journeys/index.ts';
import type { JourneyPurpose } from './journey-entries.ts';
import type { Placement } from './purposes.ts';

export function requirePhotographer({ role }: Membership): Role {
  if (mayPhotograph(role)) return role;
  throw new ApiError('forbidden', 'You only watch this journey, and cannot add photos.');
}

/** Asked again when the bytes arrive, since an upload's URL may outlast a guest's right. */
export async function sendersRole(
  sql: Sql,
  { target: { guestId, journeyId } }: Placement<JourneyPurpose>,
): Promise<Role> {
  return guestId ? requirePhotographer(await requireMembership(sql, guestId, journeyId)) : 'owner';
}
