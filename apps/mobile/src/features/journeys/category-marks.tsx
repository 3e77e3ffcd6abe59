import type { CategoryKind } from '@tidy/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space, Text, useHasLargeText } from '@/ui';
import { shortCategoryName } from './categories';

interface CategoryMark {
  kind: CategoryKind;
  /** It names the category to screen readers. */
  ring: ReactNode;
  faint?: boolean;
  day?: string;
}

/** The categories side by side, each with its name and a day beneath its ring. */
export function CategoryMarks({ marks }: { marks: readonly CategoryMark[] }): ReactElement {
  const twoRows = useWindowDimensions().width < size.roomyPhone;
  const large = useHasLargeText();
  return (
    <View style={styles.marks}>
      {marks.map(({ kind, ring, faint, day }) => (
        <View key={kind} style={[styles.mark, twoRows && styles.third, large && styles.half]}>
          {ring}
          <Text
            aria-hidden
            variant="caption"
            color={faint ? 'soft' : 'ink'}
            centered
            style={styles.name}
          >
            {shortCategoryName(kind)}
          </Text>
          {day !== undefined && (
            <Text variant="caption" color={kind} centered>
              {day}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.sm },
  mark: { width: '20%', alignItems: 'center' },
  third: { width: '33%' },
  half: { width: '50%' },
  name: { marginTop: space.sm },
});
