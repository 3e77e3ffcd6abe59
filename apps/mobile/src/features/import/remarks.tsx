import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { findCategory, type Journey } from '@tidy/domain';
import type { DateOrder, DateQuestion, ImportPlan } from '@tidy/domain/import';
import type { ReactElement } from 'react';
import { formatDay } from '@/formats/days';
import { Card, Notice, Stack, Text } from '@/ui';
import { Chips } from '@/ui/forms/choices';
import { overflowWords } from './import-words';

interface DateChoiceProps {
  question: DateQuestion;
  order: DateOrder | undefined;
  onChange: (order: DateOrder | undefined) => void;
}

export function DateChoice({ question, order, onChange }: DateChoiceProps): ReactElement {
  const { t } = useLingui();
  const { value, readings } = question;
  const label = t`Which day is ${value}?`;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" level={2}>
          {label}
        </Text>
        <Text variant="small" color="soft">{t`The other dates will be read the same way.`}</Text>
      </Stack>
      <Chips
        label={label}
        options={readings.map((each) => ({
          value: each.order,
          label: formatDay(each.day, 'full'),
        }))}
        value={order}
        onChange={onChange}
      />
    </Card>
  );
}

interface RemarksProps {
  journey: Journey;
  plan: ImportPlan;
}

export function Remarks({ journey, plan }: RemarksProps): ReactElement | null {
  const { t } = useLingui();
  if (plan.overflow) {
    return (
      <Notice tone="danger" title={t`This list doesn’t fit`} body={overflowWords(plan.overflow)} />
    );
  }
  const locked = plan.groups
    .filter(({ kind }) => findCategory(journey, kind)?.status === 'locked')
    .reduce((sum, { items }) => sum + items.length, 0);
  if (locked === 0) return null;
  return (
    <Notice
      icon="lock"
      title={plural(locked, {
        one: '# item goes into a locked category',
        other: '# items go into a locked category',
      })}
      body={t`What’s there stays read-only until its category unlocks.`}
    />
  );
}
