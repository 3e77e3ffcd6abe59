import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { radius, size, space, stroke, themedStyles, useHasLargeText } from './theme';
import { Touchable } from './touchable';

// Not in this folder's index, which is part of the web's first load.

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && styles.chosenChip]}>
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
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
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
