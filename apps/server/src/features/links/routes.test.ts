import { expect, it } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';

it.each([APPLE, ANDROID])('has no %s until an app is named', async (path) => {
  expect((await server.http.get(path).expect(404)).body.error.message).toContain('is not set');
});

it('hands the apps the links that they open, and leaves the rest to the browser', async () => {
  const fingerprint = Array(32).fill('ab').join(':');
  const { http } = await server.another({
    IOS_APP_IDS: 'ABCDE12345.app.Example',
    ANDROID_CERT_FINGERPRINTS: fingerprint,
  });
  const read = async (path: string) =>
    (
      await http
        .get(path)
        .expect('Content-Type', /^application\/json/)
        .expect(200)
    ).body;

  const [{ appIDs, components }] = (await read(APPLE)).applinks.details;
  const opensApp = (path: string) =>
    components.some((rule: { '/': string }) =>
      new RegExp(`^${rule['/'].replaceAll('*', '.*')}$`).test(path),
    );
  expect(appIDs).toEqual(['ABCDE12345.app.Example']);
  const screens = ['/', '/posts/1', '/sign-in/link', '/pages/contact', '/calendar'];
  expect(
    [...screens, '/console', '/console/reports', '/api/export', '/account/devices'].filter(
      opensApp,
    ),
  ).toEqual(screens);

  expect(await read(ANDROID)).toMatchObject([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.hometidying.organizer',
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    },
  ]);
});
