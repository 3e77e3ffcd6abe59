import { useLingui } from '@lingui/react/macro';
import type { Category } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/data/today';
import {
  categoryName,
  CategoryRing,
  categoryStatusLabel,
  duePhrase,
  LockedNotice,
  OverdueNotice,
  Setbacks,
} from '@/features/journey';
import { Column, Header, space, Text } from '@/ui';

export function CategoryHeader({ category }: { category: Category }): ReactElement {
  const { kind, status, doneCount, itemCount, dueDate, subCategories } = category;
  const { t } = useLingui();
  const today = useToday();
  const standing =
    status === 'completed' ? categoryStatusLabel(category, today) : duePhrase(dueDate, today);
  return (
    <Column style={[styles.header, subCategories.length === 1 && styles.aboveCard]}>
      <Header
        title={categoryName(kind)}
        below={
          <Text variant="small" color="soft">{t`${doneCount} of ${itemCount} · ${standing}`}</Text>
        }
        trailing={<CategoryRing category={category} />}
      />
      {status === 'locked' && <LockedNotice />}
      <Setbacks />
      <OverdueNotice only={kind} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  aboveCard: { paddingBottom: space.lg },
});
