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

/** SQL for a time in epoch milliseconds, which is cheaper to read than text that becomes a Date. */
export function epochMs(time: string): string {
  return `round(date_part('epoch', ${time}) * 1000)`;
}
