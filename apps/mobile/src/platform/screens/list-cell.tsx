/** A FlashList cell. Phones order what they read aloud by its place on the screen. */
export { View as ListCell } from 'react-native';
