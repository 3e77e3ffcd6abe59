import type { MigrationInterface, QueryRunner } from 'typeorm';

export class OldNotifications1799331172000 implements MigrationInterface {
  name = 'OldNotifications1799331172000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE INDEX notifications_dispensable ON notifications (created_at)
        WHERE read AND kind <> 'milestone'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX notifications_dispensable');
  }
}
