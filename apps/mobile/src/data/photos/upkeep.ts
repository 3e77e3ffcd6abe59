import { sendImage } from '@tidy/api';
import { onConnectivityChange } from '@/device/connectivity';
import { isVisible, onVisibilityChange } from '@/device/visibility';
import type { Connection } from '../journeys';
import { notingReach } from '../reach';
import { resendLostPhotos } from '../restore/resend-lost-photos';
import type { DevicePhotos } from './device-photos';
import { readImage } from './image-files';
import type { QueuedPhoto } from './queue';
import { sweepFiles } from './sweep';
import { markOrphans, runUploads } from './uploader';

async function upload({ api, files }: DevicePhotos, photo: QueuedPhoto): Promise<void> {
  const { id, itemId, phase, farewellId, takenAt } = photo;
  const jpeg = await readImage(files, id, 'full');
  const body =
    farewellId === undefined
      ? ({ id, purpose: 'item', itemId, phase, takenAt } as const)
      : ({ id, purpose: 'farewell', farewellId, takenAt } as const);
  const { url } = await api('POST /api/uploads', { body });
  await notingReach(sendImage(url, jpeg));
}

/**
 * Uploads photos and removes unused files whenever something changes or falls due. Returns the
 * function that stops it.
 */
export function startPhotoUpkeep(photos: DevicePhotos, { state }: Connection): () => void {
  const { queue } = photos;
  const { replica } = state.getState();
  if (!replica) throw new Error('Photos can be kept up only beneath JourneyGate.');
  let timer: ReturnType<typeof setTimeout> | undefined;
  let phase: 'idle' | 'running' | 'asked' | 'stopped' = 'idle';

  const run = async (): Promise<void> => {
    phase = 'running';
    await resendLostPhotos(photos, replica).catch(console.warn);
    const next = await runUploads({
      queue,
      journey: () => replica.snapshot().journey,
      sync: () => (phase === 'stopped' ? Promise.reject(new Error('Stopped.')) : replica.sync()),
      edit: replica.edit,
      send: (photo) => upload(photos, photo),
      now: Date.now,
    });
    finish(next);
  };

  function finish(next: number | null): void {
    if (phase === 'stopped') return;
    const at = phase === 'asked' ? 0 : next;
    phase = 'idle';
    if (at !== null) runIn(at - Date.now());
  }

  function runIn(delay: number): void {
    clearTimeout(timer);
    // Android stops every timer when the app leaves the screen, so what is due starts without one.
    if (delay <= 0 && !isVisible()) void run();
    else timer = setTimeout(() => void run(), Math.max(0, delay));
  }

  const hasWork = (): boolean => queue.state.getState().length + replica.lostPhotos().length > 0;

  function wake(): void {
    if (phase === 'running') phase = 'asked';
    else if (phase === 'idle' && hasWork()) runIn(0);
  }

  const wakeAndSweep = (): void => {
    wake();
    const { journey } = state.getState();
    // A sweep begun on leaving freezes in WebKit's back/forward cache, and blocks later writes.
    if (journey && isVisible())
      sweepFiles(photos, replica.records(), Date.now()).catch(console.warn);
  };

  const stops = [
    queue.state.subscribe(wake),
    onConnectivityChange(wake),
    onVisibilityChange(wakeAndSweep),
    state.subscribe(({ journey, obstacle, waiting }, before) => {
      if (journey && before.journey && journey !== before.journey) {
        // Waiting changes mean that the edit was made on this device, since a pull leaves none.
        markOrphans(queue, before.journey, journey, waiting > 0, Date.now());
      }
      if (journey !== before.journey || obstacle !== before.obstacle) wake();
    }),
  ];
  wakeAndSweep();

  return () => {
    phase = 'stopped';
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
