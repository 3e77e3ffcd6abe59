import type { EntitySchemaColumnOptions } from 'typeorm';

/** Whole milliseconds, so that a page's cursor can name it exactly. */
export const createdAt = { name: 'created_at', type: 'timestamptz', precision: 3 } as const;

export function counter(name: string): EntitySchemaColumnOptions {
  return { name, type: 'integer', default: 0 };
}

/** A column whose row is deleted along with the row that it names. */
export function belongsTo(
  target: string,
  name: string,
  constraint: string,
): EntitySchemaColumnOptions {
  return { name, type: 'uuid', foreignKey: { name: constraint, target, onDelete: 'CASCADE' } };
}

/** A time as SQL gives it to a hot path, where making a Date of its text would be too dear. */
export function epochMs(time: string): string {
  return `round(date_part('epoch', ${time}) * 1000)`;
}
