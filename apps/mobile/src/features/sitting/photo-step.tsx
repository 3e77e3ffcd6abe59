import { useLingui } from '@lingui/react/macro';
import type { PhotoPhase } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { openItem } from '@/features/journeys';
import { AddSheet, PhasePhotos, useAdditions, usePlacedPhotos } from '@/features/photos';
import { Button } from '@/ui';
import { StepFrame, type StepProps } from './step-frame';

export function PhotoStep({ phase, ...props }: StepProps & { phase: PhotoPhase }): ReactElement {
  const { t } = useLingui();
  const { item } = props.placed;
  const photos = usePlacedPhotos(item);
  const { additions, add, dismiss } = useAdditions(item.id);
  const [adding, setAdding] = useState(false);

  const pending = photos[phase].length === 0;
  const words = {
    before: {
      title: t`Take a before photo`,
      advice: t`Just as it is now. You will be glad of it later.`,
    },
    after: {
      title: t`Take an after photo`,
      advice: t`From the same spot, now that all is in its place.`,
    },
  };

  return (
    <StepFrame
      {...words[phase]}
      pending={pending}
      controls={
        pending && <Button icon="camera" label={t`Add a photo`} onPress={() => setAdding(true)} />
      }
      {...props}
    >
      {(!pending || additions.length > 0) && (
        <PhasePhotos
          phase={phase}
          photos={photos[phase]}
          additions={additions.filter((each) => each.phase === phase)}
          readOnly={false}
          add={add}
          dismiss={dismiss}
          onAdd={() => setAdding(true)}
          onOpen={() => openItem(item)}
        />
      )}
      {adding && (
        <AddSheet
          phase={phase}
          photos={photos}
          onImages={(images) => add(phase, images)}
          onClose={() => setAdding(false)}
        />
      )}
    </StepFrame>
  );
}
