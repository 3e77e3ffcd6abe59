// Metro keeps all that a package's index names. A web release leaves out these parts, which the
// app never runs. Take a name off its list before using it.

const anyOf = (names) => `(${names.join('|')})`;

/** Screens draw their own headers, and the tab bar and the navigators' views are the app's own. */
const ROUTER_PARTS = [
  'layouts/stack-utils/toolbar/index',
  'layouts/stack-utils/toolbar/StackToolbar(Client)?',
  'react-navigation/bottom-tabs/views/BottomTab(Bar|Item|View)',
  'react-navigation/native-stack/views/NativeStackView',
  'react-navigation/elements/(Badge|Button|Label/Label|MissingIcon|PlatformPressable)',
  'react-navigation/elements/Header/Header(BackButton|Background|Button|Title)?',
  'views/(Sitemap|useSitemap)',
];

const REACT_NATIVE_PARTS = [
  'Button',
  'CheckBox',
  'ImageBackground',
  'PanResponder',
  'Picker',
  'ProgressBar',
  'Touchable\\w*',
];

const LEFT_OUT = [
  new RegExp(`/expo-router/build/${anyOf(ROUTER_PARTS)}\\.js$`),
  new RegExp(`/react-native-web/dist/exports/${anyOf(REACT_NATIVE_PARTS)}/index\\.js$`),
  /\/react-native-screens\/lib\/module\/components\/(ScreenStackItem|tabs\/index)\.js$/,
  /\/uuid\/dist\/(v1|v3|v6|v7|v1ToV6|v6ToV1)\.js$/,
];

exports.isLeftOutOfWeb = (filePath) =>
  LEFT_OUT.some((pattern) => pattern.test(filePath.replaceAll('\\', '/')));
