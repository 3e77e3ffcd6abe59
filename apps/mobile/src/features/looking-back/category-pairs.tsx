import { useLingui } from '@lingui/react/macro';
import { type Category } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQueuedPhotos } from '@/data/photos';
import { categoryName, itemTitle, openItem } from '@/features/journeys';
import { photoPairs, Picture } from '@/features/photos';
import { Button, radius, space, Stack, stroke, Text, Touchable } from '@/ui';

const SHOWN_AT_FIRST = 2;
const SHOWN_PER_PRESS = 10;

export function CategoryPairs({ category }: { category: Category }): ReactElement | null {
  const { t } = useLingui();
  const queue = useQueuedPhotos();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const name = categoryName(category.kind);
  const pairs = photoPairs(category, queue).map((pair) => ({
    ...pair,
    title: itemTitle(pair.item),
  }));
  if (pairs.length === 0) return null;

  return (
    <Stack gap="sm" style={styles.category}>
      <Text variant="label" color={category.kind} level={3}>{t`${name}, before and after`}</Text>
      <View style={styles.grid}>
        {pairs.slice(0, shown).map(({ item, before, after, title }) => (
          <Touchable
            key={item.id}
            aria-label={t`${title}, before and after`}
            onPress={() => openItem(item)}
            style={styles.tile}
          >
            <View style={styles.pair}>
              <Picture photo={before} style={styles.picture} />
              <Picture photo={after} style={styles.picture} />
            </View>
            <Text variant="small" color="soft" numberOfLines={2}>
              {title}
            </Text>
          </Touchable>
        ))}
      </View>
      {pairs.length > shown && (
        <Button
          variant="quiet"
          label={t`More from ${name}`}
          onPress={() => setShown(shown + SHOWN_PER_PRESS)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  category: { marginTop: space.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  tile: { width: '48%', gap: space.xs, outlineOffset: stroke.focus },
  pair: {
    flexDirection: 'row',
    gap: stroke.focus,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  picture: { flex: 1, aspectRatio: 3 / 4 },
});
