import { type } from 'arktype';
import { parseSettings } from '../../config/parse-settings.ts';
import { StartupError } from '../../config/startup-error.ts';

export interface S3Settings {
  /** The bucket's own address. */
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

// The message leaves the value out, in case a secret was put into it.
const bucketUrl = type('string').narrow((text, ctx) => {
  const url = URL.parse(text);
  return (
    (url !== null && /^https?:$/.test(url.protocol) && url.href === url.origin + url.pathname) ||
    ctx.reject({ message: "must be a bucket's address, such as https://s3.example/photos" })
  );
});

const environmentSchema = type({
  'S3_URL?': bucketUrl,
  S3_REGION: 'string = "us-east-1"',
  'S3_ACCESS_KEY_ID?': 'string',
  'S3_SECRET_ACCESS_KEY?': 'string',
});

export function readS3Settings(environment: NodeJS.ProcessEnv): S3Settings | undefined {
  const {
    S3_URL: endpoint,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = parseSettings(environmentSchema, environment);
  if (endpoint && accessKeyId && secretAccessKey) {
    return { endpoint, region, accessKeyId, secretAccessKey };
  }
  if (!endpoint && !accessKeyId && !secretAccessKey) return undefined;
  throw new StartupError('Set S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY together.');
}
