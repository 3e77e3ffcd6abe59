import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../db/columns.ts';

export interface Feed {
  /** The address is derived from it, so a new id ends the old address. */
  id: string;
  userId: string;
  journeyId: string;
  createdAt: Date;
}

export const CalendarFeeds = new EntitySchema<Feed>({
  name: 'calendar_feeds',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: belongsTo('users', 'user_id', 'calendar_feeds_user'),
    journeyId: belongsTo('journeys', 'journey_id', 'calendar_feeds_journey'),
    createdAt,
  },
  uniques: [{ name: 'calendar_feeds_one_each', columns: ['userId', 'journeyId'] }],
  indices: [{ name: 'calendar_feeds_by_journey', columns: ['journeyId'] }],
});
