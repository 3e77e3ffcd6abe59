import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, radius, stroke, themedStyles } from '@/ui';
import type { CardEnds } from './checklist-rows';

/** One row's share of the card that its sub-category's rows make together. */
export function CardSlice({
  first,
  last,
  children,
}: CardEnds & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    borderLeftWidth: stroke.hairline,
    borderRightWidth: stroke.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: stroke.hairline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: stroke.hairline,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
