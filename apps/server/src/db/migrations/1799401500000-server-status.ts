import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ServerStatus1799401500000 implements MigrationInterface {
  name = 'ServerStatus1799401500000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE troubles (name text PRIMARY KEY, cause text NOT NULL, seen_at timestamptz NOT NULL);
      CREATE TABLE failing_checks (
        name text PRIMARY KEY,
        since timestamptz NOT NULL,
        mailed boolean NOT NULL
      );
      CREATE TABLE clock_marks (name text PRIMARY KEY, at timestamptz NOT NULL)`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE troubles, failing_checks, clock_marks');
  }
}
