import { expect, it } from 'vitest';
import { checkPhoneServer } from './phone-server.js';

it.each([
  ['https://tidy.example.com', false],
  ['http://192.168.1.20:3000', true],
])('builds for %s when dev is %s', (address, dev) => {
  expect(() => checkPhoneServer(address, { dev })).not.toThrow();
});

it.each([
  ['', true, "needs its server's address"],
  ['tidy.example.com', false, "needs its server's address"],
  ['http://tidy.example.com', false, 'refuses plain HTTP'],
  ['http://192.168.1.20:3000', false, 'refuses plain HTTP'],
])('refuses "%s" when dev is %s', (address, dev, cause) => {
  expect(() => checkPhoneServer(address, { dev })).toThrow(cause);
});
