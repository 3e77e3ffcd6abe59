import type { CheckUpAnswer } from '../choices.ts';
import { addDays, daysBetween, localDay, type Day } from '../days.ts';
import type { Category, Journey } from '../journey.ts';
import { isPaused } from '../pause.ts';
import type { Edit } from '../records.ts';

const DAYS_LATEST_FIRST = [180, 90, 30];

export interface DueCheckUp {
  readonly category: Category;
  readonly completedOn: Day;
  readonly dueDate: Day;
}

/** The one check-up to ask about now. Of those that a category missed, only the latest counts. */
export function dueCheckUp(journey: Journey, today: Day): DueCheckUp | null {
  if (!journey.checkUpsOn || isPaused(journey, today)) return null;
  for (const category of journey.categories) {
    if (category.status !== 'completed' || !category.completedAt) continue;
    const completedOn = localDay(new Date(category.completedAt));
    const days = DAYS_LATEST_FIRST.find((count) => count <= daysBetween(completedOn, today));
    if (days === undefined) continue;
    const dueDate = addDays(completedOn, days);
    // A device in another time zone counts from a day or two earlier.
    const earliest = addDays(dueDate, -2);
    const answered = journey.checkUps.some(
      (checkUp) => checkUp.categoryId === category.id && checkUp.dueDate >= earliest,
    );
    if (!answered) return { category, completedOn, dueDate };
  }
  return null;
}

export function answerCheckUp(due: DueCheckUp, id: string, answer: CheckUpAnswer): Edit[] {
  const set = { categoryId: due.category.id, dueDate: due.dueDate, answer };
  return [{ type: 'checkUp', id, set }];
}

export function setCheckUps({ id }: Pick<Journey, 'id'>, checkUpsOn: boolean): Edit[] {
  return [{ type: 'plan', id, set: { checkUpsOn } }];
}
