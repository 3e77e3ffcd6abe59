import type { ModerationLogEntry } from '@tidy/api';
import type { ReportReason, ReportTarget } from '@tidy/domain';
import { EntitySchema, type EntitySchemaColumnOptions } from 'typeorm';
import { belongsTo, createdAt } from '../../../db/columns.ts';
import type { ModerationState } from '../visibility/index.ts';

export interface Target {
  targetType: ReportTarget;
  targetId: string;
}

interface ReportRow extends Target {
  id: string;
  reporterId: string;
  authorId: string;
  reason: ReportReason;
  note: string;
  status: 'open' | 'resolved';
  /** The log entry of the decision that closed it. */
  decisionId?: string | null;
  createdAt: Date;
}

export const Reports = new EntitySchema<ReportRow>({
  name: 'reports',
  columns: {
    id: { type: 'uuid', primary: true },
    reporterId: belongsTo('users', 'reporter_id', 'reports_reporter'),
    authorId: belongsTo('users', 'author_id', 'reports_author'),
    targetType: { name: 'target_type', type: 'text' },
    targetId: { name: 'target_id', type: 'uuid' },
    reason: { type: 'text' },
    note: { type: 'text' },
    status: { type: 'text' },
    decisionId: { name: 'decision_id', type: 'uuid', nullable: true },
    createdAt,
  },
  indices: [
    {
      name: 'reports_open',
      columns: ['targetId', 'targetType', 'reporterId'],
      unique: true,
      where: `status = 'open'`,
    },
    { name: 'reports_by_decision', columns: ['decisionId'], where: 'decision_id IS NOT NULL' },
  ],
});

export interface ListedWord {
  id: string;
  word: string;
  folded: string;
}

export const ListedWords = new EntitySchema<ListedWord>({
  name: 'listed_words',
  columns: {
    id: { type: 'uuid', primary: true },
    word: { type: 'text' },
    folded: { type: 'text' },
  },
});

/** It copies no member's name or text, so deleting those leaves nothing behind here. */
export interface LogRow extends Partial<Target> {
  id: string;
  editorId: string | null;
  action: Exclude<ModerationLogEntry['action'], 'suspend_again'>;
  memberId?: string;
  words?: string;
  /** Of a post or a comment whose state the decision changed. */
  stateBefore?: ModerationState;
  undone?: boolean;
  /** No editor made this suspension: the address brought it along from an earlier account. */
  automatic?: boolean;
  createdAt: Date;
}

const formerUser = (name: string, constraint: string): EntitySchemaColumnOptions => ({
  name,
  type: 'uuid',
  nullable: true,
  foreignKey: { name: constraint, target: 'users', onDelete: 'SET NULL' },
});

export const ModerationLog = new EntitySchema<LogRow>({
  name: 'moderation_log',
  columns: {
    id: { type: 'uuid', primary: true },
    editorId: formerUser('editor_id', 'moderation_log_editor'),
    action: { type: 'text' },
    targetType: { name: 'target_type', type: 'text', nullable: true },
    targetId: { name: 'target_id', type: 'uuid', nullable: true },
    memberId: formerUser('member_id', 'moderation_log_member'),
    words: { type: 'text', nullable: true },
    stateBefore: { name: 'state_before', type: 'text', nullable: true },
    undone: { type: 'boolean', default: false },
    automatic: { type: 'boolean', default: false },
    createdAt,
  },
  indices: [
    { name: 'moderation_log_by_time', columns: ['createdAt', 'id'] },
    { name: 'moderation_log_by_action', columns: ['action', 'createdAt'] },
    { name: 'moderation_log_by_member', columns: ['memberId', 'createdAt'] },
  ],
});

/** The addresses that suspended members have left behind, each as a keyed hash. */
export const SuspendedAddresses = new EntitySchema<{
  hash: string;
  memberId: string;
  createdAt: Date;
}>({
  name: 'suspended_addresses',
  columns: {
    hash: { type: 'text', primary: true },
    memberId: formerUser('member_id', 'suspended_addresses_member'),
    createdAt,
  },
});
