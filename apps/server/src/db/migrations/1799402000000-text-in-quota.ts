import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The quota counts text. Notes are nearly all of it, and a journey's next write counts the rest. */
export class TextInQuota1799402000000 implements MigrationInterface {
  name = 'TextInQuota1799402000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE journeys ADD text_length integer NOT NULL DEFAULT 0;
      UPDATE journeys SET text_length = noted.length
      FROM (
        SELECT journey_id, sum(length(record -> 'fields' ->> 'notes')) AS length
        FROM journey_records GROUP BY journey_id
      ) noted
      WHERE id = noted.journey_id AND noted.length > 0`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE journeys DROP text_length');
  }
}
