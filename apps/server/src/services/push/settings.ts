import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { type } from 'arktype';
import { parseSettings } from '../../config/parse-settings.ts';
import { StartupError } from '../../config/startup-error.ts';
import { errorCode } from '../../error-facts.ts';

export interface ApnsCredentials {
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  sandbox: boolean;
}

export interface FcmCredentials {
  projectId: string;
  email: string;
  key: string;
}

export interface PushSettings {
  apns: ApnsCredentials | null;
  fcm: FcmCredentials | null;
  webPush: boolean;
}

type Environment = Record<string, string | undefined>;

const APNS_NAMES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'];

const switches = type({
  APNS_SANDBOX: "'on' | 'off' = 'off'",
  WEB_PUSH: "'on' | 'off' = 'on'",
});

const readServiceAccount = type('string.json.parse').to({
  project_id: /^[a-z][a-z\d.:-]+$/,
  client_email: 'string > 0',
  private_key: 'string',
});

function readFile(name: string, path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    throw new StartupError(`${name} names ${path}, which cannot be read (${errorCode(error)}).`);
  }
}

function keyTypeOf(pem: string): string | undefined {
  try {
    return createPrivateKey(pem).asymmetricKeyType;
  } catch {
    return undefined;
  }
}

function readApns(env: Environment, sandbox: boolean): ApnsCredentials | null {
  const [file, keyId, teamId, bundleId] = APNS_NAMES.map((name) => env[name]);
  if (!file || !keyId || !teamId || !bundleId) {
    const missing = APNS_NAMES.filter((name) => !env[name]);
    if (missing.length === APNS_NAMES.length) return null;
    throw new StartupError(`Pushes to iOS also need ${missing.join(', ')}.`);
  }
  const key = readFile('APNS_KEY_FILE', file);
  if (keyTypeOf(key) !== 'ec') throw new StartupError("APNS_KEY_FILE must be Apple's .p8 key.");
  return { key, keyId, teamId, bundleId, sandbox };
}

function readFcm({ FCM_KEY_FILE: file }: Environment): FcmCredentials | null {
  if (!file) return null;
  const account = readServiceAccount(readFile('FCM_KEY_FILE', file));
  if (account instanceof type.errors || keyTypeOf(account.private_key) !== 'rsa') {
    throw new StartupError("FCM_KEY_FILE must be a service account's JSON key.");
  }
  return { projectId: account.project_id, email: account.client_email, key: account.private_key };
}

/** Reads the key files too, so that a wrong one stops the start and not the first push. */
export function readPushSettings(env: Environment): PushSettings {
  const { APNS_SANDBOX, WEB_PUSH } = parseSettings(switches, env);
  return {
    apns: readApns(env, APNS_SANDBOX === 'on'),
    fcm: readFcm(env),
    webPush: WEB_PUSH === 'on',
  };
}
