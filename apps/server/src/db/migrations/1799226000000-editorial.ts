import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Editorial1799226000000 implements MigrationInterface {
  name = 'Editorial1799226000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE content (
        id uuid PRIMARY KEY,
        draft jsonb NOT NULL,
        version integer NOT NULL,
        published jsonb,
        published_at timestamptz(3),
        announced boolean NOT NULL,
        updated_at timestamptz(3) NOT NULL
      );
      CREATE INDEX content_by_time ON content (published_at, id);

      CREATE TABLE seeds (name text PRIMARY KEY);

      CREATE TABLE quotes (
        id uuid PRIMARY KEY,
        text text NOT NULL,
        source_book text NOT NULL,
        active boolean NOT NULL,
        fingerprint text NOT NULL CONSTRAINT quotes_fingerprint UNIQUE,
        position serial NOT NULL
      );

      CREATE TABLE reports (
        id uuid PRIMARY KEY,
        reporter_id uuid NOT NULL CONSTRAINT reports_reporter REFERENCES users ON DELETE CASCADE,
        author_id uuid NOT NULL CONSTRAINT reports_author REFERENCES users ON DELETE CASCADE,
        target_type text NOT NULL,
        target_id uuid NOT NULL,
        reason text NOT NULL,
        note text NOT NULL,
        status text NOT NULL,
        created_at timestamptz(3) NOT NULL
      );
      CREATE UNIQUE INDEX reports_open ON reports (target_id, target_type, reporter_id)
        WHERE status = 'open';

      CREATE TABLE listed_words (
        id uuid PRIMARY KEY,
        word text NOT NULL,
        folded text NOT NULL
      );

      CREATE TABLE moderation_log (
        id uuid PRIMARY KEY,
        editor_id uuid CONSTRAINT moderation_log_editor REFERENCES users ON DELETE SET NULL,
        action text NOT NULL,
        target_type text,
        target_id uuid,
        member_id uuid CONSTRAINT moderation_log_member REFERENCES users ON DELETE SET NULL,
        words text,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX moderation_log_by_time ON moderation_log (created_at, id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE moderation_log, listed_words, reports, quotes, seeds, content');
  }
}
