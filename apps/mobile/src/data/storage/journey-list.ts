import type { JourneySummary } from '@tidy/api';
import { accountStore } from './account-store';
import { storedJson, type StoredJson } from './stored-json';

/** What a device remembers of an account's journeys, apart from their content. */
export interface JourneyList {
  readonly items: readonly JourneySummary[];
  /** The journey on the screen. Null means the user's own current journey. */
  readonly shownId: string | null;
  /**
   * The names of owners whose journeys were removed from this device. Each stays until the user has
   * read the notice.
   */
  readonly lostHosts: readonly string[];
  /** When the last invitation that was made here expires. Until then someone may join. */
  readonly invitedUntil: string | null;
}

export const NO_LIST: JourneyList = { items: [], shownId: null, lostHosts: [], invitedUntil: null };

export const summaryIn = ({ items }: JourneyList, journeyId: string): JourneySummary | undefined =>
  items.find(({ id }) => id === journeyId);

/** The change that takes a journey off the list, and off the screen if it is shown. */
export function unlisting(
  { items, shownId }: JourneyList,
  journeyId: string,
): Partial<JourneyList> {
  return {
    items: items.filter(({ id }) => id !== journeyId),
    ...(shownId === journeyId && { shownId: null }),
  };
}

export const hasGuests = (summary: JourneySummary | undefined): boolean =>
  summary !== undefined && summary.guests.length > 0;

export const storedJourneyList = (userId: string): StoredJson<JourneyList> =>
  storedJson(accountStore(userId), 'journeys');
