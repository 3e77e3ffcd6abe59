import './native/surroundings';
import '@/i18n';
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => require('./native/sqlite'));
jest.mock('expo-sqlite/kv-store', () => require('./native/stores').keyValueStore);
jest.mock('expo-secure-store', () => require('./native/stores').secureStore);
jest.mock('expo-file-system', () => require('./native/files'));
jest.mock('expo-image', () => require('./native/image'));
jest.mock('expo-image-manipulator', () => require('./native/image-manipulator'));
jest.mock('react-native-image-picker', () => require('./native/camera').imagePicker);
jest.mock('react-native-permissions', () => require('./native/camera').permissions);
jest.mock('expo-localization', () => require('./native/surroundings').localization);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@react-native-community/netinfo', () => require('./native/surroundings').netInfo);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// On iOS the picker is a view, which Jest can draw. On Android it is a dialog of the system's.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: () => {} } },
);
jest.mock('react-native-sortables', () => require('./native/sortables'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-notifications', () => require('./native/notifications').notifications);
