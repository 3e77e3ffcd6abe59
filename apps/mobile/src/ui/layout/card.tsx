import { Fragment, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { radius, space, stroke, themedStyles } from '../theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of `Row`s, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows: unknown[] = [children].flat(2);
  const first = rows.findIndex(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map(
        (row, index) =>
          isValidElement(row) && (
            <Fragment key={row.key ?? index}>
              {index > first && <Divider />}
              {row}
            </Fragment>
          ),
      )}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: stroke.hairline,
    borderRadius: radius.card,
  },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: stroke.hairline, marginHorizontal: space.lg, backgroundColor: colors.line },
}));
