import { useLingui } from '@lingui/react/macro';
import { PHOTO_PHASES, type Category, type Item } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMay } from '@/data/journeys';
import { useQueuedPhotos } from '@/data/photos';
import { itemTitle } from '@/features/journeys';
import { Button, radius, space, Stack, stroke, Text } from '@/ui';
import { bestOf, photoPairs } from './photo-pairs';
import { phaseName } from './photo-words';
import { Picture } from './picture';
import { Tag } from './tag';

interface BestPairProps {
  category: Category;
  onShare: (item: Item) => void;
}

export function BestPair({ category, onShare }: BestPairProps): ReactElement | undefined {
  const { t } = useLingui();
  const pair = bestOf(photoPairs(category, useQueuedPhotos()));
  const may = useMay();
  if (!pair) return undefined;
  const title = itemTitle(pair.item);
  return (
    <Stack gap="sm">
      <View accessible role="img" aria-label={t`${title}, before and after`} style={styles.pair}>
        {PHOTO_PHASES.map((phase) => (
          <View key={phase} style={styles.half}>
            <Picture photo={pair[phase]} style={styles.picture} />
            <Tag label={phaseName(phase)} style={styles.tag} />
          </View>
        ))}
      </View>
      <Text variant="small" color="soft" centered>
        {title}
      </Text>
      {may.share && (
        <Button variant="quiet" icon="share" label={t`Share`} onPress={() => onShare(pair.item)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: stroke.focus, overflow: 'hidden', borderRadius: radius.card },
  half: { flex: 1 },
  picture: { width: '100%', aspectRatio: 1 },
  tag: { top: space.sm, start: space.sm },
});
