import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Bags and joins get kinds of their own, and news stops keeping a copy of its headline. */
export class NotificationKinds1799400100000 implements MigrationInterface {
  name = 'NotificationKinds1799400100000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      UPDATE notifications
      SET kind = 'bags', payload = jsonb_set(payload - 'next', '{bag,id}', payload #> '{next,id}')
      WHERE kind = 'reminder' AND payload ? 'bag';
      UPDATE notifications
      SET kind = 'joined', payload = payload - 'title', topic = replace(topic, 'joined ', '')
      WHERE kind = 'news' AND payload ? 'joinedAs';
      UPDATE notifications SET payload = NULL WHERE kind = 'news'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DELETE FROM notifications WHERE kind IN ('bags', 'joined', 'hidden', 'news')`);
  }
}
