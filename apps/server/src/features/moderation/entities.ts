import type { ModerationLogEntry } from '@tidy/api';
import type { ReportReason, ReportTarget } from '@tidy/domain';
import { EntitySchema, type EntitySchemaColumnOptions } from 'typeorm';
import { belongsTo, createdAt } from '../../db/columns.ts';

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
    createdAt,
  },
  indices: [
    {
      name: 'reports_open',
      columns: ['targetId', 'targetType', 'reporterId'],
      unique: true,
      where: `status = 'open'`,
    },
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
  editorId: string;
  action: ModerationLogEntry['action'];
  memberId?: string;
  words?: string;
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
    createdAt,
  },
  indices: [
    { name: 'moderation_log_by_time', columns: ['createdAt', 'id'] },
    { name: 'moderation_log_by_action', columns: ['action', 'createdAt'] },
    { name: 'moderation_log_by_member', columns: ['memberId', 'createdAt'] },
  ],
});
