import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Community1799222400000 implements MigrationInterface {
  name = 'Community1799222400000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE users
        ADD onboarded boolean NOT NULL DEFAULT false,
        ADD suspended boolean NOT NULL DEFAULT false,
        ADD deleted_at timestamptz,
        ADD avatar_photo_id uuid,
        ADD post_count integer NOT NULL DEFAULT 0,
        ADD follower_count integer NOT NULL DEFAULT 0,
        ADD following_count integer NOT NULL DEFAULT 0;
      UPDATE users SET onboarded = true WHERE id IN (SELECT owner_id FROM journeys);

      ALTER TABLE journeys ADD completed text[] NOT NULL DEFAULT '{}';
      CREATE INDEX photos_unused ON photos (requested_at) WHERE target -> 'usedBy' = 'null';

      CREATE TABLE goals (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL CONSTRAINT goals_user REFERENCES users ON DELETE CASCADE,
        text text NOT NULL,
        achieved boolean NOT NULL,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX goals_by_user ON goals (user_id);

      CREATE TABLE follows (
        follower_id uuid NOT NULL CONSTRAINT follows_follower REFERENCES users ON DELETE CASCADE,
        followee_id uuid NOT NULL CONSTRAINT follows_followee REFERENCES users ON DELETE CASCADE,
        created_at timestamptz(3) NOT NULL,
        PRIMARY KEY (follower_id, followee_id),
        CONSTRAINT follows_another CHECK (follower_id <> followee_id)
      );
      CREATE INDEX follows_by_follower ON follows (follower_id, created_at, followee_id);
      CREATE INDEX follows_by_followee ON follows (followee_id, created_at, follower_id);

      CREATE TABLE posts (
        id uuid PRIMARY KEY,
        author_id uuid NOT NULL CONSTRAINT posts_author REFERENCES users ON DELETE CASCADE,
        type text NOT NULL,
        text text NOT NULL,
        category_kind text,
        photos jsonb NOT NULL,
        state text NOT NULL,
        encourage_count integer NOT NULL DEFAULT 0,
        comment_count integer NOT NULL DEFAULT 0,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX posts_by_time ON posts (created_at, id);
      CREATE INDEX posts_by_type ON posts (type, created_at, id);
      CREATE INDEX posts_by_author ON posts (author_id, created_at, id);
      CREATE INDEX posts_held ON posts (author_id) WHERE state = 'held';

      CREATE TABLE timelines (
        reader_id uuid NOT NULL CONSTRAINT timelines_reader REFERENCES users ON DELETE CASCADE,
        post_id uuid NOT NULL CONSTRAINT timelines_post REFERENCES posts ON DELETE CASCADE,
        type text NOT NULL,
        created_at timestamptz(3) NOT NULL,
        PRIMARY KEY (post_id, reader_id)
      );
      CREATE INDEX timelines_by_time ON timelines (reader_id, created_at, post_id);
      CREATE INDEX timelines_by_type ON timelines (reader_id, type, created_at, post_id);

      CREATE TABLE encouragements (
        post_id uuid NOT NULL CONSTRAINT encouragements_post REFERENCES posts ON DELETE CASCADE,
        user_id uuid NOT NULL CONSTRAINT encouragements_user REFERENCES users ON DELETE CASCADE,
        created_at timestamptz(3) NOT NULL,
        PRIMARY KEY (post_id, user_id)
      );
      CREATE INDEX encouragements_by_user ON encouragements (user_id, post_id);

      CREATE TABLE comments (
        id uuid PRIMARY KEY,
        post_id uuid NOT NULL CONSTRAINT comments_post REFERENCES posts ON DELETE CASCADE,
        author_id uuid NOT NULL CONSTRAINT comments_author REFERENCES users ON DELETE CASCADE,
        text text NOT NULL,
        state text NOT NULL,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX comments_by_post ON comments (post_id, created_at, id);
      CREATE INDEX comments_by_author ON comments (author_id);
      CREATE INDEX comments_held ON comments (author_id, post_id) WHERE state = 'held';

      CREATE TABLE notifications (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL CONSTRAINT notifications_user REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL,
        topic text NOT NULL,
        ref_id uuid,
        actor_id uuid CONSTRAINT notifications_actor REFERENCES users ON DELETE CASCADE,
        post_id uuid CONSTRAINT notifications_post REFERENCES posts ON DELETE CASCADE,
        comment_id uuid CONSTRAINT notifications_comment REFERENCES comments ON DELETE CASCADE,
        payload jsonb,
        read boolean NOT NULL DEFAULT false,
        repeated boolean NOT NULL DEFAULT false,
        created_at timestamptz(3) NOT NULL,
        CONSTRAINT notifications_one_per_topic UNIQUE (user_id, kind, topic)
      );
      CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
      CREATE INDEX notifications_unread ON notifications (user_id, created_at, id) WHERE NOT read;
      CREATE INDEX notifications_by_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
      CREATE INDEX notifications_by_post ON notifications (post_id) WHERE post_id IS NOT NULL;
      CREATE INDEX notifications_by_comment ON notifications (comment_id)
        WHERE comment_id IS NOT NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE notifications, comments, encouragements, timelines, posts, follows, goals;
      DROP INDEX photos_unused;
      ALTER TABLE journeys DROP completed;
      ALTER TABLE users DROP onboarded, DROP suspended, DROP deleted_at, DROP avatar_photo_id,
        DROP post_count, DROP follower_count, DROP following_count;
    `);
  }
}
