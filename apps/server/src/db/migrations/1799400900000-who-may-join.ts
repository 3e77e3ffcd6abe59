import type { MigrationInterface, QueryRunner } from 'typeorm';

export class WhoMayJoin1799400900000 implements MigrationInterface {
  name = 'WhoMayJoin1799400900000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE sign_ins ADD invitation_hash text');
    await runner.query('ALTER TABLE sign_ins ADD past_limit boolean NOT NULL DEFAULT false');
    await runner.query('ALTER TABLE invitations ADD has_admitted boolean NOT NULL DEFAULT false');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE invitations DROP has_admitted');
    await runner.query('ALTER TABLE sign_ins DROP invitation_hash, DROP past_limit');
  }
}
