import { useLingui } from '@lingui/react/macro';
import {
  activeCategory,
  findItem,
  isFinished,
  nextDueItem,
  openItems,
  type Day,
  type Journey,
  type PlacedItem,
  type Role,
} from '@tidy/domain';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMay, useRole } from '@/data/journeys';
import { useUser } from '@/data/session';
import { useStoredSitting } from '@/data/sitting';
import {
  categoryName,
  duePhrase,
  isLate,
  itemTip,
  itemTitle,
  openCategory,
  openItem,
  openSitting,
  openTab,
  useSetDone,
  usePaused,
} from '@/features/journeys';
import {
  Button,
  Card,
  IconButton,
  Inline,
  lazyPart,
  space,
  Stack,
  Text,
  type ColorName,
} from '@/ui';

const EndOfSitting = lazyPart(
  () => import('@/features/sitting'),
  (sitting) => sitting.EndOfSitting,
);

interface NextStepProps {
  journey: Journey;
  today: Day;
}

/** An unfinished sitting takes the place of what is due next, so there is still only one step. */
export function NextStep({ journey, today }: NextStepProps): ReactElement {
  const sitting = useStoredSitting().value;
  const may = useMay();
  const role = useRole();
  const me = useUser().id;
  const begun = may.sit && sitting ? findItem(journey, sitting.itemId) : undefined;
  const unfinished = begun?.item.done === false;
  const next = unfinished ? begun : (nextAssigned(journey, role, me) ?? nextDueItem(journey));
  return (
    <>
      {next ? (
        <NextItem {...next} unfinished={unfinished} today={today} />
      ) : (
        <NoItem journey={journey} />
      )}
      {begun?.item.done && <EndOfSitting />}
    </>
  );
}

/** A helper's own items come before the rest. */
function nextAssigned(journey: Journey, role: Role, userId: string): PlacedItem | undefined {
  if (role !== 'helper') return undefined;
  const own = openItems(journey).filter(({ assigneeId }) => assigneeId === userId);
  return nextDueItem(journey, own);
}

function NoItem({ journey }: { journey: Journey }) {
  const { t } = useLingui();
  const may = useMay();
  const current = useUser().journeyId === journey.id;
  if (isFinished(journey) && !may.arrange) {
    return <StepCard above={t`All five categories`} color="accent" title={t`Journey complete`} />;
  }
  if (isFinished(journey)) {
    return (
      <StepCard
        above={t`All five categories`}
        color="accent"
        title={t`Your home is in order`}
        body={t`Everything you kept has a place. If a corner fills up again, untick its item and give it another look.`}
      >
        <Button label={t`See your badges`} onPress={() => openTab('/profile')} />
        {current && (
          <Button
            variant="quiet"
            label={t`Begin a new journey`}
            onPress={() => router.navigate('/journeys?begin=1')}
          />
        )}
      </StepCard>
    );
  }

  const empty = activeCategory(journey);
  if (!empty) return null;
  const name = categoryName(empty.kind);
  return (
    <StepCard above={t`Next up · ${name}`} color={empty.kind} title={t`This checklist is empty`}>
      {may.arrange && <Button label={t`Add an item`} onPress={() => openCategory(empty.kind)} />}
    </StepCard>
  );
}

interface NextItemProps extends PlacedItem {
  today: Day;
  unfinished: boolean;
}

function NextItem({ item, category, today, unfinished }: NextItemProps) {
  const { t } = useLingui();
  const setDone = useSetDone();
  const may = useMay();
  const name = categoryName(category.kind);
  const paused = usePaused(today);
  const due = duePhrase(item.dueDate, today, paused);
  const title = itemTitle(item);
  const markDone = () => void setDone(item, true);

  return (
    <StepCard
      above={unfinished ? t`Under way · ${name}` : t`Next up · ${name} · ${due}`}
      color={!unfinished && isLate(item, paused, today) ? 'late' : category.kind}
      title={title}
      body={unfinished ? t`Your time and counts are as you left them.` : itemTip(item)}
      corner={
        <IconButton
          label={t`Open ${title}`}
          icon="chevron-right"
          color="soft"
          onPress={() => openItem(item)}
        />
      }
    >
      {may.sit && (
        <Button
          icon="play"
          label={unfinished ? t`Go on tidying` : t`Start tidying`}
          onPress={() => openSitting()}
        />
      )}
      {may.tick && <Button variant="secondary" label={t`Mark done`} onPress={markDone} />}
    </StepCard>
  );
}

interface StepCardProps {
  above: string;
  color: ColorName;
  title: string;
  body?: string;
  corner?: ReactNode;
  children?: ReactNode;
}

function StepCard({ above, color, title, body, corner, children }: StepCardProps) {
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color={color} style={styles.besideCorner}>
          {above}
        </Text>
        <Text variant="heading" level={2} style={styles.besideCorner}>
          {title}
        </Text>
        {body !== undefined && <Text color="soft">{body}</Text>}
      </Stack>
      {[children].flat().some(Boolean) && <Inline>{children}</Inline>}
      <View style={styles.corner}>{corner}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.xs, end: space.xs },
  besideCorner: { marginEnd: space.xxl },
});
