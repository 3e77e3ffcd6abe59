// In a browser the gesture library needs these, which Safari has only from version 17.
import 'core-js/es/set/difference';
import 'core-js/es/set/intersection';
import 'core-js/es/set/union';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { StyleProp, ViewStyle } from 'react-native';

// Only the Reorder screen may import this file: its libraries outweigh the rest of the web app.

interface SortableListProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  onMove: (row: Row, toIndex: number) => void;
  contentStyle: StyleProp<ViewStyle>;
}

/** A scrolling list whose rows are dragged by their `DragHandle`. */
export function SortableList<Row extends { id: string }>(
  props: SortableListProps<Row>,
): ReactElement {
  const { rows, renderRow, onMove, contentStyle } = props;
  const scroll = useAnimatedRef<Animated.ScrollView>();
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scroll} contentContainerStyle={contentStyle}>
        <Sortable.Grid
          data={[...rows]}
          renderItem={({ item, index }) => renderRow(item, index)}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            const row = data[toIndex];
            if (row && fromIndex !== toIndex) onMove(row, toIndex);
          }}
          customHandle
          dragActivationDelay={0}
          // A drag takes two frames to begin, and by default a hand that moves meanwhile cancels it.
          dragActivationFailOffset={Infinity}
          activeItemScale={1}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          overDrag="vertical"
          scrollableRef={scroll}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

export const DragHandle = Sortable.Handle;
