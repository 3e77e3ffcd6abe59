import { Fragment } from 'react';
import { View } from 'react-native';

/** Dragging needs the phone's UI thread. This draws the rows, and a test fires `dragEnd` on it. */
function Grid({ data, renderItem, onDragEnd }) {
  return (
    <View testID="sortable" {...{ onDragEnd }}>
      {data.map((item, index) => (
        <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>
      ))}
    </View>
  );
}

export default { Grid, Handle: View };
