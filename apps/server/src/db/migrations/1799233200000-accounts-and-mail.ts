import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AccountsAndMail1799233200000 implements MigrationInterface {
  name = 'AccountsAndMail1799233200000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE sessions ADD label text;
      ALTER TABLE users ADD former_email text, ADD weekly_mail_at timestamptz;
      UPDATE users SET notify_prefs = notify_prefs || '{"weeklyMail": false}';
      CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;
      CREATE INDEX users_weekly_mail ON users (time_zone, id)
        WHERE notify_prefs ->> 'weeklyMail' = 'true';

      CREATE TABLE tombstones (hash text PRIMARY KEY, created_at timestamptz(3) NOT NULL);

      CREATE TABLE address_changes (
        user_id uuid PRIMARY KEY CONSTRAINT address_changes_user REFERENCES users ON DELETE CASCADE,
        email text NOT NULL,
        code_hash text NOT NULL,
        tries integer NOT NULL DEFAULT 0,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE mail_outbox (
        id uuid PRIMARY KEY,
        recipient text NOT NULL,
        user_id uuid CONSTRAINT mail_outbox_user REFERENCES users ON DELETE CASCADE,
        sealed bytea NOT NULL,
        attempts integer NOT NULL DEFAULT 0,
        due_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX mail_outbox_by_expiry ON mail_outbox (expires_at);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE mail_outbox, address_changes, tombstones;
      DROP INDEX users_weekly_mail, users_deleted;
      UPDATE users SET notify_prefs = notify_prefs - 'weeklyMail';
      ALTER TABLE users DROP former_email, DROP weekly_mail_at;
      ALTER TABLE sessions DROP label;
    `);
  }
}
