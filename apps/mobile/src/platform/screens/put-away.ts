import type { ViewStyle } from 'react-native';

/** For a view that takes no room now and will soon be back. */
export const putAway: ViewStyle = { display: 'none' };
