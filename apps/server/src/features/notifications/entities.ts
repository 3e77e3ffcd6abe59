import type { Notification } from '@tidy/api';
import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../db/columns.ts';

interface NotificationRow extends Pick<Notification, 'id' | 'kind' | 'refId' | 'payload' | 'read'> {
  userId: string;
  /** A member has one entry per kind and topic. */
  topic: string;
  actorId: string | null;
  postId: string | null;
  commentId: string | null;
  /** Its reader's devices have yet to get their rows in `pushes`. */
  pushPending: boolean;
  createdAt: Date;
}

/**
 * The condition of a partial index. A milestone stays, since its entry is what keeps a category
 * that is completed again from being celebrated twice.
 */
export const IS_DISPENSABLE = `read AND kind <> 'milestone'`;

export const Notifications = new EntitySchema<NotificationRow>({
  name: 'notifications',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: belongsTo('users', 'user_id', 'notifications_user'),
    kind: { type: 'text' },
    topic: { type: 'text' },
    refId: { name: 'ref_id', type: 'uuid', nullable: true },
    actorId: { ...belongsTo('users', 'actor_id', 'notifications_actor'), nullable: true },
    postId: { ...belongsTo('posts', 'post_id', 'notifications_post'), nullable: true },
    commentId: { ...belongsTo('comments', 'comment_id', 'notifications_comment'), nullable: true },
    payload: { type: 'jsonb', nullable: true },
    read: { type: 'boolean', default: false },
    pushPending: { name: 'push_pending', type: 'boolean', default: false },
    createdAt,
  },
  uniques: [{ name: 'notifications_one_per_topic', columns: ['userId', 'kind', 'topic'] }],
  indices: [
    { name: 'notifications_by_user', columns: ['userId', 'createdAt', 'id'] },
    { name: 'notifications_unread', columns: ['userId', 'createdAt', 'id'], where: 'NOT read' },
    { name: 'notifications_to_push', columns: ['createdAt'], where: 'push_pending' },
    { name: 'notifications_dispensable', columns: ['createdAt'], where: IS_DISPENSABLE },
    { name: 'notifications_by_actor', columns: ['actorId'], where: 'actor_id IS NOT NULL' },
    { name: 'notifications_by_post', columns: ['postId'], where: 'post_id IS NOT NULL' },
    { name: 'notifications_by_comment', columns: ['commentId'], where: 'comment_id IS NOT NULL' },
  ],
});
