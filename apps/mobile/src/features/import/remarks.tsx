import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { findCategory, type Journey } from '@tidy/domain';
import type { DateOrder, DateQuestion, Fault, ImportPlan } from '@tidy/domain/import';
import { useState, type ReactElement } from 'react';
import { Button, Card, formatDay, Icon, Notice, Row, RowGroup, Section, Stack, Text } from '@/ui';
import { Chips } from '@/ui/choices';
import { faultCause, faultPlace, overflowWords } from './import-words';
import type { Source } from './source';

const FIRST_FAULTS = 3;
const MORE_FAULTS = 50;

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
  unread: Source['unread'];
}

export function Remarks({ journey, plan, unread }: RemarksProps): ReactElement {
  const { t } = useLingui();
  if (plan.overflow) {
    return (
      <Notice tone="danger" title={t`This list doesn’t fit`} body={overflowWords(plan.overflow)} />
    );
  }
  const locked = plan.groups
    .filter(({ kind }) => findCategory(journey, kind)?.status === 'locked')
    .reduce((sum, { items }) => sum + items.length, 0);
  const columns = unread.columns.join(', ');
  const sheets = unread.sheets.join(', ');
  const lines = [columns && t`Columns: ${columns}`, sheets && t`Sheets: ${sheets}`].filter(Boolean);
  return (
    <>
      {locked > 0 && (
        <Notice
          icon="lock"
          title={plural(locked, {
            one: '# item goes into a locked category',
            other: '# items go into a locked category',
          })}
          body={t`What’s there stays read-only until its category unlocks.`}
        />
      )}
      {lines.length > 0 && <Notice title={t`Not read from this list`} body={lines.join('\n')} />}
    </>
  );
}

interface FaultsProps {
  faults: readonly Fault[];
  counts: Source['counts'];
}

export function Faults({ faults, counts }: FaultsProps): ReactElement | null {
  const { t } = useLingui();
  const [shown, setShown] = useState(FIRST_FAULTS);
  if (faults.length === 0) return null;
  return (
    <Section
      title={plural(faults.length, { one: '# item is left out', other: '# items are left out' })}
    >
      <RowGroup>
        {faults.slice(0, shown).map((fault) => (
          <Row
            key={fault.number}
            label={faultPlace(fault, counts)}
            detail={faultCause(fault)}
            trailing={<Icon name="circle-alert" color="late" />}
          />
        ))}
      </RowGroup>
      {faults.length > shown && (
        <Button
          variant="quiet"
          label={t`Show more that are left out`}
          onPress={() => setShown(shown + MORE_FAULTS)}
        />
      )}
      <Text variant="small" color="soft">
        {t`You can correct the list and bring it again. Nothing is added twice.`}
      </Text>
    </Section>
  );
}
