import { onConnectivityChange } from '@/device/connectivity';
import { isVisible, onVisibilityChange } from '@/device/visibility';
import type { Connection, Journeys } from '../journeys';
import { devicePhotos } from '../photos/device-photos';
import { startPhotoUpkeep } from '../photos/upkeep';
import { recoverJourneys } from '../restore/recover-journeys';
import { summaryIn } from '../storage/journey-list';
import { clearJourney } from './clear-journey';
import { listen } from './listen';
import { followOtherTabs } from './other-tabs';
import { refreshList } from './refresh-list';

function noticeRemoval(journeys: Journeys, { journeyId, state }: Connection): () => void {
  function clear(): void {
    const list = journeys.list.getState();
    const host = summaryIn(list, journeyId)?.owner.displayName;
    if (host !== undefined) journeys.change({ lostHosts: [...list.lostHosts, host] });
    clearJourney(journeys, journeyId).catch(console.warn);
  }
  if (state.getState().left) clear();
  return state.subscribe(({ left }, before) => left && !before.left && clear());
}

/** A journey that is not shown syncs and uploads only for as long as it has something to send. */
function sendUnsent(journeys: Journeys, connection: Connection): () => void {
  const photos = devicePhotos(journeys.session, connection);
  let stopSync: (() => void) | undefined;
  let stopUploads: (() => void) | undefined;

  function rest(): void {
    stopSync?.();
    stopUploads?.();
    stopSync = stopUploads = undefined;
  }

  function adjust(): void {
    const { replica, waiting, left } = connection.state.getState();
    const unsent = waiting + photos.queue.state.getState().length;
    if (left || (replica && unsent + replica.lostPhotos().length === 0)) return rest();
    stopSync ??= connection.start();
    if (replica) stopUploads ??= startPhotoUpkeep(photos, connection);
  }

  const stops = [connection.state.subscribe(adjust), photos.queue.state.subscribe(adjust), rest];
  adjust();
  return () => stops.forEach((stop) => stop());
}

const caughtUp = new WeakSet<Connection>();

/** Only a sync tells a journey that the server was restored, and so lacks some of its work. */
async function catchUp(connection: Connection): Promise<void> {
  if (caughtUp.has(connection)) return;
  await (await connection.load()).sync();
  caughtUp.add(connection);
}

/** Looks after the list of journeys and those that are not shown. Gives the function that stops it. */
export function startJourneysUpkeep(journeys: Journeys, shown: Connection): () => void {
  const watched = new Map<Connection, (() => void)[]>();

  function watchHeld(): void {
    const held = journeys.held();
    for (const [connection, stops] of watched) {
      if (!held.includes(connection)) stops.splice(0).forEach((stop) => stop());
    }
    for (const connection of held) {
      if (watched.has(connection)) continue;
      const stops: (() => void)[] = [];
      // This comes first, because a removal changes the list, which calls this function again.
      watched.set(connection, stops);
      stops.push(noticeRemoval(journeys, connection));
      if (connection !== shown) stops.push(sendUnsent(journeys, connection));
    }
  }

  // It is asked again at the next chance, so a failure needs no telling.
  function refresh(): void {
    if (isVisible()) {
      refreshList(journeys)
        .then((unlisted) => recoverJourneys(journeys, unlisted))
        .catch(() => {});
    }
    watchHeld();
    for (const each of journeys.held()) if (each !== shown) catchUp(each).catch(() => {});
  }

  const stops = [
    journeys.list.subscribe(watchHeld),
    listen(journeys, refresh),
    followOtherTabs(journeys),
    onVisibilityChange(refresh),
    onConnectivityChange(refresh),
    // A refused change may mean that the user's role is no longer the one known here.
    shown.state.subscribe(({ failedChanges }, before) => {
      if (failedChanges.length > before.failedChanges.length) refresh();
    }),
  ];
  refresh();
  return () => [...stops, ...[...watched.values()].flat()].forEach((stop) => stop());
}
