import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, SectionTitle, size, Stack, Text, useHasLargeText } from '@/ui';
import type { Composition } from './image-layout';
import { PhotoTile } from './photo-tile';
import { MAX_SHARED_PHOTOS, type OfferedPhoto } from './use-composition';

interface PhotoChoiceProps {
  offered: readonly OfferedPhoto[];
  composition: Composition;
  onToggle: (photoId: string) => void;
}

export function PhotoChoice({ offered, composition, onToggle }: PhotoChoiceProps): ReactElement {
  const { t } = useLingui();
  const { photos, phaseNames } = composition;
  const large = useHasLargeText();
  const count = photos.length;
  const full = count >= MAX_SHARED_PHOTOS;
  return (
    <Stack gap="sm">
      <Inline style={styles.heading}>
        <SectionTitle>{t`Choose photos`}</SectionTitle>
        <Text variant="small" color="soft" aria-live="polite">
          {t`${count} of ${MAX_SHARED_PHOTOS}`}
        </Text>
      </Inline>
      <Inline gap="sm" style={styles.tiles}>
        {offered.map((photo) => {
          const checked = photos.some(({ id }) => id === photo.id);
          return (
            <View key={photo.id} style={large ? styles.wideTile : styles.tile}>
              <PhotoTile
                photo={photo}
                role="checkbox"
                aria-checked={checked}
                disabled={full && !checked}
                onPress={() => onToggle(photo.id)}
              />
              <Text aria-hidden variant="small" color="soft" centered>
                {phaseNames[photo.phase]}
              </Text>
            </View>
          );
        })}
      </Inline>
      {full && offered.length > count && (
        <Text variant="small" color="soft">
          {t`The image is full. Take one photo out to choose another.`}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  tiles: { alignItems: 'flex-start' },
  tile: { width: size.avatar.large },
  wideTile: { width: size.avatar.large * 1.5 },
});
