import { APP_LINK_PATHS } from '@tidy/domain';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import systemTexts from './src/locales/system-texts.json';

const APP_ID = 'app.hometidying.organizer';
const PAPER = { light: '#FAF7F2', dark: '#171513' };
const ACCENT = '#2F5D50';

// Both systems hand an app only links over HTTPS, on the default port.
const server = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
const linkHosts = server?.protocol === 'https:' && server.port === '' ? [server.hostname] : [];
// Android matches a path whole or by its beginning.
const androidPaths = new Set(APP_LINK_PATHS.map((path) => path.replace(/\*.*/, '*')));

const config: ExpoConfig = {
  name: 'Home Tidying Organizer',
  slug: 'home-tidying-organizer',
  version,
  scheme: 'hometidying',
  icon: './assets/icon.png',
  locales: systemTexts,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: 'Take before and after photos of the places you tidy.',
      // The system picker needs no access, but the App Store wants this for code that could ask.
      NSPhotoLibraryUsageDescription: 'Choose before and after photos of the places you tidy.',
      NSPhotoLibraryAddUsageDescription: 'Save a copy of a photo when you ask for one.',
    },
  },
  android: {
    package: APP_ID,
    // Firebase's file for this app. Without it Android gets no push token, and all else works.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [...androidPaths].map((path) => ({
        scheme: 'https',
        host,
        ...(path.endsWith('*') ? { pathPrefix: path.slice(0, -1) } : { path }),
      })),
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    // A restored backup would hold an account's notes without the session that guards them.
    // modules/no-backup does the same for iOS, and for Android's transfer to a new phone.
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // For notifications that an app schedules itself. Ours all come from the server.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single' },
  // Otherwise whatever two lazy screens share joins the first load.
  experiments: { chunking: { mode: 'granular' } },
  plugins: [
    // lazyScreen splits by feature instead, which spares the first screen a round trip.
    ['expo-router', { sitemap: false, asyncRoutes: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: PAPER.light,
        dark: { backgroundColor: PAPER.dark },
      },
    ],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
    './scripts/optional-camera.js',
    [
      'expo-notifications',
      { icon: './public/icons/notification.png', color: ACCENT, defaultChannel: 'default' },
    ],
    ['expo-localization', { supportedLocales: ['en', ...Object.keys(systemTexts)] }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
