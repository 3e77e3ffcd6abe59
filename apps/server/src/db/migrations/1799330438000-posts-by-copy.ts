import type { MigrationInterface, QueryRunner } from 'typeorm';

export class PostsByCopy1799330438000 implements MigrationInterface {
  name = 'PostsByCopy1799330438000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE INDEX posts_by_copy ON posts
        USING gin (jsonb_path_query_array(photos, '$[*].copyOf ? (@ != null)'))
        WITH (fastupdate = off) WHERE photos @? '$[*].copyOf ? (@ != null)'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX posts_by_copy');
  }
}
