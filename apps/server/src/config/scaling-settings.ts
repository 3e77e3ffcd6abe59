import { type } from 'arktype';
import { SECOND } from '../durations.ts';
import { readS3Settings, type S3Settings } from '../services/media/s3-settings.ts';
import { parseSettings, wholeNumber } from './parse-settings.ts';
import { StartupError } from './startup-error.ts';

const SHORTEST_SECRET = 32;

// The message leaves the value out, because it is the secret.
const secret = type('string').narrow(
  (text, ctx) =>
    text.length >= SHORTEST_SECRET ||
    ctx.reject({
      message: `must have at least ${SHORTEST_SECRET} characters. Make one with: openssl rand -hex 32`,
    }),
);

const environmentSchema = type({
  ROLE: "'serve' | 'work' | 'both' = 'both'",
  'SECRET_KEY?': secret,
  'METRICS_PORT?': wholeNumber(0, 65_535),
  METRICS_HOST: 'string = "127.0.0.1"',
  DRAIN_SECONDS: wholeNumber(0, 600).default('0'),
});

export interface ScalingSettings {
  role: 'serve' | 'work' | 'both';
  secretKey: string | undefined;
  s3: S3Settings | undefined;
  metrics: { host: string; port: number } | undefined;
  /** How long a server that was told to stop still takes requests, in milliseconds. */
  drainTime: number;
}

export function readScalingSettings(environment: NodeJS.ProcessEnv): ScalingSettings {
  const env = parseSettings(environmentSchema, environment);
  if (env.ROLE !== 'both' && !environment.DATABASE_URL) {
    throw new StartupError(
      `ROLE=${env.ROLE} needs DATABASE_URL, since the embedded database takes only one process.`,
    );
  }
  return {
    role: env.ROLE,
    secretKey: env.SECRET_KEY,
    s3: readS3Settings(environment),
    metrics:
      env.METRICS_PORT === undefined
        ? undefined
        : { host: env.METRICS_HOST, port: env.METRICS_PORT },
    drainTime: env.DRAIN_SECONDS * SECOND,
  };
}
