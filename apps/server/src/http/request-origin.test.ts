import { randomUUID } from 'node:crypto';
import { createClient } from '@tidy/api';
import { expect, it } from 'vitest';
import { newAddress, newTidier } from '../testing/people.ts';
import { startTestServer } from '../testing/test-server.ts';

const PUBLIC_URL = 'https://tidy.example';
const server = await startTestServer({ env: { PUBLIC_URL } });
const { token, item, journeyId } = await newTidier(server);
const upload = { id: randomUUID(), purpose: 'item', itemId: item.id, phase: 'before' } as const;
const PROXIED = { 'X-Forwarded-For': '203.0.113.7' };

it.each([
  ['http://attic.local:3000', { Host: 'attic.local:3000' }],
  ['http://[fd00::2]:3000', { Host: '[fd00::2]:3000' }],
  [
    'https://www.tidy.example',
    { ...PROXIED, Host: 'www.tidy.example', 'X-Forwarded-Proto': 'https' },
  ],
  [
    'https://attic',
    { ...PROXIED, 'X-Forwarded-Host': 'attic, app', 'X-Forwarded-Proto': 'https,http' },
  ],
  ['https://attic:8443', { ...PROXIED, Host: 'app:3000', 'Tidy-Origin': 'https://attic:8443' }],
  [PUBLIC_URL, { Host: 'tidy.example' }],
  [PUBLIC_URL, { ...PROXIED, Host: '127.0.0.1:3000' }],
  [PUBLIC_URL, { Host: 'a";script-src', 'Tidy-Origin': 'javascript:alert(1)' }],
])('puts photos at %s for a request with %j', async (origin, headers) => {
  const { body } = await server.call('POST /api/uploads', { token, body: upload }).set(headers);
  expect(new URL(body.url).origin).toBe(origin);
});

it('follows a TLS proxy when neither PUBLIC_URL nor TRUST_PROXY is set', async () => {
  const { body } = await (
    await server.another()
  )
    .call('POST /api/uploads', { token, body: upload })
    .set({ ...PROXIED, Host: 'tidy.example', 'X-Forwarded-Proto': 'https' });
  expect(new URL(body.url).origin).toBe(PUBLIC_URL);
});

it("gives the app's client URLs under the address that it uses", async () => {
  const api = createClient({ baseUrl: server.url, token: () => token });
  const { url } = await api('POST /api/uploads', { body: upload });
  expect(new URL(url).origin).toBe(server.url);
});

it('keeps PUBLIC_URL in mails, and in addresses that are passed on', async () => {
  const forged = { Host: 'evil.example', 'Tidy-Origin': 'https://evil.example' };
  await server.call('POST /api/sign-in', { body: { email: newAddress() } }).set(forged);
  const calendar = await server
    .call('PUT /api/journeys/:id/calendar', { token, params: { id: journeyId } })
    .set(forged);
  const links = [server.mails.at(-1)?.link, calendar.body.url];
  expect(links.map((link) => new URL(link).origin)).toEqual([PUBLIC_URL, PUBLIC_URL]);
});

it('lets a page under a second, plain name load its files and open its socket', async () => {
  const policyAt = async (Host: string) =>
    (await server.http.get('/api/docs').set({ Host })).headers['content-security-policy'];
  expect(await policyAt('attic.local:3000')).toContain(' ws://attic.local:3000 ');
  expect(await policyAt('attic.local:3000')).not.toContain('upgrade-insecure-requests');
  expect(await policyAt('tidy.example')).toContain('upgrade-insecure-requests');
});
