import { openLive, type LiveEvent } from '@tidy/api/live';
import { onConnectivityChange } from '@/device/connectivity';
import { isVisible, onVisibilityChange } from '@/device/visibility';
import { serverUrl } from '@/platform/runtime/server-url';
import type { Journeys } from '../journeys';
import { hasGuests, type JourneyList } from '../storage/journey-list';

const hasCompany = ({ items, invitedUntil }: JourneyList): boolean =>
  items.some(hasGuests) || Date.parse(invitedUntil ?? '') > Date.now();

/** Keeps a live connection while the app is in view and there is someone to hear from. */
export function listen(journeys: Journeys, onListChanged: () => void): () => void {
  let hangUp: (() => void) | undefined;
  let lost = false;

  function onEvent(event: LiveEvent): void {
    lost = event.type === 'lost';
    if (lost) return;
    if (event.type !== 'moved') onListChanged();
    for (const { journeyId, syncNow } of journeys.held()) {
      if (event.type === 'moved' ? event.journeyId === journeyId : event.type === 'ready')
        syncNow();
    }
  }

  function close(): void {
    hangUp?.();
    hangUp = undefined;
  }

  function adjust(): void {
    if (!isVisible() || !hasCompany(journeys.list.getState())) close();
    else hangUp ??= openLive({ baseUrl: serverUrl, token: journeys.session.token, onEvent });
  }

  const stops = [
    close,
    journeys.list.subscribe(adjust),
    onVisibilityChange(adjust),
    // Reconnects at once, since the socket's own next try may be a minute away.
    onConnectivityChange(() => {
      if (lost) close();
      adjust();
    }),
  ];
  adjust();
  return () => stops.forEach((stop) => stop());
}
