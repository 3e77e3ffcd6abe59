import { useLingui } from '@lingui/react/macro';
import { isFinished, nextDueItem, type Day, type Journey, type PlacedItem } from '@tidy/domain';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  categoryName,
  duePhrase,
  isLate,
  itemTip,
  itemTitle,
  openCategory,
  openItem,
  openTab,
  useSetDone,
} from '@/features/journey';
import { Button, Card, Inline, Stack, Text, type ColorName } from '@/ui';

const DOUBLE_TAP_MS = 400;

export function NextStep({
  journey,
  today,
}: {
  journey: Journey;
  today: Day;
}): ReactElement | null {
  const { t } = useLingui();
  const next = nextDueItem(journey);
  if (next) return <NextItem {...next} today={today} />;

  if (isFinished(journey)) {
    return (
      <StepCard
        above={t`All five categories`}
        color="accent"
        title={t`Your home is in order`}
        body={t`Everything you kept has a place. If a corner fills up again, untick its item and give it another look.`}
      >
        <Button label={t`See your badges`} onPress={() => openTab('/profile')} />
      </StepCard>
    );
  }

  const empty = journey.categories.find(({ status }) => status === 'active');
  if (!empty) return null;
  const name = categoryName(empty.kind);
  return (
    <StepCard above={t`Next up · ${name}`} color={empty.kind} title={t`This checklist is empty`}>
      <Button label={t`Add an item`} onPress={() => openCategory(empty.kind)} />
    </StepCard>
  );
}

function NextItem({ item, category, today }: PlacedItem & { today: Day }) {
  const { t } = useLingui();
  const setDone = useSetDone();
  const name = categoryName(category.kind);
  const due = duePhrase(item.dueDate, today);
  const markedAt = useRef(-Infinity);

  // The next item slides under the same button, where a double tap would tick it unseen.
  function markDone() {
    if (performance.now() - markedAt.current < DOUBLE_TAP_MS) return;
    markedAt.current = performance.now();
    setDone(item, true);
  }

  return (
    <StepCard
      above={t`Next up · ${name} · ${due}`}
      color={isLate(item, false, today) ? 'late' : category.kind}
      title={itemTitle(item)}
      body={itemTip(item)}
    >
      <Button icon="arrow-right" label={t`Start tidying`} onPress={() => openItem(item)} />
      <Button variant="secondary" label={t`Mark done`} onPress={markDone} />
    </StepCard>
  );
}

interface StepCardProps {
  above: string;
  color: ColorName;
  title: string;
  body?: string;
  children: ReactNode;
}

function StepCard({ above, color, title, body, children }: StepCardProps) {
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color={color}>
          {above}
        </Text>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {body !== undefined && <Text color="soft">{body}</Text>}
      </Stack>
      <Inline>{children}</Inline>
    </Card>
  );
}
