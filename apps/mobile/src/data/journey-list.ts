import type { JourneySummary } from '@tidy/api';
import { accountStore } from './account-store';
import { storedJson, type StoredJson } from './stored-json';

/** What a device remembers of an account's journeys, apart from their content. */
export interface JourneyList {
  readonly items: readonly JourneySummary[];
  /** Null stands for the user's own current one. */
  readonly shownId: string | null;
  /** The owners of journeys that were taken off this device, until the user has read that. */
  readonly lostHosts: readonly string[];
  /** When the last invitation that was made here expires. Until then someone may join. */
  readonly invitedUntil: string | null;
}

export const NO_LIST: JourneyList = { items: [], shownId: null, lostHosts: [], invitedUntil: null };

export const summaryIn = ({ items }: JourneyList, journeyId: string): JourneySummary | undefined =>
  items.find(({ id }) => id === journeyId);

export const hasGuests = (summary: JourneySummary | undefined): boolean =>
  summary !== undefined && summary.guests.length > 0;

export const storedJourneyList = (userId: string): StoredJson<JourneyList> =>
  storedJson(accountStore(userId), 'journeys');
