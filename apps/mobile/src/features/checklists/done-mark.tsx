import type { CategoryKind } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, size } from '@/ui';

/** Stands where the box would, for someone who may only watch. */
export function DoneMark({ done, kind }: { done: boolean; kind: CategoryKind }): ReactElement {
  return <View style={styles.mark}>{done && <Icon name="check" color={kind} bold />}</View>;
}

const styles = StyleSheet.create({
  mark: { width: size.row, alignItems: 'center' },
});
