import { useLingui } from '@lingui/react/macro';
import { MAX_PHOTOS_PER_PHASE, type PhotoPhase } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemPhoto } from '@/data/photos';
import { DropZone } from '@/platform/images/image-drop';
import { Button, LiveRegion, Notice, SectionTitle, Stack, Text } from '@/ui';
import type { ItemAdditions } from './adding/use-additions';
import { explainProblem, limitNotice, numberedName, phaseName, photoName } from './photo-words';
import { AddSlot, BusySlot, PhotoSlot, SlotGrid } from './slots';

interface PhasePhotosProps extends ItemAdditions {
  phase: PhotoPhase;
  /** Of this phase only, as are the additions. */
  photos: readonly ItemPhoto[];
  readOnly: boolean;
  onAdd: () => void;
  onOpen: (photo: ItemPhoto) => void;
}

/** Problems that can pass, so that the same file may be worth another try. */
const PASSING = new Set(['device_full', 'decoder_missing', 'no_room']);

export function PhasePhotos(props: PhasePhotosProps): ReactElement {
  const { phase, photos, additions, readOnly, add, dismiss, onAdd, onOpen } = props;
  const { t } = useLingui();
  const limit = MAX_PHOTOS_PER_PHASE;
  const preparing = additions
    .filter(({ id, problem }) => !problem && !photos.some((photo) => photo.id === id))
    .slice(0, Math.max(0, limit - photos.length));
  const used = Math.min(limit, photos.length + preparing.length);
  const full = used === limit;

  return (
    <DropZone onImages={(images) => readOnly || add(phase, images)}>
      {(hovering) => (
        <Stack gap="sm">
          <View style={styles.top}>
            <SectionTitle>{phaseName(phase)}</SectionTitle>
            <Text variant="small" color="soft">{t`${used} of ${limit}`}</Text>
          </View>
          <SlotGrid>
            {photos.map((photo) => (
              <PhotoSlot
                key={photo.id}
                photo={photo}
                label={photoName(photo, photos)}
                onPress={() => onOpen(photo)}
              />
            ))}
            {preparing.map(({ id, preview }, n) => (
              <BusySlot
                key={id}
                label={numberedName(phase, photos.length + n + 1)}
                preview={preview}
              />
            ))}
            {!readOnly && (
              <AddSlot
                label={phase === 'before' ? t`Add photo, before` : t`Add photo, after`}
                disabled={full}
                inviting={hovering}
                onPress={onAdd}
              />
            )}
          </SlotGrid>
          {full && !readOnly && (
            <LiveRegion>
              <Text variant="small" color="soft">
                {limitNotice(phase)}
              </Text>
            </LiveRegion>
          )}
          {additions.map((addition) => {
            const { id, chosen, problem } = addition;
            if (!problem) return null;
            const { name } = chosen;
            const title = name === '' ? t`A photo was not added` : t`${name} was not added`;
            const tryAgain = () => {
              add(phase, [chosen]);
              dismiss(addition);
            };
            return (
              <Notice key={id} tone="danger" title={title} body={explainProblem(problem)}>
                {PASSING.has(problem) && (
                  <Button
                    variant="secondary"
                    label={t`Try again`}
                    disabled={full}
                    onPress={tryAgain}
                  />
                )}
                <Button variant="secondary" label={t`Dismiss`} onPress={() => dismiss(addition)} />
              </Notice>
            );
          })}
        </Stack>
      )}
    </DropZone>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
