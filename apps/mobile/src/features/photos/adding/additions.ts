import { MAX_PHOTOS_PER_PHASE, type PhotoPhase } from '@tidy/domain';
import { createStore, type StoreApi } from 'zustand';
import { keepImage, type DevicePhotos } from '@/data/photos';
import type { ChosenImage, RenderedImage } from '@/platform/images/chosen-image';
import { releaseImage } from '@/platform/images/image-picker';
import { newId } from '@/platform/runtime/ids';
import { prepareImage, type ImageProblem } from './prepare-image';

export interface Place {
  readonly itemId: string;
  readonly phase: PhotoPhase;
}

export type AdditionProblem = ImageProblem | 'no_room' | 'device_full';

/**
 * A chosen file that is being prepared for the upload queue. If that fails, it stays until the user
 * has seen why.
 */
export interface Addition extends Place {
  readonly id: string;
  readonly chosen: ChosenImage;
  /** The URI of a rough picture, to show until the photo is stored. */
  readonly preview?: string;
  readonly problem?: AdditionProblem;
}

export interface Additions {
  readonly state: StoreApi<readonly Addition[]>;
  /** `taken` counts the photos already in that place. It is called again for each file. */
  readonly add: (
    place: Place,
    images: readonly ChosenImage[],
    taken: () => number,
  ) => Promise<AdditionProblem[]>;
  readonly dismiss: (addition: Addition) => void;
}

function createAdditions({ files, queue }: DevicePhotos): Additions {
  const state = createStore<readonly Addition[]>(() => []);
  const change = (next: (all: readonly Addition[]) => Addition[]): void =>
    state.setState(next, true);
  const amend = (id: string, news: Partial<Addition>): void =>
    change((all) => all.map((each) => (each.id === id ? { ...each, ...news } : each)));
  // One at a time: a decoded photo takes some 50 MB, and two must not both take the last place.
  let turn: Promise<unknown> = Promise.resolve();
  let lastTaken = 0;

  function dismiss({ id, chosen }: Addition): void {
    change((all) => all.filter((each) => each.id !== id));
    // Another try may be reading the same file.
    if (!state.getState().some((each) => each.chosen === chosen)) releaseImage(chosen);
  }

  async function keep({ id, itemId, phase }: Addition, image: RenderedImage): Promise<void> {
    const { width, height } = image;
    await keepImage(files, id, image);
    lastTaken = Math.max(Date.now(), lastTaken + 1);
    const takenAt = new Date(lastTaken).toISOString();
    queue.put({ id, itemId, phase, width, height, takenAt, failures: 0 });
  }

  async function take(addition: Addition, taken: () => number): Promise<AdditionProblem | null> {
    if (taken() >= MAX_PHOTOS_PER_PHASE) return 'no_room';
    const image = await prepareImage(addition.chosen, (preview) => amend(addition.id, { preview }));
    if (typeof image === 'string') return image;
    return keep(addition, image).then(
      () => null,
      () => 'device_full',
    );
  }

  async function settle(addition: Addition, taken: () => number): Promise<AdditionProblem[]> {
    const problem = await take(addition, taken);
    if (problem) {
      amend(addition.id, { problem });
      return [problem];
    }
    dismiss(addition);
    return [];
  }

  return {
    state,
    dismiss,
    async add(place, images, taken) {
      const added = images.map((chosen) => ({ ...place, id: newId(), chosen }));
      change((all) => [...all, ...added]);
      const outcomes = added.map((addition) => {
        const outcome = turn.then(() => settle(addition, taken));
        turn = outcome.catch(console.warn);
        return outcome.catch(() => []);
      });
      return (await Promise.all(outcomes)).flat();
    },
  };
}

const opened = new WeakMap<DevicePhotos, Additions>();

/** Outlives the screen, so that leaving it loses neither a photo nor the reason for a refusal. */
export function additionsOf(photos: DevicePhotos): Additions {
  const additions = opened.get(photos) ?? createAdditions(photos);
  opened.set(photos, additions);
  return additions;
}
