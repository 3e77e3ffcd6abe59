import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ManyServers1799236900000 implements MigrationInterface {
  name = 'ManyServers1799236900000';

  async up(runner: QueryRunner): Promise<void> {
    // Unlogged, a count never waits for the disk. In return, a crash of the database resets it.
    await runner.query(`
      ALTER TABLE rate_limits SET UNLOGGED;
      CREATE TABLE shared_secrets (name text PRIMARY KEY, secret text NOT NULL);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE shared_secrets; ALTER TABLE rate_limits SET LOGGED');
  }
}
