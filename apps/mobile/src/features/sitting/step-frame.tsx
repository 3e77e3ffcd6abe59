import { useLingui } from '@lingui/react/macro';
import type { PlacedItem } from '@tidy/domain';
import { SITTING_STEPS, type SittingStep, type SittingUnderWay } from '@tidy/domain/sitting';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { itemTitle } from '@/features/journeys';
import { goBack } from '@/go-back';
import {
  Button,
  Icon,
  Ring,
  Screen,
  size,
  space,
  Stack,
  Text,
  TopBar,
  useHasLargeText,
  type IconName,
} from '@/ui';
import { CorrectButton } from './correct-button';
import { Timer } from './timer';
import { useSittingActions } from './use-sitting-actions';

const ICONS: Record<SittingStep, IconName> = {
  before: 'camera',
  gather: 'package',
  decide: 'heart',
  home: 'house',
  after: 'camera',
  done: 'check',
};

export interface StepProps {
  sitting: SittingUnderWay;
  placed: PlacedItem;
  onDiscard: () => void;
}

interface StepFrameProps extends StepProps {
  title: string;
  advice: string;
  /** The step's own controls. They stand at the bottom, under the thumb. */
  controls?: ReactNode;
  /** Whether the step still waits for its controls to be used. Moving on is then called Skip. */
  pending?: boolean;
  /** Decides whether a move to another step goes ahead. */
  guard?: (go: () => void) => void;
  children?: ReactNode;
}

export function StepFrame(props: StepFrameProps): ReactElement {
  const {
    sitting,
    placed,
    title,
    advice,
    controls,
    pending,
    guard = (go) => go(),
    children,
  } = props;
  const { t } = useLingui();
  const { goTo } = useSittingActions();
  const index = SITTING_STEPS.indexOf(sitting.step);
  const [previous, next] = [SITTING_STEPS[index - 1], SITTING_STEPS[index + 1]];
  const [number, count] = [index + 1, SITTING_STEPS.length];
  const { kind } = placed.category;
  // There the controls would leave no room to read the step, so they scroll with it.
  const { width } = useWindowDimensions();
  const cramped = useHasLargeText() && width < size.smallPhone;

  return (
    <Screen
      title={title}
      centered
      topBar={
        <TopBar
          onBack={() => goBack('/')}
          trailing={<CorrectButton sitting={sitting} onDiscard={props.onDiscard} />}
        >
          <Timer sitting={sitting} />
        </TopBar>
      }
      footer={
        <>
          {!cramped && controls}
          <View style={styles.row}>
            {previous && (
              <View style={styles.share}>
                <Button
                  variant="quiet"
                  label={t`Previous`}
                  onPress={() => guard(() => goTo(previous))}
                />
              </View>
            )}
            {next && (
              <View style={styles.share}>
                <Button
                  variant={pending ? 'secondary' : 'primary'}
                  label={pending ? t`Skip` : t`Next`}
                  onPress={() => guard(() => goTo(next))}
                />
              </View>
            )}
          </View>
        </>
      }
    >
      <Stack gap="sm" centered>
        <Ring
          percent={(100 * number) / count}
          size="medium"
          color={kind}
          label={t`Step ${number} of ${count}`}
        >
          <Icon name={ICONS[sitting.step]} color={kind} />
        </Ring>
        <Text variant="label" color={kind} centered>
          {itemTitle(placed.item)}
        </Text>
        <Text variant="title" level={1} centered aria-live="polite">
          {title}
        </Text>
        <Text color="soft" centered>
          {advice}
        </Text>
      </Stack>
      {children}
      {cramped && controls}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  share: { flexGrow: 1, minWidth: '30%' },
});
