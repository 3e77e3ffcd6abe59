import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../button';
import { Text } from '../text';
import { size, space, useHasLargeText } from '../theme';
import { Column } from './stack';

interface HeaderProps {
  title: string;
  above?: string;
  below?: ReactNode;
  trailing?: ReactNode;
}

/** A screen's large title. */
export function Header({ title, above, below, trailing }: HeaderProps): ReactElement {
  const stacked = useHasLargeText();
  return (
    <View style={stacked ? styles.stacked : styles.header}>
      <View style={!stacked && styles.words}>
        {above !== undefined && (
          <Text variant="small" color="soft">
            {above}
          </Text>
        )}
        <Text variant="title" level={1}>
          {title}
        </Text>
        {typeof below === 'string' ? <Text color="soft">{below}</Text> : below}
      </View>
      {trailing && <View style={styles.atEnd}>{trailing}</View>}
    </View>
  );
}

interface TopBarProps {
  onBack?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function TopBar({ onBack, trailing, children }: TopBarProps): ReactElement {
  const { t } = useLingui();
  return (
    <Column style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton label={t`Back`} icon="chevron-left" onPress={onBack} />}
      </View>
      <View style={styles.middle}>{children}</View>
      <View style={styles.side}>{trailing}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { gap: space.sm },
  atEnd: { alignSelf: 'flex-end' },
  words: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  side: { minWidth: size.touch, minHeight: size.touch },
  middle: { flex: 1, alignItems: 'center' },
});
