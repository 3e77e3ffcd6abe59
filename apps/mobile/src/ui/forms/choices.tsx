import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { radius, size, space, stroke, themedStyles, useHasLargeText } from '../theme';
import { Touchable } from '../touchable';

// Not in this folder's index, which is part of the web's first load.

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

type Choices<Value> = Pick<ChoicesProps<Value>, 'label' | 'options'>;

interface ChipGroupProps<Value> extends Choices<Value> {
  kind: 'radio' | 'checkbox';
  values: readonly Value[];
  onPress: (value: Value) => void;
}

function ChipGroup<Value>({ kind, label, options, values, onPress }: ChipGroupProps<Value>) {
  const styles = useStyles();
  const close = !useHasLargeText() && kind === 'checkbox';
  return (
    <View
      role={kind === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.chips, !close && styles.apart]}
    >
      {options.map((option) => {
        const chosen = values.includes(option.value);
        return (
          <Touchable
            key={option.label}
            role={kind}
            aria-checked={chosen}
            onPress={() => onPress(option.value)}
            style={[styles.target, close && styles.closeTarget]}
          >
            <View style={[styles.chip, close && styles.closeChip, chosen && styles.chosenChip]}>
              <Text variant={chosen ? 'label' : 'small'} color={chosen ? 'onAccent' : 'ink'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function Chips<Value>({ value, onChange, ...choices }: ChoicesProps<Value>): ReactElement {
  return <ChipGroup kind="radio" values={[value]} onPress={onChange} {...choices} />;
}

interface ToggleChipsProps<Value> extends Choices<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Any number of them can be on. They stand close, so that a week fits on one line. */
export function ToggleChips<Value>(props: ToggleChipsProps<Value>): ReactElement {
  const { values, onChange, ...choices } = props;
  const toggle = (value: Value): void =>
    onChange(values.includes(value) ? values.filter((each) => each !== value) : [...values, value]);
  return <ChipGroup kind="checkbox" values={values} onPress={toggle} {...choices} />;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const styles = useStyles();
  const stacked = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !stacked && styles.across]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !stacked && styles.share]}
          >
            <View style={[styles.face, chosen && styles.chosenFace]}>
              <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'ink' : 'soft'} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  apart: { columnGap: space.sm },
  target: {
    maxWidth: '100%',
    minHeight: size.touch,
    minWidth: size.touch,
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    borderWidth: stroke.hairline,
    borderColor: colors.edge,
  },
  closeTarget: { minWidth: size.control, paddingEnd: space.xs },
  closeChip: { alignItems: 'center', paddingHorizontal: space.xs },
  chosenChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  across: { flexDirection: 'row' },
  share: { flex: 1 },
  track: { borderRadius: radius.card, backgroundColor: colors.sunken },
  segment: { minHeight: size.touch, padding: space.xs, borderRadius: radius.card },
  face: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.control },
  chosenFace: {
    backgroundColor: colors.card,
    borderWidth: stroke.hairline,
    borderColor: colors.edge,
  },
}));
