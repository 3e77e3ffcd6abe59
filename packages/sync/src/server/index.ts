export { DAYS_UNTIL_ERASED, MAX_RECORDS, MAX_TEXT_LENGTH } from '../limits.ts';
export { addRecord, type Objection } from './admission.ts';
export { answerIfIdle, answerSync, type Answered, type TurnedBack } from './answer.ts';
export { cursorAt } from './cursor.ts';
export { editLedger } from './draft.ts';
export { eraseExpired } from './erasure.ts';
export * from './ledger.ts';
export { isStanding } from './standing.ts';
export type { Sender } from './senders.ts';
