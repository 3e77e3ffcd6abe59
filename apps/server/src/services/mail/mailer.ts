import type { CategoryKind } from '@tidy/domain';
import type { Database, Sql } from '../../db/database.ts';

/** A mail's content is plain text throughout, so that no user's words can become markup. */
export type Block =
  | { kind: 'text' | 'heading' | 'small' | 'code'; text: string }
  | { kind: 'button'; text: string; url: string }
  | { kind: 'quote'; text: string; by: string; link: { text: string; url: string } }
  | { kind: 'progress'; rows: { label: string; percent: number; color: CategoryKind }[] };

export interface Letter {
  to: string;
  subject: string;
  title: string;
  blocks: Block[];
  /** Takes a POST from the reader's mail program. */
  unsubscribeUrl?: string;
}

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
  /** Delivers what is waiting and due. */
  drain(db: Database, onRefused: OnRefused, stopping?: AbortSignal): Promise<void>;
}
