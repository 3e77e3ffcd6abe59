import type { MigrationInterface, QueryRunner } from 'typeorm';

export class GatheredPushes1799400300000 implements MigrationInterface {
  name = 'GatheredPushes1799400300000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE pushes ADD gathered jsonb;
      CREATE TABLE recent_interactions (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL
          CONSTRAINT recent_interactions_user REFERENCES users ON DELETE CASCADE,
        actor_id uuid NOT NULL
          CONSTRAINT recent_interactions_actor REFERENCES users ON DELETE CASCADE,
        post_id uuid,
        waits_until timestamptz,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX recent_interactions_by_user ON recent_interactions (user_id, created_at);
      CREATE INDEX recent_interactions_waiting ON recent_interactions (waits_until)
        WHERE waits_until IS NOT NULL`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE recent_interactions; ALTER TABLE pushes DROP gathered');
  }
}
