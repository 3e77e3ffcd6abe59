import type { JourneySummary, Member } from '@tidy/api';
import { mayDelete, type Role } from '@tidy/domain';
import { useMemo } from 'react';
import { useSession } from '../session';
import { hasGuests, summaryIn } from '../storage/journey-list';
import { useConnection, useJourneyList } from './provider';
import { RIGHTS, type Rights } from './rights';

/** Missing until the server has listed the journey to this device. */
export function useJourneySummary(): JourneySummary | undefined {
  const { journeyId } = useConnection();
  return useJourneyList((list) => summaryIn(list, journeyId));
}

export function useRole(): Role {
  const { journeyId } = useConnection();
  const listed = useJourneyList((list) => summaryIn(list, journeyId)?.role);
  return useSession()?.user.journeyId === journeyId ? 'owner' : (listed ?? 'watcher');
}

export const useMay = (): Rights => RIGHTS[useRole()];

/** Whether the user may delete a photo or a sitting. */
export function useMayDelete(): (thing: { addedBy?: string }) => boolean {
  const role = useRole();
  const userId = useSession()?.user.id ?? null;
  return ({ addedBy }) => mayDelete(role, userId, addedBy);
}

/** The owner and the guests. Undefined for someone who tidies alone. */
export function usePeople(): readonly Member[] | undefined {
  const { journeyId } = useConnection();
  const shared = useJourneyList((list) => {
    const summary = summaryIn(list, journeyId);
    return hasGuests(summary) ? summary : undefined;
  });
  return useMemo(() => shared && [shared.owner, ...shared.guests], [shared]);
}
