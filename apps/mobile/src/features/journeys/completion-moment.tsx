import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { activeCategory, isFinished, type Category, type Item } from '@tidy/domain';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRole } from '@/data/journeys';
import { useToday } from '@/data/today';
import { dismissToast } from '@/platform/notifications/toasts';
import { Appear, Button, Card, Column, FullWindow, Inline, size, space, Stack, Text } from '@/ui';
import { categoryLooks, categoryName } from './categories';
import { CategoryBadge, CategoryRing } from './category-ring';
import { closeCompletion, useCompletion, type Completion } from './completion';
import { openCategory, openShare, openTab } from './journey-links';
import { duePhrase, overallLabel } from './status-labels';

interface MomentProps {
  /**
   * Shows what the user achieved in the category. It is passed in, since importing it would make a
   * cycle.
   */
  Keepsake: ComponentType<{ category: Category; onShare: (item: Item) => void }>;
}

/** Fills the screen when the user's own edit completes a category. */
export function CompletionMoment(props: MomentProps): ReactElement | undefined {
  const completion = useCompletion();
  // This screen and any Undo must close when the account that made the edit signs out.
  useEffect(
    () => () => {
      closeCompletion();
      dismissToast();
    },
    [],
  );
  return completion && <Moment {...completion} {...props} />;
}

function Moment({ category, journey, undo, Keepsake }: Completion & MomentProps) {
  const { t } = useLingui();
  const own = useRole() === 'owner';
  const name = categoryName(category.kind);
  const finished = isFinished(journey);
  const next = activeCategory(journey);
  const nextName = next && categoryName(next.kind);
  const title = finished && own ? t`Your home is in order` : t`${name} complete`;
  const closeAnd = (act: () => void) => () => {
    closeCompletion();
    act();
  };

  return (
    <FullWindow title={title} onClose={closeCompletion} style={styles.moment}>
      <ScrollView tabIndex={0} style={styles.scroll}>
        <Column style={styles.column}>
          <Appear pace="calm" style={styles.earned}>
            <CategoryBadge kind={category.kind} size="hero" />
            <Stack gap="sm">
              <Text variant="title" level={1} centered>
                {title}
              </Text>
              <Text color="soft" centered>
                {!own
                  ? t`Every item in it is done. Thank you for helping.`
                  : finished
                    ? t`${name} was the last category. What is around you now is what you chose.`
                    : t`${plural(category.itemCount, { one: '# item', other: '# items' })} done, and the badge is on your profile.`}
              </Text>
            </Stack>
            <Stack gap="sm" centered>
              <Inline gap="sm" centered>
                {journey.categories.map((each) => (
                  <CategoryRing key={each.kind} category={each} size="small" />
                ))}
              </Inline>
              <Text variant="small" color="soft" centered>
                {overallLabel(journey)}
              </Text>
            </Stack>
          </Appear>
          <Keepsake category={category} onShare={(item) => closeAnd(() => openShare(item))()} />
          {next && <ComesNext category={next} />}
        </Column>
      </ScrollView>
      <Column style={styles.actions}>
        {next ? (
          <Button
            label={t`Go on to ${nextName}`}
            onPress={closeAnd(() => openCategory(next.kind))}
          />
        ) : (
          own && <Button label={t`See your badges`} onPress={closeAnd(() => openTab('/profile'))} />
        )}
        <Inline centered>
          <Button variant="quiet" label={t`Not now`} onPress={closeCompletion} />
          <Button variant="quiet" label={t`Undo`} onPress={closeAnd(undo)} />
        </Inline>
      </Column>
    </FullWindow>
  );
}

function ComesNext({ category: { kind, dueDate } }: { category: Category }) {
  const { t } = useLingui();
  const today = useToday();
  const due = duePhrase(dueDate, today);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color={kind}>
          {dueDate < today ? t`What comes next` : t`What comes next · ${due}`}
        </Text>
        <Text variant="heading">{categoryName(kind)}</Text>
        <Text color="soft">{t(categoryLooks[kind].outlook)}</Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  moment: { justifyContent: 'center' },
  // Only this part gives way on a small phone, so the way out is always in view.
  scroll: { flexGrow: 0 },
  actions: { maxWidth: size.dialog, gap: space.xs, paddingVertical: space.sm },
  column: { maxWidth: size.dialog, gap: space.xl, paddingVertical: space.xl },
  earned: { alignItems: 'center', gap: space.xl },
});
