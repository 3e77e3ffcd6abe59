import {
  buildJourney,
  type Edit,
  type Journey,
  type JourneyRecord,
  type PhotoPhase,
  type PhotoRecord,
  type Role,
} from '@tidy/domain';
import { startingRecords } from '@tidy/domain/default-checklist';
import { syncReply, syncRequest, type SyncReply, type SyncRequest } from '../protocol.ts';
import {
  addRecord,
  answerSync,
  eraseExpired,
  firstWrite,
  readsToAdd,
  readsToErase,
  readsToSync,
  readsToWrite,
  writeEdits,
  type Sender,
} from '../server/index.ts';
import { countingIds } from './ids.ts';
import { load, store, type StoredJourney } from './memory-journey.ts';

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
  let stored = store(firstWrite(records));
  let restores = 0;

  function image() {
    const takenAt = new Date(now()).toISOString();
    return { takenAt, width: 4, height: 3, placeholder: '', deleted: false };
  }

  /** Gives the reason, if it is refused. */
  function upload(record: PhotoRecord, role?: Role) {
    const write = addRecord(load(stored, readsToAdd(record)), record, now(), role);
    if ('code' in write) return write;
    stored = store(write, stored);
    return null;
  }

  return {
    journeyId,
    stored: (): StoredJourney => stored,
    journey(): Journey {
      const journey = buildJourney([...stored.rows.values()].flatMap(({ record }) => record ?? []));
      if (!journey) throw new Error('The journey has no plan.');
      return journey;
    },
    /** Throws an error with the `code` of a request that is turned back. */
    sync(request: SyncRequest, sender: Sender = { role: 'owner', userId: null }): SyncReply {
      const checked = syncRequest.assert(overTheWire(request));
      const context = { now: now(), epoch: `epoch${restores}`, sender };
      const answer = answerSync(load(stored, readsToSync(checked, context)), checked, context);
      if ('turnedBack' in answer) {
        throw Object.assign(new Error(answer.message), { code: answer.turnedBack });
      }
      stored = store(answer.write, stored);
      return syncReply.assert(overTheWire(answer.reply));
    },
    /** As if another device had made these edits just now. */
    edit(edits: readonly Edit[]): void {
      stored = store(writeEdits(load(stored, readsToWrite(edits)), edits, now()), stored);
    },
    addPhoto: (id: string, itemId: string, phase: PhotoPhase = 'before', role?: Role) =>
      upload({ type: 'photo', id, fields: { itemId, phase, ...image() }, stamps: {} }, role),
    addFarewellPhoto: (id: string, farewellId: string) =>
      upload({ type: 'farewellPhoto', id, fields: { farewellId, ...image() }, stamps: {} }),
    erase(...ids: string[]): void {
      stored = store(eraseExpired(load(stored, readsToErase(ids)), ids), stored);
    },
    restore(backup: StoredJourney): void {
      stored = backup;
      restores += 1;
    },
  };
}

export type MemoryServer = ReturnType<typeof memoryServer>;
