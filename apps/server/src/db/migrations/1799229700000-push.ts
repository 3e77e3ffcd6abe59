import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Push1799229700000 implements MigrationInterface {
  name = 'Push1799229700000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE users ADD remind_at timestamptz;
      UPDATE users SET remind_at = now() WHERE onboarded;
      CREATE INDEX users_by_reminder ON users (remind_at);

      ALTER TABLE journeys ADD agenda jsonb NOT NULL DEFAULT '[]';

      ALTER TABLE notifications DROP repeated, ADD push_pending boolean NOT NULL DEFAULT false;
      CREATE INDEX notifications_to_push ON notifications (created_at) WHERE push_pending;

      CREATE TABLE device_tokens (
        session_id uuid PRIMARY KEY
          CONSTRAINT device_tokens_session REFERENCES sessions ON DELETE CASCADE,
        user_id uuid NOT NULL CONSTRAINT device_tokens_user REFERENCES users ON DELETE CASCADE,
        platform text NOT NULL,
        token text NOT NULL CONSTRAINT device_tokens_token UNIQUE,
        keys jsonb,
        registered_at timestamptz NOT NULL
      );
      CREATE INDEX device_tokens_by_user ON device_tokens (user_id);

      CREATE TABLE pushes (
        session_id uuid CONSTRAINT pushes_device REFERENCES device_tokens ON DELETE CASCADE,
        notification_id uuid
          CONSTRAINT pushes_notification REFERENCES notifications ON DELETE CASCADE,
        platform text NOT NULL,
        attempts integer NOT NULL DEFAULT 0,
        due_at timestamptz NOT NULL,
        PRIMARY KEY (session_id, notification_id)
      );
      CREATE INDEX pushes_by_time ON pushes (platform, due_at);
      CREATE INDEX pushes_by_notification ON pushes (notification_id);

      CREATE TABLE web_push_keys (
        name text PRIMARY KEY,
        public_key text NOT NULL,
        private_key text NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE web_push_keys, pushes, device_tokens;
      ALTER TABLE notifications DROP push_pending, ADD repeated boolean NOT NULL DEFAULT false;
      ALTER TABLE journeys DROP agenda;
      ALTER TABLE users DROP remind_at;
    `);
  }
}
