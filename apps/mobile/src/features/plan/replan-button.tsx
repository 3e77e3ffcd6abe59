import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Day } from '@tidy/domain';
import type { OwnDates } from '@tidy/domain/planner';
import { useState, type ReactElement } from 'react';
import { categoryName, itemTitle } from '@/features/journeys';
import { calendarDay } from '@/formats/days';
import { Button, Row, RowGroup, Sheet, Stack, Text } from '@/ui';

const MOST_LISTED = 4;

interface ReplanButtonProps {
  disabled: boolean;
  busy: boolean;
  /** Whether the journey follows the plan already, so that only the passed dates are left to move. */
  adopted: boolean;
  passed: OwnDates;
  today: Day;
  onReplan: (movesOwnDates: boolean) => void;
}

/** Takes on the plan. Dates that the user set and missed would stay late, so it asks about those. */
export function ReplanButton(props: ReplanButtonProps): ReactElement {
  const { disabled, busy, adopted, passed, today, onReplan } = props;
  const { t } = useLingui();
  const [asking, setAsking] = useState(false);
  const missed = [...passed.categories, ...passed.items];
  const count = missed.length;
  const more = count - MOST_LISTED;

  function replan(movesOwnDates: boolean): void {
    setAsking(false);
    if (movesOwnDates || !adopted) onReplan(movesOwnDates);
  }

  return (
    <>
      <Button
        label={adopted ? t`Move the dates that have passed` : t`Use these dates`}
        disabled={disabled}
        busy={busy}
        onPress={() => (count > 0 ? setAsking(true) : replan(false))}
      />
      {asking && count > 0 && (
        <Sheet
          title={plural(count, {
            one: '# date that you set has passed',
            other: '# dates that you set have passed',
          })}
          onClose={() => setAsking(false)}
        >
          <Text color="soft">{t`Your plan can find new days for these too, so that nothing is late.`}</Text>
          <RowGroup>
            {missed.slice(0, MOST_LISTED).map((each) => (
              <Row
                key={each.id}
                label={'kind' in each ? categoryName(each.kind) : itemTitle(each)}
                value={calendarDay(each.dueDate, today)}
                valueColor="late"
              />
            ))}
            {more > 0 && (
              <Row color="soft" label={plural(more, { one: 'and # more', other: 'and # more' })} />
            )}
          </RowGroup>
          <Stack gap="sm">
            <Button label={t`Move these too`} onPress={() => replan(true)} />
            <Button variant="secondary" label={t`Keep my dates`} onPress={() => replan(false)} />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
