import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Photos1799218800000 implements MigrationInterface {
  name = 'Photos1799218800000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE photos (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL CONSTRAINT photos_owner REFERENCES users ON DELETE CASCADE,
        purpose text NOT NULL,
        target jsonb NOT NULL,
        key text NOT NULL CONSTRAINT photos_key UNIQUE,
        state text NOT NULL,
        width smallint NOT NULL,
        height smallint NOT NULL,
        bytes integer NOT NULL,
        placeholder text NOT NULL,
        requested_at timestamptz NOT NULL
      );
      CREATE INDEX photos_by_owner ON photos (owner_id);
      CREATE INDEX photos_awaited ON photos (requested_at) WHERE state = 'awaited';
      CREATE INDEX journey_records_erased ON journey_records (id) WHERE record IS NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX journey_records_erased; DROP TABLE photos');
  }
}
