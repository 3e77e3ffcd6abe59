import { useLingui } from '@lingui/react/macro';
import type { Category, Day, Pace } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { categoryLooks, CategoryMarks, categoryName } from '@/features/journeys';
import { briefDay } from '@/formats/days';
import { Card, Icon, Ring, Section, space, Text } from '@/ui';

interface DueDatePreviewProps {
  categories: readonly Category[];
  pace: Pace;
  startDate: Day;
}

export function DueDatePreview({ categories, pace, startDate }: DueDatePreviewProps): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`Your suggested due dates`}>
      <Card style={styles.card}>
        <CategoryMarks
          marks={categories.map(({ kind, dueDate }) => ({
            kind,
            day: briefDay(dueDate, startDate),
            ring: (
              <Ring percent={0} size="small" label={categoryName(kind)}>
                <Icon name={categoryLooks[kind].icon} color={kind} />
              </Ring>
            ),
          }))}
        />
      </Card>
      <Text variant="small" color="soft">
        {pace === 'weekEach'
          ? t`A week for each. You can move any of them later.`
          : t`Larger categories get more time, and each item gets a day. You can change this later.`}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: space.sm } });
