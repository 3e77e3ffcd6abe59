import { expect, it } from 'vitest';
import { readScalingSettings } from './scaling-settings.ts';

it('serves and works, with no metrics and no bucket, unless told otherwise', () => {
  const foreign = { AWS_ACCESS_KEY_ID: 'a', AWS_SECRET_ACCESS_KEY: 'b' };
  expect(readScalingSettings(foreign)).toEqual({ role: 'both', drainTime: 0 });
  expect(readScalingSettings({ METRICS_PORT: '9464', HOST: '0.0.0.0' }).metrics).toEqual({
    host: '127.0.0.1',
    port: 9464,
  });
});

it.each([
  [{ ROLE: 'serve' }, 'ROLE=serve needs DATABASE_URL'],
  [{ SECRET_KEY: 'hunter2' }, /^SECRET_KEY must have at least 32(?!.*hunter2)/],
  [{ S3_URL: 'https://me:hunter2@s3.example/a' }, /^S3_URL must be a bucket's(?!.*hunter2)/],
  [{ S3_URL: 'https://s3.example/a', AWS_ACCESS_KEY_ID: 'a' }, 'S3_SECRET_ACCESS_KEY together'],
])('refuses %j', (environment, message) => {
  expect(() => readScalingSettings(environment)).toThrow(message);
});
