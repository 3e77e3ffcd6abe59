import { useLingui } from '@lingui/react/macro';
import type { Category, Day, Pace } from '@tidy/domain';
import type { ReactElement } from 'react';
import { categoryLooks, categoryName } from '@/features/journey';
import { calendarDay, Row, RowGroup, Section, Text } from '@/ui';

interface DueDatePreviewProps {
  categories: readonly Category[];
  pace: Pace;
  today: Day;
}

export function DueDatePreview({ categories, pace, today }: DueDatePreviewProps): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`Your suggested due dates`}>
      <RowGroup>
        {categories.map(({ kind, dueDate }) => (
          <Row
            key={kind}
            icon={categoryLooks[kind].icon}
            color={kind}
            label={categoryName(kind)}
            value={calendarDay(dueDate, today)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="soft">
        {pace === 'weekEach'
          ? t`A week for each. You can move any of them later.`
          : t`Larger categories get more time, and each item gets a day. You can change this later.`}
      </Text>
    </Section>
  );
}
