import type { MigrationInterface, QueryRunner } from 'typeorm';

const PARENTS = `
  ALTER TABLE journey_records ADD parent_id uuid;
  UPDATE journey_records SET parent_id = (record -> 'fields' ->> CASE record ->> 'type'
    WHEN 'subCategory' THEN 'categoryId'
    WHEN 'checkUp' THEN 'categoryId'
    WHEN 'item' THEN 'subCategoryId'
    WHEN 'photo' THEN 'itemId'
    WHEN 'sitting' THEN 'itemId'
    WHEN 'bag' THEN 'planId'
    WHEN 'farewell' THEN 'planId'
    WHEN 'farewellPhoto' THEN 'farewellId' END)::uuid;
  CREATE INDEX journey_records_by_parent ON journey_records (parent_id, journey_id)`;

/** As JavaScript counts: a character past U+FFFF is two units, and JSON has no spaces after , and :. */
const TEXT_LENGTH = String.raw`
  SELECT coalesce(sum(units), 0)
  FROM journey_records, jsonb_each(record -> 'fields') field, length(CASE jsonb_typeof(field.value)
    WHEN 'string' THEN regexp_replace(field.value #>> '{}', '[\U00010000-\U0010FFFF]', '..', 'g')
    ELSE regexp_replace(field.value::text, '([,:]) ', '\1', 'g') END) units
  WHERE journey_id = journeys.id AND units > 40`;

const BY_TYPE = `
  SELECT coalesce(jsonb_object_agg(type, count), '{}') FROM (
    SELECT record ->> 'type' AS type, count(*) FROM journey_records
    WHERE journey_id = journeys.id AND NOT record @> '{"fields": {"deleted": true}}' GROUP BY 1
  ) counted`;

const BY_CATEGORY = `
  SELECT coalesce(jsonb_object_agg(category.id, (
    SELECT jsonb_build_object('itemCount', count(*),
      'doneCount', count(*) FILTER (WHERE item.record @> '{"fields": {"done": true}}'))
    FROM journey_records list, LATERAL (
      SELECT record FROM journey_records
      WHERE journey_id = journeys.id AND parent_id = list.id OFFSET 0) item
    WHERE list.journey_id = journeys.id AND list.parent_id = category.id
      AND list.record @> '{"type": "subCategory", "fields": {"deleted": false}}'
      AND item.record @> '{"type": "item", "fields": {"deleted": false}}'
  )), '{}')
  FROM journey_records category
  WHERE category.journey_id = journeys.id AND category.record ->> 'type' = 'category'`;

/** Lets a write read only what it touches: records name their parents, and journeys keep totals. */
export class JourneyTotals1799403500000 implements MigrationInterface {
  name = 'JourneyTotals1799403500000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(PARENTS);
    await runner.query(`
      ALTER TABLE journeys DROP text_length, ADD totals jsonb NOT NULL DEFAULT '{}',
        ADD agenda_stale boolean NOT NULL DEFAULT false;
      ALTER TABLE journeys ALTER totals DROP DEFAULT;
      UPDATE journeys SET totals = jsonb_build_object(
        'records', (SELECT count(*) FROM journey_records WHERE journey_id = journeys.id),
        'textLength', (${TEXT_LENGTH}), 'byType', (${BY_TYPE}), 'byCategory', (${BY_CATEGORY}))`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE journey_records DROP parent_id;
      ALTER TABLE journeys DROP agenda_stale,
        ALTER totals TYPE integer USING (totals ->> 'textLength')::integer;
      ALTER TABLE journeys RENAME totals TO text_length;
      ALTER TABLE journeys ALTER text_length SET DEFAULT 0`);
  }
}
