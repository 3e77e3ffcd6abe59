import { categoryKind, language } from '@tidy/domain/schemas';
import { type } from 'arktype';
import type { Database, Sql } from '../../db/database.ts';

const block = type.or(
  { kind: "'text' | 'heading' | 'small' | 'code'", text: 'string' },
  { kind: "'button'", text: 'string', url: 'string' },
  { kind: "'quote'", text: 'string', by: 'string', link: { text: 'string', url: 'string' } },
  {
    kind: "'progress'",
    rows: type({ label: 'string', percent: 'number', color: categoryKind }).array(),
  },
);

/** Its content is plain text throughout, so that no user's words can become markup. */
export const letterSchema = type({
  to: 'string',
  subject: 'string',
  title: 'string',
  blocks: block.array(),
  /** For the words around the blocks. Without it they are English. */
  'language?': language,
  /** Takes a POST from the reader's mail program. */
  'unsubscribeUrl?': 'string',
});

export type Block = typeof block.infer;
export type Letter = typeof letterSchema.infer;

export interface Mail extends Letter {
  id: string;
  /** Past this many milliseconds it is of no use, and is dropped unsent. */
  lifetime: number;
  /** The account whose deletion withdraws the mail. */
  userId?: string;
  signIn?: { code: string; link: string };
}

/** Told of a mail that can never be delivered, in the transaction that drops it. */
export type OnRefused = (tx: Sql, mailId: string) => Promise<void>;

export interface Mailer {
  /** Call it last in the transaction that causes the mail. */
  send(tx: Sql, mail: Mail): Promise<void>;
  /** Tries once, without the database, and says whether the letter was accepted. */
  sendNow(id: string, letter: Letter): Promise<boolean>;
  /** Delivers what is waiting and due. */
  drain(db: Database, onRefused: OnRefused, stopping?: AbortSignal): Promise<void>;
}
