import { useLingui } from '@lingui/react/macro';
import { countDecisions, decide, takeBack, type Decision } from '@tidy/domain/sitting';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMay } from '@/data/journeys';
import { openNewFarewell } from '@/features/farewells';
import { formatCount } from '@/formats/numbers';
import { tapHaptic } from '@/platform/input/haptics';
import {
  Button,
  Notice,
  radius,
  size,
  space,
  stroke,
  Text,
  themedStyles,
  Touchable,
  useHasLargeText,
  wash,
} from '@/ui';
import { StepFrame, type StepProps } from './step-frame';
import { useSittingActions } from './use-sitting-actions';

/** On a short window the counters leave the rest of the screen some room. */
const MOST_OF_WINDOW = 0.24;

export function DecideStep(props: StepProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const may = useMay();
  const { update } = useSittingActions();
  const { kept, letGo } = countDecisions(props.sitting);
  const last = props.sitting.decisions.at(-1);

  const count = (decision: Decision) => () => {
    tapHaptic();
    update((sitting, now) => decide(sitting, decision, now));
  };

  return (
    <StepFrame
      title={t`Keep or let go`}
      advice={t`Hold each thing in turn. Keep the ones you are glad to have.`}
      pending={last === undefined}
      controls={
        <>
          <Button
            variant="quiet"
            icon="rotate-ccw"
            label={t`Take one back`}
            repeats
            disabled={last === undefined}
            onPress={() => {
              tapHaptic();
              update(takeBack);
            }}
          />
          <View style={styles.counters}>
            <Counter decision="letGo" name={t`Let go`} count={letGo} onPress={count('letGo')} />
            <Counter decision="keep" name={t`Keep`} count={kept} onPress={count('keep')} />
          </View>
        </>
      }
      {...props}
    >
      {may.seeAlbum && props.placed.category.kind === 'sentimental' && (
        <Notice
          icon="heart"
          title={t`Hard to part with?`}
          body={t`Keep a photo and a line about it in your farewell album. Only you see it.`}
        >
          <Button variant="secondary" label={t`Say farewell`} onPress={() => openNewFarewell()} />
        </Notice>
      )}
    </StepFrame>
  );
}

interface CounterProps {
  decision: Decision;
  name: string;
  count: number;
  onPress: () => void;
}

function Counter({ decision, name, count, onPress }: CounterProps) {
  const styles = useStyles();
  const minHeight = Math.min(size.counter, useWindowDimensions().height * MOST_OF_WINDOW);
  const large = useHasLargeText();
  const color = decision === 'keep' ? 'accent' : 'ink';
  return (
    <Touchable repeats onPress={onPress} style={[styles.counter, styles[decision], { minHeight }]}>
      <Text variant={large ? 'label' : 'heading'} color={color} centered selectable={false}>
        {name}
      </Text>
      <Text variant="figure" color={color} allowFontScaling={false} selectable={false}>
        {formatCount(count)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  counters: { flexDirection: 'row', gap: space.sm, marginBottom: space.sm },
  counter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    borderWidth: stroke.control,
  },
  keep: { borderColor: colors.accent, backgroundColor: wash(colors.accent) },
  letGo: { borderColor: colors.edge, backgroundColor: colors.card },
}));
