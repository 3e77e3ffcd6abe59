import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Together1799328066000 implements MigrationInterface {
  name = 'Together1799328066000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE journeys DROP CONSTRAINT journeys_one_per_owner,
        ADD name text, ADD ended_at timestamptz;
      CREATE INDEX journeys_by_owner ON journeys (owner_id);
      CREATE UNIQUE INDEX journeys_one_current ON journeys (owner_id) WHERE ended_at IS NULL;
      ALTER TABLE journey_records ADD was_private boolean NOT NULL DEFAULT false;

      CREATE TABLE guests (
        journey_id uuid CONSTRAINT guests_journey REFERENCES journeys ON DELETE CASCADE,
        user_id uuid CONSTRAINT guests_user REFERENCES users ON DELETE CASCADE,
        role text NOT NULL,
        created_at timestamptz(3) NOT NULL,
        PRIMARY KEY (journey_id, user_id)
      );
      CREATE INDEX guests_by_user ON guests (user_id);

      CREATE TABLE invitations (
        id uuid PRIMARY KEY,
        journey_id uuid NOT NULL CONSTRAINT invitations_journey REFERENCES journeys ON DELETE CASCADE,
        token_hash text NOT NULL CONSTRAINT invitations_token UNIQUE,
        role text NOT NULL,
        spent boolean NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX invitations_by_journey ON invitations (journey_id);

      UPDATE notifications SET topic = topic || ' ' || journeys.id
      FROM journeys WHERE kind = 'milestone' AND journeys.owner_id = user_id;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE invitations, guests;
      ALTER TABLE journey_records DROP was_private;
      DROP INDEX journeys_by_owner, journeys_one_current;
      ALTER TABLE journeys DROP name, DROP ended_at,
        ADD CONSTRAINT journeys_one_per_owner UNIQUE (owner_id);
    `);
  }
}
