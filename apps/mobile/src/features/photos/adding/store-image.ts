import type { Size } from '@tidy/domain';
import { keepImage } from '@/data/photos';
import type { ChosenImage } from '@/platform/images/chosen-image';
import { newId } from '@/platform/runtime/ids';
import type { FileStore } from '@/platform/storage/file-store';
import { explainProblem } from '../photo-words';
import { prepareImage } from './prepare-image';

/** Keeps a chosen file on the device for a draft, or gives in words why it could not. */
export async function storeImage(
  files: FileStore,
  chosen: ChosenImage,
): Promise<(Size & { id: string }) | string> {
  const image = await prepareImage(chosen);
  if (typeof image === 'string') return explainProblem(image);
  const id = newId();
  return keepImage(files, id, image).then(
    () => ({ id, width: image.width, height: image.height }),
    () => explainProblem('device_full'),
  );
}
