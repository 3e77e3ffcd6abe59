import { findItem } from '@tidy/domain';
import type { Journeys } from '../journeys';
import { refreshList } from './refresh-list';

/** Shows the user's journey that has this item, if any does. It asks the server only as a last resort. */
export async function showJourneyOfItem(journeys: Journeys, itemId: string): Promise<void> {
  async function shows(journeyId: string, fresh: boolean): Promise<boolean> {
    const replica = await journeys.connection(journeyId).load();
    if (fresh) await replica.sync();
    const { journey } = replica.snapshot();
    if (!journey || !findItem(journey, itemId)) return false;
    await journeys.show(journeyId);
    return true;
  }

  for (const { journeyId } of journeys.held()) {
    if (await shows(journeyId, false).catch(() => false)) return;
  }
  await refreshList(journeys);
  for (const { id } of journeys.list.getState().items) {
    if (await shows(id, true).catch(() => false)) return;
  }
}
