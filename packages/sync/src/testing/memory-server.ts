import type { Edit, Journey, JourneyRecord, PhotoPhase, PhotoRecord, Role } from '@tidy/domain';
import { startingRecords } from '@tidy/domain/default-checklist';
import { syncReply, syncRequest, type SyncReply, type SyncRequest } from '../protocol.ts';
import {
  addRecord,
  answerSync,
  editLedger,
  emptyLedger,
  entriesFor,
  eraseExpired,
  foldEntries,
  journeyOf,
  type Ledger,
  type Sender,
} from '../server/index.ts';
import { countingIds } from './ids.ts';

interface Options {
  journeyId?: string;
  startDate?: string;
  now?: () => number;
  newId?: () => string;
  /** Which of the default records to begin with. */
  keep?: (record: JourneyRecord) => boolean;
}

const overTheWire = (value: unknown): unknown => JSON.parse(JSON.stringify(value));

/** The real protocol for one journey, with memory in place of HTTP and the database. */
export function memoryServer(options: Options = {}) {
  const { newId = countingIds() } = options;
  const { journeyId = newId(), startDate = '2027-03-01', now = Date.now, keep } = options;
  const records = startingRecords(journeyId, startDate, newId).filter(keep ?? (() => true));
  let ledger = foldEntries(emptyLedger, entriesFor(emptyLedger, records));
  let restores = 0;

  function image() {
    const takenAt = new Date(now()).toISOString();
    return { takenAt, width: 4, height: 3, placeholder: '', deleted: false };
  }

  /** Gives the objection, if there is one. */
  function upload(record: PhotoRecord, role?: Role) {
    const entries = addRecord(ledger, record, now(), role);
    if ('code' in entries) return entries;
    ledger = foldEntries(ledger, entries);
    return null;
  }

  return {
    journeyId,
    ledger: (): Ledger => ledger,
    journey(): Journey {
      const journey = journeyOf(ledger);
      if (!journey) throw new Error('The journey has no plan.');
      return journey;
    },
    /** Throws an error with the `code` of a request that is turned back. */
    sync(request: SyncRequest, sender: Sender = { role: 'owner', userId: null }): SyncReply {
      const checked = syncRequest.assert(overTheWire(request));
      const answer = answerSync(ledger, checked, { now: now(), epoch: `epoch${restores}`, sender });
      if ('turnedBack' in answer) {
        throw Object.assign(new Error(answer.message), { code: answer.turnedBack });
      }
      ledger = answer.ledger;
      return syncReply.assert(overTheWire(answer.reply));
    },
    /** As if another device had made these edits just now. */
    edit(edits: readonly Edit[]): void {
      ledger = foldEntries(ledger, editLedger(ledger, edits, now()));
    },
    addPhoto: (id: string, itemId: string, phase: PhotoPhase = 'before', role?: Role) =>
      upload({ type: 'photo', id, fields: { itemId, phase, ...image() }, stamps: {} }, role),
    addFarewellPhoto: (id: string, farewellId: string) =>
      upload({ type: 'farewellPhoto', id, fields: { farewellId, ...image() }, stamps: {} }),
    erase(...ids: string[]): void {
      ledger = foldEntries(ledger, eraseExpired(ledger, new Set(ids)));
    },
    restore(backup: Ledger): void {
      ledger = backup;
      restores += 1;
    },
  };
}

export type MemoryServer = ReturnType<typeof memoryServer>;
