import { addFarewell, textRules, type Size } from '@tidy/domain';
import { useState } from 'react';
import { useForm, type Form } from '@/data/forms/use-form';
import { useEditJourney, useJourneyPart } from '@/data/journeys';
import { useDevicePhotos } from '@/data/photos';
import { notSavedMessage } from '@/features/journeys';
import { storeImage } from '@/features/photos';
import type { ChosenImage } from '@/platform/images/chosen-image';
import { releaseImage } from '@/platform/images/image-picker';
import { newId } from '@/platform/runtime/ids';

/** It carries the id of its future farewell, so that saving twice makes only one. */
interface DraftPhoto extends Size {
  readonly id: string;
  readonly farewellId: string;
}

interface Farewell {
  readonly line: string;
  readonly photo: DraftPhoto | null;
}

interface FarewellDraft {
  readonly form: Form<Farewell>;
  readonly preparing: boolean;
  /** Why the last file could not be used. */
  readonly problem: string | undefined;
  readonly choose: (images: readonly ChosenImage[]) => void;
}

/** The photo and the line stay on the device until they are in the album. */
export function useFarewellDraft(onSaved: () => void): FarewellDraft {
  const { files, queue } = useDevicePhotos();
  const journeyId = useJourneyPart(({ id }) => id);
  const editJourney = useEditJourney();
  const form = useForm<Farewell>({
    draft: 'farewell',
    stored: { line: '', photo: null },
    rules: { line: textRules.farewellLine },
    async send({ values: { line, photo } }) {
      if (!photo) throw new Error('A farewell needs a photo.');
      const madeAt = new Date().toISOString();
      await editJourney(addFarewell({ id: journeyId }, { id: photo.farewellId, line, madeAt }));
      queue.put({ ...photo, takenAt: madeAt, failures: 0 });
    },
    onSent: onSaved,
    explain: notSavedMessage,
  });
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function choose(images: readonly ChosenImage[]): Promise<void> {
    const [chosen] = images;
    if (chosen && !preparing) {
      setPreparing(true);
      const stored = await storeImage(files, chosen);
      setProblem(typeof stored === 'string' ? stored : undefined);
      if (typeof stored !== 'string')
        form.change(({ photo }) => ({
          photo: { ...stored, farewellId: photo?.farewellId ?? newId() },
        }));
      setPreparing(false);
    }
    images.forEach(releaseImage);
  }

  return { form, preparing, problem, choose: (images) => void choose(images) };
}
