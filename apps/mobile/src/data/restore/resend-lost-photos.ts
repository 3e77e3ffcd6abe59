import type { Replica } from '@tidy/sync/device';
import type { DevicePhotos } from '../photos/device-photos';
import { sendAgain } from './carry-work';

/** Queues the photos that a restored server lacks, since sync sends no files. Safe to repeat. */
export async function resendLostPhotos(photos: DevicePhotos, replica: Replica): Promise<void> {
  for (const { id, fields } of replica.lostPhotos()) {
    await sendAgain(photos, { id, ...fields });
    await replica.forgetLostPhoto(id);
  }
}
