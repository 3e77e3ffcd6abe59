import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CalendarFeeds1799327924000 implements MigrationInterface {
  name = 'CalendarFeeds1799327924000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE calendar_feeds (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL CONSTRAINT calendar_feeds_user REFERENCES users ON DELETE CASCADE,
        journey_id uuid NOT NULL
          CONSTRAINT calendar_feeds_journey REFERENCES journeys ON DELETE CASCADE,
        created_at timestamptz(3) NOT NULL,
        CONSTRAINT calendar_feeds_one_each UNIQUE (user_id, journey_id)
      );
      CREATE INDEX calendar_feeds_by_journey ON calendar_feeds (journey_id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE calendar_feeds');
  }
}
