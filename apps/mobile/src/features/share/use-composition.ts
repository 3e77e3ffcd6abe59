import { useLingui } from '@lingui/react/macro';
import { PHOTO_PHASES, type PlacedItem } from '@tidy/domain';
import { useState } from 'react';
import { useJsonDraft } from '@/data/forms/drafts';
import { type ItemPhoto } from '@/data/photos';
import { categoryName, itemTitle } from '@/features/journeys';
import { numberedName, phaseName, usePlacedPhotos } from '@/features/photos';
import type { Cover } from './covers';
import type { Composition, Shape } from './image-layout';

export const MAX_SHARED_PHOTOS = 4;

export interface OfferedPhoto extends ItemPhoto {
  readonly covers: readonly Cover[];
  /** "Before photo 2" */
  readonly name: string;
}

interface Composing {
  /** All but the words. A destination must send the photos only with their covers drawn on. */
  composition: Omit<Composition, 'text'>;
  offered: readonly OfferedPhoto[];
  chosen: readonly OfferedPhoto[];
  toggle: (photoId: string) => void;
  setShape: (shape: Shape) => void;
  setCovers: (photoId: string, covers: readonly Cover[]) => void;
}

/** The covers are kept on the device. The choice of photos is not: it is made each time. */
export function useComposition({ item, category: { kind } }: PlacedItem): Composing {
  const { t } = useLingui();
  const photos = usePlacedPhotos(item);
  const [ids, setIds] = useState<readonly string[]>([]);
  const [shape, setShape] = useState<Shape>('square');
  const [covers, keepCovers] = useJsonDraft<Record<string, readonly Cover[]>>(
    `covers.${item.id}`,
    {},
  );

  const offered = PHOTO_PHASES.flatMap((phase) =>
    photos[phase].map((photo, index) => ({
      ...photo,
      name: numberedName(phase, index + 1),
      covers: covers[photo.id] ?? [],
    })),
  );
  const chosen = offered.filter(({ id }) => ids.includes(id));

  return {
    composition: {
      shape,
      photos: chosen,
      title: itemTitle(item),
      category: { kind, name: categoryName(kind) },
      phaseNames: { before: phaseName('before'), after: phaseName('after') },
      signature: t`Home Tidying Organizer`,
    },
    offered,
    chosen,
    toggle(photoId) {
      const others = chosen.map(({ id }) => id).filter((id) => id !== photoId);
      setIds(ids.includes(photoId) ? others : [...others, photoId]);
    },
    setShape,
    setCovers: (photoId, next) => keepCovers({ ...covers, [photoId]: next }),
  };
}
