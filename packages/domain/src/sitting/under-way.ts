import type { Edit } from '../records.ts';
import type { SittingFigures } from './corrections.ts';

export const SITTING_STEPS = ['before', 'gather', 'decide', 'home', 'after', 'done'] as const;
export type SittingStep = (typeof SITTING_STEPS)[number];

export type Decision = 'keep' | 'letGo';

/** A sitting that has not ended. Times are epoch milliseconds, so nothing has to keep running. */
export interface SittingUnderWay {
  readonly id: string;
  readonly itemId: string;
  readonly startedAt: number;
  /** How long the user said they have. */
  readonly minutes: number;
  readonly step: SittingStep;
  readonly decisions: readonly Decision[];
  /** The time that had counted at the last touch. */
  readonly countedMs: number;
  /** Null while paused. */
  readonly touchedAt: number | null;
  /** The bags that were made of what was let go. */
  readonly bagIds?: readonly string[];
  /** The user, if they are a guest in this journey. */
  readonly addedBy?: string;
}

const MINUTE_MS = 60_000;
const QUIET_MS = 30 * MINUTE_MS;

export function beginSitting(
  choice: Pick<SittingUnderWay, 'id' | 'itemId' | 'minutes' | 'addedBy'>,
  now: number,
): SittingUnderWay {
  return { ...choice, startedAt: now, step: 'before', decisions: [], countedMs: 0, touchedAt: now };
}

/**
 * Left alone, the timer runs to the end of the user's time, or for half an hour if that is longer.
 * Then it stops by itself, so a sitting forgotten overnight does not count the night.
 */
export function readTimer(
  { minutes, countedMs, touchedAt }: SittingUnderWay,
  now: number,
): { ms: number; running: boolean; timeIsUp: boolean } {
  const available = minutes * MINUTE_MS;
  const limit = Math.max(available - countedMs, QUIET_MS);
  // The device's clock may have been put back.
  const quiet = touchedAt === null ? 0 : Math.max(0, now - touchedAt);
  const ms = countedMs + Math.min(quiet, limit);
  return { ms, running: touchedAt !== null && quiet < limit, timeIsUp: ms >= available };
}

/** Any sign that the user is at it. It starts a stopped timer again. */
export function touch(sitting: SittingUnderWay, now: number): SittingUnderWay {
  return { ...sitting, countedMs: readTimer(sitting, now).ms, touchedAt: now };
}

export function pauseTimer(sitting: SittingUnderWay, now: number): SittingUnderWay {
  return { ...touch(sitting, now), touchedAt: null };
}

export function decide(sitting: SittingUnderWay, decision: Decision, now: number): SittingUnderWay {
  return { ...touch(sitting, now), decisions: [...sitting.decisions, decision] };
}

export function takeBack(sitting: SittingUnderWay, now: number): SittingUnderWay {
  return { ...touch(sitting, now), decisions: sitting.decisions.slice(0, -1) };
}

export function goToStep(
  sitting: SittingUnderWay,
  step: SittingStep,
  now: number,
): SittingUnderWay {
  return { ...touch(sitting, now), step };
}

export function countDecisions({ decisions }: SittingUnderWay): { kept: number; letGo: number } {
  const kept = decisions.filter((decision) => decision === 'keep').length;
  return { kept, letGo: decisions.length - kept };
}

export function noteBag(sitting: SittingUnderWay, bagId: string): SittingUnderWay {
  return { ...sitting, bagIds: [...(sitting.bagIds ?? []), bagId] };
}

/** Leaves the timer paused, so that a corrected time stays as it was entered. */
export function correctUnderWay(
  sitting: SittingUnderWay,
  changes: Partial<SittingFigures>,
  now: number,
): SittingUnderWay {
  const paused = pauseTimer(sitting, now);
  const { seconds, kept, letGo } = { ...countDecisions(sitting), ...changes };
  return {
    ...paused,
    countedMs: seconds === undefined ? paused.countedMs : seconds * 1000,
    decisions: [...Array<Decision>(kept).fill('keep'), ...Array<Decision>(letGo).fill('letGo')],
  };
}

/** The sitting's record so far. Writing it again later replaces the figures. */
export function recordSitting(sitting: SittingUnderWay, now: number, isNew = true): Edit[] {
  const { itemId, addedBy } = sitting;
  const set = {
    // A helper may set these only in the edit that makes the record.
    ...(isNew && { itemId, ...(addedBy && { addedBy }) }),
    startedAt: new Date(sitting.startedAt).toISOString(),
    seconds: Math.floor(readTimer(sitting, now).ms / 1000),
    ...countDecisions(sitting),
  };
  return [{ type: 'sitting', id: sitting.id, set }];
}
