import { maySee, type JourneyRecord, type Role } from '@tidy/domain';

/** A record as the server stores it. */
export interface RecordRow {
  readonly id: string;
  /** The journey's version at this record's last write. No two rows of a journey share one. */
  readonly version: number;
  /** Null once erased. */
  readonly record: JourneyRecord | null;
  /** Of an erased record: only the owner ever saw it, so nobody else is told its id. */
  readonly wasPrivate?: boolean;
}

export function isSeenBy(role: Role, { record, wasPrivate }: RecordRow): boolean {
  return record ? maySee(role, record.type) : role === 'owner' || !wasPrivate;
}
