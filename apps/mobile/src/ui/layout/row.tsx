import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import type { IconName } from '../icons';
import { Text } from '../text';
import { size, space } from '../theme';
import type { ColorName } from '../theme';
import { Touchable } from '../touchable';

export interface RowContentProps {
  label: string;
  icon?: IconName;
  /** Stands where the icon would, such as someone's picture. */
  leading?: ReactNode;
  /** A second, smaller line. */
  detail?: string;
  /** The current setting, at the end of the row. */
  value?: string;
  color?: ColorName;
  valueColor?: ColorName;
  /** Words to press. They move below the label when the row is too narrow for both. */
  action?: ReactNode;
  trailing?: ReactNode;
}

type RowProps = RowContentProps & { onPress?: () => void };

export function Row({ onPress, ...content }: RowProps): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      <RowContent {...content} />
    </Touchable>
  ) : (
    <View style={rowStyle}>
      <RowContent {...content} />
    </View>
  );
}

/** A row that opens a sheet or a screen. */
export function OpeningRow(props: RowProps): ReactElement {
  return <Row trailing={<Icon name="chevron-right" color="soft" />} {...props} />;
}

export function RowContent(props: RowContentProps): ReactElement {
  const { label, icon, detail, value, color, valueColor = 'soft', action, trailing } = props;
  return (
    <>
      {icon ? <Icon name={icon} color={color} /> : props.leading}
      <View style={styles.words}>
        <View style={styles.shrinks}>
          <Text color={color}>{label}</Text>
          {detail !== undefined && (
            <Text variant="small" color="soft">
              {detail}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color={valueColor} style={styles.shrinks}>
            {value}
          </Text>
        )}
        {action}
      </View>
      {trailing}
    </>
  );
}

export const rowStyle = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}).row;

const styles = StyleSheet.create({
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinks: { flexShrink: 1 },
});
