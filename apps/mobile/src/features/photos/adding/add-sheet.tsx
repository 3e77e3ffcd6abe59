import { useLingui } from '@lingui/react/macro';
import { MAX_PHOTOS_PER_PHASE, type PhotoPhase } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePeople } from '@/data/journeys';
import type { ItemPhoto } from '@/data/photos';
import type { ImagesListener } from '@/platform/images/image-drop';
import { size, Stack, Text } from '@/ui';
import { Picture } from '../picture';
import { ImageSourceSheet } from './image-source-sheet';

interface AddSheetProps {
  phase: PhotoPhase;
  photos: Record<PhotoPhase, readonly ItemPhoto[]>;
  onImages: ImagesListener;
  onClose: () => void;
}

export function AddSheet({ phase, photos, ...sheet }: AddSheetProps): ReactElement {
  const { t } = useLingui();
  const seenBy = usePeople()
    ? t`Everyone in this journey can see it.`
    : t`Only you see it, unless you share it.`;
  // The second after photo answers the second before photo, and so on.
  const guide = phase === 'after' && (photos.before[photos.after.length] ?? photos.before[0]);
  return (
    <ImageSourceSheet
      title={phase === 'before' ? t`Add a before photo` : t`Add an after photo`}
      most={Math.max(1, MAX_PHOTOS_PER_PHASE - photos[phase].length)}
      {...sheet}
    >
      {guide ? (
        <Stack gap="sm">
          <Picture
            photo={guide}
            variant="full"
            fit="contain"
            label={t`Your before photo`}
            style={[styles.guide, { aspectRatio: guide.width / guide.height }]}
          />
          <Text color="soft" centered>{t`Stand where you stood for this one.`}</Text>
        </Stack>
      ) : (
        <Text color="soft">{seenBy}</Text>
      )}
    </ImageSourceSheet>
  );
}

const styles = StyleSheet.create({ guide: { width: '100%', maxHeight: size.photoGuide } });
