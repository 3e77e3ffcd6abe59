import { parentIdOf } from '@tidy/domain';
import {
  LoadedRows,
  type JourneyWrite,
  type Read,
  type Reads,
  type RecordRow,
  type Totals,
} from '../server/index.ts';

/** What the database holds of one journey. It is never changed in place, so it serves as a backup. */
export interface StoredJourney {
  readonly version: number;
  readonly totals: Totals;
  /** In order of version. */
  readonly rows: ReadonlyMap<string, RecordRow>;
}

/** Fewer than a new journey has, so that every first pull takes several reads. */
const ROWS_AT_ONCE = 120;

const parentOf = ({ record }: RecordRow): string | null => record && parentIdOf(record);

function answer({ rows }: StoredJourney, read: Read): RecordRow[] {
  const upFrom = (id: string | null): RecordRow[] => {
    const row = id === null ? undefined : rows.get(id);
    return row ? [row, ...upFrom(parentOf(row))] : [];
  };
  if ('withAncestors' in read) return read.withAncestors.flatMap(upFrom);
  const all = [...rows.values()];
  if ('afterVersion' in read) {
    return all.filter(({ version }) => version > read.afterVersion).slice(0, ROWS_AT_ONCE);
  }
  const roots = new Set(read.descendantsOf);
  return all.filter((row) => upFrom(parentOf(row)).some(({ id }) => roots.has(id)));
}

/** Hands over only what is asked for, as the database does. */
export function load(journey: StoredJourney, reads: Reads): LoadedRows {
  const loaded = new LoadedRows(journey);
  for (const read of reads(loaded)) loaded.add(read, answer(journey, read));
  return loaded;
}

export function store(write: JourneyWrite, journey?: StoredJourney): StoredJourney {
  const rows = new Map(journey?.rows);
  for (const row of write.rows) {
    rows.delete(row.id);
    rows.set(row.id, row);
  }
  return { version: write.version, totals: write.totals, rows };
}
