import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Languages1799329300000 implements MigrationInterface {
  name = 'Languages1799329300000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`ALTER TABLE users ADD language text NOT NULL DEFAULT 'en'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE users DROP language');
  }
}
