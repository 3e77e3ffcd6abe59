import { cleanName, textProblem, textRules } from '@tidy/domain';
import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CleanNames1799400400000 implements MigrationInterface {
  name = 'CleanNames1799400400000';

  async up(runner: QueryRunner): Promise<void> {
    // A name of plain ASCII with single spaces is clean already.
    const stored = await runner.manager.query<{ id: string; name: string }[]>(
      `SELECT id, display_name AS name FROM users WHERE display_name ~ '[^ -~]|  '`,
    );
    const changed = stored.flatMap(({ id, name }) => {
      const clean =
        textProblem(textRules.displayName, name) === 'blank' ? 'Member' : cleanName(name);
      return clean === name ? [] : { id, name: clean };
    });
    await runner.query(
      `UPDATE users SET display_name = clean.name
      FROM jsonb_to_recordset($1) AS clean (id uuid, name text) WHERE users.id = clean.id`,
      [JSON.stringify(changed)],
    );
  }

  async down(): Promise<void> {}
}
