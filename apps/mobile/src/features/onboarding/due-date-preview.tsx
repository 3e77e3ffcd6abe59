import { useLingui } from '@lingui/react/macro';
import { CATEGORY_KINDS, suggestedDueDate, type Day } from '@tidy/domain';
import type { ReactElement } from 'react';
import { categoryLooks, categoryName } from '@/features/journey';
import { calendarDay, Row, RowGroup, SectionTitle, Stack, Text } from '@/ui';

export function DueDatePreview({ startDate, today }: { startDate: Day; today: Day }): ReactElement {
  const { t } = useLingui();
  return (
    <Stack gap="sm">
      <SectionTitle>{t`Your suggested due dates`}</SectionTitle>
      <RowGroup>
        {CATEGORY_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={categoryLooks[kind].icon}
            color={kind}
            label={categoryName(kind)}
            value={calendarDay(suggestedDueDate(startDate, kind), today)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="soft">
        {t`A week for each. You can move any of them later.`}
      </Text>
    </Stack>
  );
}
