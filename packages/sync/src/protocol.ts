import { type } from 'arktype';
import { isRecordType } from '@tidy/domain';
import { sentFields } from '@tidy/domain/schemas';
import { MAX_CHANGES_PER_REQUEST } from './limits.ts';

/** Only the envelope: what a change sets is checked on its own, so a bad one blocks no other. */
const sentChange = type({
  '+': 'reject',
  type: 'string <= 40',
  id: 'string <= 40',
  at: '0 <= number.integer <= 9007199254740991',
  set: 'Record<string, unknown>',
  /** What the device saw of the record's texts, parent and children when it made the change. */
  'base?': 'Record<string, unknown>',
});

export const syncRequest = type({
  '+': 'reject',
  cursor: 'string <= 100 | null',
  /** Pull everything again, while the cursor still tells whether the server was restored. */
  'fromStart?': 'boolean',
  changes: sentChange.array().atMostLength(MAX_CHANGES_PER_REQUEST),
});

const refusal = type({
  /** The change's place in the request. */
  index: 'number.integer',
  type: 'string',
  id: 'string',
  code: 'string',
  message: 'string',
  'field?': 'string',
});

/** A newer server may send types that this build does not know. They pass, and are skipped. */
const sentRecord = type({
  type: 'string',
  id: 'string',
  fields: 'object',
  stamps: 'Record<string, number>',
  'overwritten?': 'Record<string, number[]>',
}).narrow((record) => !isRecordType(record.type) || sentFields[record.type].allows(record.fields));

export const syncReply = type({
  cursor: 'string',
  now: 'number',
  /** Whether another page of records is waiting. */
  more: 'boolean',
  records: sentRecord.array(),
  /** The ids of records that were deleted long ago and are now gone for good. */
  erased: 'string[]',
  refused: refusal.array(),
});

export type SentChange = typeof sentChange.infer;
export type SentRecord = typeof sentRecord.infer;
export type SyncRequest = typeof syncRequest.infer;
export type SyncReply = typeof syncReply.infer;
export type Refusal = typeof refusal.infer;

export type RefusalCode =
  'invalid_input' | 'not_found' | 'erased' | 'journey_full' | 'no_room' | 'forbidden' | 'changed';

/** Why a whole request was turned back, with none of its changes applied. */
export type TurnBackCode = 'clock_ahead' | 'stale_cursor';
