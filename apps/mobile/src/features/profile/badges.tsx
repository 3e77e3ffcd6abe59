import { useLingui } from '@lingui/react/macro';
import type { Category, Day } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryBadge, categoryName, CategoryRing, categoryStatusLabel } from '@/features/journey';
import { RowGroup, SectionTitle, space, Stack, Text } from '@/ui';

interface BadgesProps {
  categories: readonly Category[];
  today: Day;
}

/** All five, so that the badges still to come show as well as those earned. */
export function Badges({ categories, today }: BadgesProps): ReactElement {
  const { t } = useLingui();
  return (
    <Stack gap="sm">
      <SectionTitle>{t`Badges`}</SectionTitle>
      <RowGroup>
        {categories.map((category) => {
          const { kind, status } = category;
          const earned = status === 'completed';
          return (
            <View key={kind} style={styles.row}>
              {earned ? (
                <CategoryBadge kind={kind} size="small" />
              ) : (
                <CategoryRing category={category} size="small" />
              )}
              <View style={styles.words}>
                <Text variant={earned ? 'strong' : 'body'}>{categoryName(kind)}</Text>
                <Text variant="small" color={earned ? kind : 'soft'}>
                  {earned ? categoryStatusLabel(category, today) : t`Still to earn`}
                </Text>
              </View>
            </View>
          );
        })}
      </RowGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
