import { createECDH } from 'node:crypto';
import type { Sql } from '../../db/database.ts';
import { insertNew } from '../../db/insert-new.ts';
import type { VapidKeys } from '../../services/push/web-push.ts';
import { WebPushKeys } from './entities.ts';

const name = 'vapid';

function generate(): VapidKeys {
  const pair = createECDH('prime256v1');
  const publicKey = pair.generateKeys('base64url');
  // Node leaves out leading zeros, and the key must be 32 bytes.
  const privateKey = Buffer.from(pair.getPrivateKey('hex').padStart(64, '0'), 'hex');
  return { publicKey, privateKey: privateKey.toString('base64url') };
}

/** The first server to start makes the keys. Every browser's subscription depends on them. */
export async function loadVapidKeys(sql: Sql): Promise<VapidKeys> {
  await insertNew(sql, WebPushKeys, { name, ...generate() });
  const { publicKey, privateKey } = await sql.manager.findOneByOrFail(WebPushKeys, { name });
  return { publicKey, privateKey };
}
