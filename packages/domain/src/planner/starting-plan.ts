import type { Day } from '../days.ts';
import type { JourneyRecord } from '../records.ts';
import { buildJourney } from '../views/build-journey.ts';
import type { PlanChoice, PlanProblem } from './choice.ts';
import { fieldsOfPlan, planFrom } from './plan.ts';

/** A new journey's records with a plan in them. The week for each category needs none. */
export function withStartingPlan(
  records: JourneyRecord[],
  choice: PlanChoice,
  today: Day,
): { problem: PlanProblem; records?: never } | { problem?: never; records: JourneyRecord[] } {
  const journey = buildJourney(records);
  if (!journey || choice.pace === 'weekEach') return { records };
  const { problem, plan } = planFrom(journey, choice, today);
  if (problem) return { problem };
  const planned = fieldsOfPlan(journey, plan);
  return {
    records: records.map((record) =>
      record.type === 'plan' ? { ...record, fields: { ...record.fields, ...planned } } : record,
    ),
  };
}
