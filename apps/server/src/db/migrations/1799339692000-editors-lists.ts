import type { MigrationInterface, QueryRunner } from 'typeorm';

export class EditorsLists1799339692000 implements MigrationInterface {
  name = 'EditorsLists1799339692000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE INDEX content_by_edit ON content (updated_at, id);
      CREATE INDEX content_by_picture ON content ((published ->> 'imageId'));
      CREATE INDEX moderation_log_by_action ON moderation_log (action, created_at);
      CREATE INDEX moderation_log_by_member ON moderation_log (member_id, created_at);
      CREATE INDEX posts_hidden ON posts (author_id) WHERE state = 'hidden';
      CREATE INDEX comments_hidden ON comments (author_id) WHERE state = 'hidden';
      CREATE INDEX users_suspended ON users (id) WHERE suspended`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX content_by_edit, content_by_picture, moderation_log_by_action,
        moderation_log_by_member, posts_hidden, comments_hidden, users_suspended`);
  }
}
