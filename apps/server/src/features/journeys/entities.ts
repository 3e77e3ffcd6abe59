import type { Agenda, CategoryKind } from '@tidy/domain';
import type { LedgerEntry } from '@tidy/sync/server';
import { EntitySchema } from 'typeorm';
import { belongsTo } from '../../db/columns.ts';

interface JourneyRow {
  id: string;
  ownerId: string;
  /** Counts the journey's writes. It moves only under this row's lock. */
  version: number;
  /** Follows every write, so that a profile never has to load a journey. */
  completed: CategoryKind[];
  /** Likewise, for reminders. */
  agenda: Agenda;
  createdAt: Date;
}

export const Journeys = new EntitySchema<JourneyRow>({
  name: 'journeys',
  columns: {
    id: { type: 'uuid', primary: true },
    ownerId: belongsTo('users', 'owner_id', 'journeys_owner'),
    version: { type: 'integer' },
    completed: { type: 'text', array: true, default: '{}' },
    agenda: { type: 'jsonb', default: '[]' },
    createdAt: { name: 'created_at', type: 'timestamptz' },
  },
  uniques: [{ name: 'journeys_one_per_owner', columns: ['ownerId'] }],
});

/** The condition of a partial index. A query must repeat it word for word to use that index. */
export const IS_DELETED = `record -> 'fields' ->> 'deleted' = 'true'`;

export const JourneyRecords = new EntitySchema<
  LedgerEntry & { journeyId: string; writtenAt: Date }
>({
  name: 'journey_records',
  columns: {
    journeyId: {
      name: 'journey_id',
      type: 'uuid',
      primary: true,
      foreignKey: { name: 'journey_records_journey', target: 'journeys', onDelete: 'CASCADE' },
    },
    id: { type: 'uuid', primary: true },
    version: { type: 'integer' },
    record: { type: 'jsonb', nullable: true },
    writtenAt: { name: 'written_at', type: 'timestamptz' },
  },
  indices: [
    { name: 'journey_records_by_version', columns: ['journeyId', 'version'] },
    { name: 'journey_records_deleted', columns: ['writtenAt'], where: IS_DELETED },
    { name: 'journey_records_erased', columns: ['id'], where: 'record IS NULL' },
  ],
});

/** One row. A new id tells devices and servers that the database has gone back in time. */
export const SyncEpoch = new EntitySchema<{ id: string }>({
  name: 'sync_epoch',
  columns: { id: { type: 'uuid', primary: true } },
});
