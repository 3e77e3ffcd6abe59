import { expect, it } from 'vitest';
import { newAddress } from '../testing/people.ts';
import { startTestServer } from '../testing/test-server.ts';
import { clientNetwork } from './client-network.ts';

const server = await startTestServer();

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['203.0.113.7:50123', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:DB8:0:1:a:b:c:d', '2001:db8:0:1::/64'],
  ['[2001:db8:0:1::9]:50123', '2001:db8:0:1::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  ['not an address', 'unknown'],
  ['', 'unknown'],
])('counts "%s" as %s', (ip, network) => {
  expect(clientNetwork(ip)).toBe(network);
});

async function statusesFor(TRUST_PROXY: string, forwarded: string[]) {
  const { call } = await server.another({ TRUST_PROXY, SIGN_IN_LIMIT_PER_IP: '1' });
  const statuses: number[] = [];
  for (const header of forwarded) {
    const request = call('POST /api/sign-in', { body: { email: newAddress() } });
    statuses.push((await request.set('X-Forwarded-For', header)).status);
  }
  return statuses;
}

it('gives a whole /64 one limit', async () => {
  const forwarded = ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', '2001:db8:0:2::1'];
  expect(await statusesFor('1', forwarded)).toEqual([204, 429, 204]);
});

it('believes X-Forwarded-For only as far as there are proxies', async () => {
  expect(await statusesFor('0', ['192.0.2.1', '192.0.2.2'])).toEqual([204, 429]);
  const claimed = ['192.0.2.3, 192.0.2.9', '192.0.2.4, 192.0.2.9'];
  expect(await statusesFor('1', claimed)).toEqual([204, 429]);
  expect(await statusesFor('2', claimed)).toEqual([204, 204]);
});
