import { addFarewell, type Size } from '@tidy/domain';
import { useState } from 'react';
import { FAREWELL_PHOTO_DRAFT, useDraft, useJsonDraft } from '@/data/drafts';
import { useEditJourney, useJourneyPart } from '@/data/journey';
import { useDevicePhotos } from '@/data/photos';
import { storeImage } from '@/features/photos';
import type { ChosenImage } from '@/platform/chosen-image';
import { newId } from '@/platform/ids';
import { releaseImage } from '@/platform/image-picker';

/** It names its farewell too, so that saving twice makes one. */
interface DraftPhoto extends Size {
  readonly id: string;
  readonly farewellId: string;
}

interface FarewellDraft {
  readonly line: string;
  readonly setLine: (line: string) => void;
  readonly photo: DraftPhoto | null;
  readonly preparing: boolean;
  /** Why the last file could not be used. */
  readonly problem: string | undefined;
  readonly choose: (images: readonly ChosenImage[]) => void;
  /** Rejects when the device cannot store it, and the draft then stays. */
  readonly save: (photo: DraftPhoto) => Promise<void>;
}

/** The photo and the line stay on the device until they are in the album. */
export function useFarewellDraft(): FarewellDraft {
  const { files, queue } = useDevicePhotos();
  const journeyId = useJourneyPart(({ id }) => id);
  const editJourney = useEditJourney();
  const [line, setLine, discardLine] = useDraft('farewell-line');
  const [photo, setPhoto, discardPhoto] = useJsonDraft<DraftPhoto | null>(
    FAREWELL_PHOTO_DRAFT,
    null,
  );
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function choose(images: readonly ChosenImage[]): Promise<void> {
    const [chosen] = images;
    if (chosen && !preparing) {
      setPreparing(true);
      const stored = await storeImage(files, chosen);
      setProblem(typeof stored === 'string' ? stored : undefined);
      if (typeof stored !== 'string')
        setPhoto({ ...stored, farewellId: photo?.farewellId ?? newId() });
      setPreparing(false);
    }
    images.forEach(releaseImage);
  }

  async function save(saved: DraftPhoto): Promise<void> {
    const madeAt = new Date().toISOString();
    await editJourney(addFarewell({ id: journeyId }, { id: saved.farewellId, line, madeAt }));
    queue.put({ ...saved, takenAt: madeAt, failures: 0 });
    discardPhoto();
    discardLine();
  }

  return {
    line,
    setLine,
    photo,
    preparing,
    problem,
    choose: (images) => void choose(images),
    save,
  };
}
