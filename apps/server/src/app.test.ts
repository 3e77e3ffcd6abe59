import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { askForMail, newTidier } from './testing/people.ts';
import { newFolder, removeFolder } from './testing/temp-folder.ts';
import { startTestServer } from './testing/test-server.ts';

const folder = newFolder();
afterAll(() => removeFolder(folder));
for (const [path, content] of Object.entries({
  'outside.txt': 'private',
  'web/index.html': '<p>The app</p>',
  'web/sw.js': 'worker',
  'web/assets/font.1a2b.ttf': 'font',
  'web/_expo/static/app-1a2b.js': 'script',
  'web/_expo/static/app-1a2b.js.br': brotliCompressSync('script'),
  'web/_expo/static/app-1a2b.js.gz': gzipSync('script'),
})) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), content);
}

const server = await startTestServer({ env: { WEB_DIR: join(folder, 'web') } });
const { http } = server;

describe('a request body', () => {
  const deep = `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

  it.each([
    ['cut off', 'json', '{"email":', 400, 'invalid_json'],
    ['a bare value', 'json', 'null', 400, 'invalid_json'],
    ['a list', 'json', '[]', 400, 'invalid_json'],
    ['empty', 'json', '', 400, 'invalid_input'],
    ['deeply nested', 'json', deep, 413, 'too_large'],
    ['a form', 'form', 'email=a@b.co', 415, 'unsupported_type'],
    ['over 1 MB', 'json', JSON.stringify({ email: 'a'.repeat(2 ** 20) }), 413, 'too_large'],
  ])('that is %s is refused', async (_, type, text, status, code) => {
    const reply = await http.post('/api/sign-in').type(type).send(text).expect(status);
    expect(reply.body.error.code).toBe(code);
  });
});

describe('the web app', () => {
  it.each(['/', '/sign-in/link', '/checklists/clothing'])('has its page at %s', async (path) => {
    await http.get(path).expect(200, '<p>The app</p>').expect('Cache-Control', 'no-cache');
  });

  it('is cached for good only where a name holds a hash', async () => {
    await http.get('/_expo/static/app-1a2b.js').expect('Cache-Control', /immutable/);
    await http.get('/assets/font.1a2b.ttf').expect('Cache-Control', /immutable/);
    const worker = await http.get('/sw.js').expect('Cache-Control', 'no-cache');
    await http.get('/sw.js').set('If-None-Match', String(worker.headers.etag)).expect(304);
  });

  it.each(['br', 'gzip'])('is sent precompressed as %s', async (encoding) => {
    await http
      .get('/_expo/static/app-1a2b.js')
      .set('Accept-Encoding', encoding)
      .expect('Content-Encoding', encoding)
      .expect('Content-Type', /javascript/)
      .expect(200, 'script');
  });

  it('is sent whole when the range makes no sense', async () => {
    await http.get('/sw.js').set('Range', 'bytes=5-2').expect(200, 'worker');
  });

  it.each(['/api', '/api/nothing', '/_expo/static/old.js', '/assets/old', '/%2e%2e/outside.txt'])(
    'does not stand in for %s',
    async (path) => {
      expect((await http.get(path).expect(404)).body.error.code).toBe('not_found');
    },
  );
});

it('names the methods that an address takes', async () => {
  await http.get('/api/sign-in').expect(405).expect('Allow', 'POST');
});

it('answers /config without a session', async () => {
  expect((await http.get('/config').expect(200)).body.flags).toEqual({
    everyoneFeed: true,
    content: true,
  });
});

it('forbids inline script, and insists on HTTPS only where it has it', async () => {
  const plain = (await http.get('/')).headers;
  expect(plain['content-security-policy']).toMatch(
    /script-src 'self' 'wasm-unsafe-eval' 'sha256-[^']+';/,
  );
  expect(plain['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(plain).not.toHaveProperty('strict-transport-security');

  const secure = await server.another({ PUBLIC_URL: 'https://tidy.test' });
  await secure.http
    .get('/')
    .set('Host', 'tidy.test')
    .expect('Strict-Transport-Security', /max-age/)
    .expect('Content-Security-Policy', /upgrade-insecure-requests/);
  await secure.http.get('/health').expect('Strict-Transport-Security', /max-age/);
});

it('lets only DEV_ORIGIN call from another origin, and read refusals too', async () => {
  const DEV_ORIGIN = 'http://localhost:8081';
  const dev = await server.another({ DEV_ORIGIN });
  const allowed = async (target: typeof http, origin: string) =>
    (await target.get('/api/me').set('Origin', origin)).headers['access-control-allow-origin'];

  expect(await allowed(dev.http, DEV_ORIGIN)).toBe(DEV_ORIGIN);
  expect(await allowed(dev.http, 'http://other.test')).toBeUndefined();
  expect(await allowed(http, DEV_ORIGIN)).toBeUndefined();
  await dev.http
    .options('/api/me')
    .set({ Origin: DEV_ORIGIN, 'Access-Control-Request-Method': 'PATCH' })
    .expect(204);
});

it('hides the cause of a fault from the caller, and all secrets from the log', async () => {
  const { token } = await newTidier(server);
  const { email, code, linkToken } = await askForMail(server);
  await server
    .call('POST /api/sessions', { body: { email, code } })
    .query({ linkToken })
    .expect(200);
  await server.rows(`ALTER TABLE users ADD CONSTRAINT no_bio CHECK (bio IS NULL)`);
  const reply = await server
    .call('PATCH /api/me', { token, body: { bio: 'My diary' } })
    .expect(500);

  expect(reply.text).not.toContain('no_bio');
  const log = server.logLines.join('');
  expect(log).toContain('no_bio');
  expect(log).toContain('"route":"POST /api/sessions","status":200');
  for (const secret of [token, email, `"${code}"`, linkToken, 'My diary']) {
    expect(log).not.toContain(secret);
  }
});
