import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space, useHasLargeText } from './theme';

// Not in this folder's index, which is part of the web's first load.

export interface Figure {
  readonly value: string;
  readonly label: string;
}

/** A few numbers with their names: three to a row, four as two rows of two. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  const large = useHasLargeText();
  const across = figures.length === 3 ? styles.third : styles.half;
  return (
    <View style={styles.figures}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={large ? styles.whole : across}>
          <Text variant="section">{value}</Text>
          <Text variant="small" color="soft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  third: { flexGrow: 1 },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
});
