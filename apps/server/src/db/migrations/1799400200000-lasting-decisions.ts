import type { MigrationInterface, QueryRunner } from 'typeorm';

/** A decision can be taken back, and a suspension outlasts its account. */
export class LastingDecisions1799400200000 implements MigrationInterface {
  name = 'LastingDecisions1799400200000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE moderation_log ADD state_before text, ADD undone boolean NOT NULL DEFAULT false,
        ADD automatic boolean NOT NULL DEFAULT false;
      ALTER TABLE reports ADD decision_id uuid;
      CREATE INDEX reports_by_decision ON reports (decision_id) WHERE decision_id IS NOT NULL;
      CREATE TABLE suspended_addresses (
        hash text PRIMARY KEY,
        member_id uuid CONSTRAINT suspended_addresses_member REFERENCES users ON DELETE SET NULL,
        created_at timestamptz(3) NOT NULL
      );
      UPDATE reports SET status = 'resolved'
      WHERE status = 'open' AND reporter_id IN (SELECT id FROM users WHERE suspended)`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE suspended_addresses;
      ALTER TABLE reports DROP decision_id;
      ALTER TABLE moderation_log DROP state_before, DROP undone, DROP automatic`);
  }
}
