import type { Sitting } from '../journey.ts';
import type { Edit } from '../records.ts';

export type SittingFigures = Pick<Sitting, 'seconds' | 'kept' | 'letGo'>;

/** Even the shortest sitting reads as a minute. */
export const wholeMinutes = (seconds: number): number => Math.max(1, Math.round(seconds / 60));

export function correctSitting({ id }: Sitting, set: Partial<SittingFigures>): Edit[] {
  return [{ type: 'sitting', id, set }];
}

export function discardSitting({ id }: Pick<Sitting, 'id'>): Edit[] {
  return [{ type: 'sitting', id, set: { deleted: true } }];
}

/** Undoes `discardSitting` under a new id, because a helper may not bring a deleted record back. */
export function copySitting({ id: _, ...set }: Sitting, id: string): Edit[] {
  return [{ type: 'sitting', id, set }];
}
