import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';

// Browsers keep the focused field in view themselves.
export { Fragment as KeyboardRoot } from 'react';
export { View as KeyboardFooter, View as KeyboardRoom } from 'react-native';

export function KeyboardScroll({
  clearance: _clearance,
  ...props
}: ScrollViewProps & { clearance: number }): ReactElement {
  return <ScrollView {...props} />;
}
