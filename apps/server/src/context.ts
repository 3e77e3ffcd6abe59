import type { Settings } from './config/settings.ts';
import type { Database } from './db/database.ts';
import type { Log } from './log.ts';
import type { Mailer } from './services/mail/mailer.ts';
import type { MediaStore } from './services/media/media-store.ts';
import type { Pusher } from './services/push/pusher.ts';
import type { ScratchFolder } from './services/scratch-folder.ts';

/** All that features need from outside. `cli/open-context.ts` fills it for real, and tests fill their own. */
export interface Context {
  settings: Settings;
  /** The origin at which people reach this server. */
  publicUrl: string;
  db: Database;
  mailer: Mailer;
  pusher: Pusher;
  vapidPublicKey: string;
  media: MediaStore;
  scratch: ScratchFolder;
  log: Log;
  /** Epoch milliseconds. */
  clock: () => number;
  signInCodeKey: Buffer;
  urlSigningKey: Buffer;
  suspensionKey: Buffer;
}
