import type { MigrationInterface, QueryRunner } from 'typeorm';

export class FirstTables1799215200000 implements MigrationInterface {
  name = 'FirstTables1799215200000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        email text NOT NULL CONSTRAINT users_email UNIQUE,
        display_name text,
        bio text,
        ideal_life_goal text,
        goals_private boolean NOT NULL,
        time_zone text NOT NULL,
        reminder_hour smallint NOT NULL,
        notify_prefs jsonb NOT NULL,
        rules_accepted boolean NOT NULL,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        token_hash text NOT NULL CONSTRAINT sessions_token UNIQUE,
        user_id uuid NOT NULL CONSTRAINT sessions_user REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_by_user ON sessions (user_id);

      CREATE TABLE sign_ins (
        id uuid PRIMARY KEY,
        email text NOT NULL,
        link_hash text NOT NULL CONSTRAINT sign_ins_link UNIQUE,
        code_hash text NOT NULL,
        tries smallint NOT NULL,
        wrong_codes smallint NOT NULL,
        used boolean NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX sign_ins_by_email ON sign_ins (email, created_at);

      CREATE TABLE rate_limits (
        key text PRIMARY KEY,
        points integer NOT NULL,
        expire bigint
      );

      CREATE TABLE journeys (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL
          CONSTRAINT journeys_one_per_owner UNIQUE
          CONSTRAINT journeys_owner REFERENCES users ON DELETE CASCADE,
        version integer NOT NULL,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE journey_records (
        journey_id uuid NOT NULL
          CONSTRAINT journey_records_journey REFERENCES journeys ON DELETE CASCADE,
        id uuid NOT NULL,
        version integer NOT NULL,
        record jsonb,
        written_at timestamptz NOT NULL,
        PRIMARY KEY (journey_id, id)
      );
      CREATE INDEX journey_records_by_version ON journey_records (journey_id, version);
      CREATE INDEX journey_records_deleted ON journey_records (written_at)
        WHERE record -> 'fields' ->> 'deleted' = 'true';

      CREATE TABLE sync_epoch (id uuid PRIMARY KEY);
      INSERT INTO sync_epoch VALUES (gen_random_uuid());
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE sync_epoch, journey_records, journeys, rate_limits, sign_ins, sessions, users',
    );
  }
}
