import type { Agenda, CategoryKind, GuestRole } from '@tidy/domain';
import type { RecordRow, Totals } from '@tidy/sync/server';
import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../db/columns.ts';

interface JourneyRow {
  id: string;
  ownerId: string;
  name: string | null;
  /** Counts the journey's writes. It moves only under this row's lock. */
  version: number;
  /** Follows every write, so that a profile never has to load a journey. */
  completed: CategoryKind[];
  totals: Totals;
  /** What reminders read. A write only marks it as stale, and they rebuild it when they need it. */
  agenda: Agenda;
  agendaStale: boolean;
  createdAt: Date;
  /** When its owner began the next one. */
  endedAt: Date | null;
}

export const Journeys = new EntitySchema<JourneyRow>({
  name: 'journeys',
  columns: {
    id: { type: 'uuid', primary: true },
    ownerId: belongsTo('users', 'owner_id', 'journeys_owner'),
    name: { type: 'text', nullable: true },
    version: { type: 'integer' },
    completed: { type: 'text', array: true, default: '{}' },
    agenda: { type: 'jsonb', default: '[]' },
    agendaStale: { name: 'agenda_stale', type: 'boolean', default: false },
    totals: { type: 'jsonb' },
    createdAt: { name: 'created_at', type: 'timestamptz' },
    endedAt: { name: 'ended_at', type: 'timestamptz', nullable: true },
  },
  indices: [
    { name: 'journeys_by_owner', columns: ['ownerId'] },
    { name: 'journeys_one_current', columns: ['ownerId'], unique: true, where: 'ended_at IS NULL' },
  ],
});

/** Everyone who belongs to a journey, apart from its owner. */
export const Guests = new EntitySchema<{
  journeyId: string;
  userId: string;
  role: GuestRole;
  createdAt: Date;
}>({
  name: 'guests',
  columns: {
    journeyId: { ...belongsTo('journeys', 'journey_id', 'guests_journey'), primary: true },
    userId: { ...belongsTo('users', 'user_id', 'guests_user'), primary: true },
    role: { type: 'text' },
    createdAt,
  },
  indices: [{ name: 'guests_by_user', columns: ['userId'] }],
});

/** The condition of a partial index. A query must repeat it word for word to use that index. */
export const IS_DELETED = `record -> 'fields' ->> 'deleted' = 'true'`;

export const JourneyRecords = new EntitySchema<
  RecordRow & { journeyId: string; parentId: string | null; writtenAt: Date }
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
    parentId: { name: 'parent_id', type: 'uuid', nullable: true },
    record: { type: 'jsonb', nullable: true },
    wasPrivate: { name: 'was_private', type: 'boolean', default: false },
    writtenAt: { name: 'written_at', type: 'timestamptz' },
  },
  indices: [
    { name: 'journey_records_by_version', columns: ['journeyId', 'version'] },
    { name: 'journey_records_by_parent', columns: ['parentId', 'journeyId'] },
    { name: 'journey_records_deleted', columns: ['writtenAt'], where: IS_DELETED },
    { name: 'journey_records_erased', columns: ['id'], where: 'record IS NULL' },
  ],
});

/** One row. A new id tells devices and servers that the database has gone back in time. */
export const SyncEpoch = new EntitySchema<{ id: string }>({
  name: 'sync_epoch',
  columns: { id: { type: 'uuid', primary: true } },
});
