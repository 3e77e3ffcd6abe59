import { useLingui } from '@lingui/react/macro';
import { MAX_PHOTOS_PER_POST, type PhotoPhase } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { useDevicePhotos } from '@/data/photos';
import {
  AddSlot,
  BusySlot,
  explainProblem,
  ImageSourceSheet,
  phaseName,
  PhotoSlot,
  SlotGrid,
  storeImage,
} from '@/features/photos';
import type { ChosenImage } from '@/platform/images/chosen-image';
import { releaseImage } from '@/platform/images/image-picker';
import { Failure, Menu, Section, Text } from '@/ui';

export interface DraftPhoto {
  readonly id: string;
  readonly phase: PhotoPhase | null;
}

interface DraftPhotosProps {
  photos: readonly DraftPhoto[];
  onChange: (photos: readonly DraftPhoto[]) => void;
  /** Called when a photo has been prepared, by which time the others may have changed. */
  onAdd: (photo: DraftPhoto) => void;
  preparing: boolean;
  onPreparing: (preparing: boolean) => void;
}

export function DraftPhotos({
  photos,
  onChange,
  onAdd,
  preparing,
  onPreparing,
}: DraftPhotosProps): ReactElement {
  const { t } = useLingui();
  const { files } = useDevicePhotos();
  const [sheet, setSheet] = useState<'add' | DraftPhoto>();
  const [problem, setProblem] = useState<string>();
  const room = MAX_PHOTOS_PER_POST - photos.length;
  const close = (): void => setSheet(undefined);

  async function add(images: readonly ChosenImage[]): Promise<void> {
    onPreparing(true);
    setProblem(images.length > room ? explainProblem('no_room') : undefined);
    for (const chosen of images.slice(0, room)) {
      const stored = await storeImage(files, chosen);
      if (typeof stored === 'string') setProblem(stored);
      else onAdd({ id: stored.id, phase: null });
    }
    onPreparing(false);
    images.forEach(releaseImage);
  }

  const label = (photo: DraftPhoto, phase: PhotoPhase | null) => (): void =>
    onChange(photos.map((each) => (each.id === photo.id ? { ...each, phase } : each)));

  return (
    <Section title={t`Photos`}>
      <SlotGrid>
        {photos.map((photo, index) => {
          const number = index + 1;
          return (
            <PhotoSlot
              key={photo.id}
              photo={{ id: photo.id, placeholder: '', state: 'uploaded' }}
              label={t`Photo ${number}`}
              word={photo.phase ? phaseName(photo.phase) : undefined}
              onPress={() => !preparing && setSheet(photo)}
            />
          );
        })}
        {preparing && <BusySlot />}
        {room > 0 && !preparing && (
          <AddSlot
            label={t`Add photo`}
            disabled={false}
            inviting={false}
            onPress={() => setSheet('add')}
          />
        )}
      </SlotGrid>
      <Text variant="small" color="soft">
        {photos.length === 0
          ? t`Up to four. Their location is removed.`
          : t`Up to four. Select one to label it before or after, or to remove it.`}
      </Text>
      <Failure title={t`A photo was left out`} reason={problem} />
      {sheet === 'add' && (
        <ImageSourceSheet
          title={t`Add photo`}
          most={room}
          onImages={(images) => void add(images)}
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && (
        <Menu
          title={t`This photo`}
          onClose={close}
          actions={[
            sheet.phase !== 'before' && {
              label: t`Label as before`,
              icon: 'arrow-left',
              onPress: label(sheet, 'before'),
            },
            sheet.phase !== 'after' && {
              label: t`Label as after`,
              icon: 'arrow-right',
              onPress: label(sheet, 'after'),
            },
            sheet.phase !== null && {
              label: t`Remove the label`,
              icon: 'circle-slash',
              onPress: label(sheet, null),
            },
            {
              label: t`Remove from the post`,
              icon: 'trash',
              destructive: true,
              onPress: () => onChange(photos.filter(({ id }) => id !== sheet.id)),
            },
          ]}
        />
      )}
    </Section>
  );
}
