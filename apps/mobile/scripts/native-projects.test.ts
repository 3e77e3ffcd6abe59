import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { APP_LINK_PATHS } from '@tidy/domain';
import { describe, expect, it } from 'vitest';
import { linkRoute } from '../src/features/shell/link-route.ts';
import systemTexts from '../src/locales/system-texts.json';

const SERVER = 'https://tidy.example.com';
const app = join(import.meta.dirname, '..');
const read = (...path) => readFileSync(join(...path), 'utf8');

async function ask(command: string) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['--no', '--', ...command.split(' '), '--json'],
    {
      cwd: app,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_SERVER_URL: SERVER },
    },
  );
  return JSON.parse(stdout);
}

// What `expo prebuild` writes into the two projects, and the libraries that their builds link.
const [config, apple, gradle, community] = await Promise.all([
  ask('expo config --type introspect'),
  ask('expo-modules-autolinking resolve --platform apple'),
  ask('expo-modules-autolinking resolve --platform android'),
  ask('expo-modules-autolinking react-native-config --platform android'),
]);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

const androidLibraries = [
  ...gradle.modules.flatMap(({ projects = [] }) => projects),
  ...Object.values(community.dependencies).flatMap(({ platforms }) => platforms.android ?? []),
]
  .map(({ sourceDir }) => join(sourceDir, 'src/main'))
  .filter((folder) => existsSync(join(folder, 'AndroidManifest.xml')))
  .map((folder) => ({ folder, xml: read(folder, 'AndroidManifest.xml') }));

describe('permissions', () => {
  it('on Android are the camera and a few that need no asking, with the libraries’ own', () => {
    const own = manifest['uses-permission'].map(({ $ }) => $);
    const removed = own.filter((each) => each['tools:node'] === 'remove');
    const names = new Set<string>([
      ...own.map((each) => each['android:name']),
      ...androidLibraries
        .flatMap(({ xml }) => [...xml.matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)])
        .map(([, name]) => name),
    ]).difference(new Set(removed.map((each) => each['android:name'])));

    expect(
      [...names].map((name: string) => name.replace('android.permission.', '')).sort(),
    ).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  it('do not hide the app from devices without a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  it('on iOS are the camera and photos, each explained in every language', () => {
    const reasons = ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd'].map(
      (name) => `NS${name}UsageDescription`,
    );
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // The development client adds the last, with a build step that strips it from a release.
    expect(new Set(asked)).toEqual(new Set([...reasons, 'NSLocalNetworkUsageDescription']));
    for (const texts of Object.values(systemTexts)) {
      expect(Object.keys(texts.ios)).toEqual(expect.arrayContaining(reasons));
    }
  });
});

describe('links', () => {
  const screens = readdirSync(join(app, 'src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map((file) => `/${file}`.replaceAll(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .map((route) => route.replaceAll(/\[.+?\]/g, '*'));
  const filter = application.activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  const isClaimed = (path) =>
    filter.data.some(
      ({ $ }) => path === $['android:path'] || path.startsWith($['android:pathPrefix']),
    );

  it('are those of the server’s host', () => {
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:tidy.example.com',
    ]);
    const hosts = filter.data.map(({ $ }) => `${$['android:scheme']}://${$['android:host']}`);
    expect(new Set(hosts)).toEqual(new Set([SERVER]));
  });

  it('each have a screen', () => {
    expect(APP_LINK_PATHS.filter((path) => !screens.includes(path))).toEqual([]);
  });

  it('are taken from the browser exactly when the app opens them', () => {
    const paths = [...screens, '/console', '/api/export'].map((path) => path.replaceAll('*', '1'));
    const opens = (path) => linkRoute(SERVER + path) === path;
    expect(paths.filter(isClaimed)).toEqual(paths.filter(opens));
    expect(opens('/calendar')).toBe(true);
  });
});

describe('backups hold nothing of the app, as the privacy page says,', () => {
  it('on Android, in the cloud and in the transfer to a new phone', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$).not.toHaveProperty('android:dataExtractionRules');
    const rules = androidLibraries.flatMap(({ folder, xml }) => {
      const name = /dataExtractionRules="@xml\/(\w+)"/.exec(xml)?.[1];
      return name ? read(folder, `res/xml/${name}.xml`) : [];
    });
    expect(rules).toHaveLength(1);
    for (const way of ['cloud-backup', 'device-transfer']) {
      const [section] = new RegExp(`<${way}>.*</${way}>`, 's').exec(rules[0]);
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        expect(section).toContain(`<exclude domain="${domain}" path="." />`);
      }
    }
  });

  it('on iOS, which links the code that marks its folder at each launch', () => {
    const subscribers = apple.modules.flatMap((module) => module.appDelegateSubscribers);
    expect(subscribers).toContain('NoBackupSubscriber');
  });
});
