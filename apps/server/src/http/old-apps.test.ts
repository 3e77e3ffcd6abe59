import { OLDEST_PROTOCOL, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@tidy/api';
import { expect, it } from 'vitest';
import { itemChange, newTidier } from '../testing/people.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer();

it.for([
  { version: '1', code: 'app_too_old' },
  { version: '2', code: 'app_too_old' },
  { version: 'new', code: 'invalid_input' },
  { version: String(OLDEST_PROTOCOL), code: undefined },
  { version: String(PROTOCOL_VERSION + 1), code: undefined },
  { version: null, code: undefined },
])('answers a change from an app of version $version with $code', async ({ version, code }) => {
  const { sync, item, clothes } = await newTidier(server);
  const headers = version === null ? {} : { [PROTOCOL_HEADER]: version };
  const { body } = await sync([itemChange(server, item.id, { done: true })]).set(headers);
  expect(body.error?.code).toBe(code);
  expect((await clothes())[0]?.done).toBe(code === undefined);
});

it('tells an app its own version', async () => {
  const { sync } = await newTidier(server);
  await sync([]).set(PROTOCOL_HEADER, '99').expect(PROTOCOL_HEADER, String(PROTOCOL_VERSION));
});
