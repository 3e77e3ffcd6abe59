import {
  addDays,
  addFarewell,
  addItem,
  localDay,
  setHome,
  type Edit,
  type Journey,
} from '@tidy/domain';
import { addBag } from '@tidy/domain/bags';
import { changeKomono, komonoChanges, saveKomonoAnswers } from '@tidy/domain/komono';
import { adoptPlan, planFrom, takePause, type PlanChoice } from '@tidy/domain/planner';
import { categoryOf, wardrobe } from './household.ts';

const CHOICE: PlanChoice = { pace: 'threeMonths', finishDate: null, weekdays: [0, 3, 6] };
const ANSWERS = { pets: true, garage: false };

/**
 * For the stored samples: steps that use each type of record which a device makes. Each takes the
 * journey as the one before left it. They leave the default items of Clothing alone.
 */
export function everyKindOfEdit(now: Date, newId: () => string): ((journey: Journey) => Edit[])[] {
  const today = localDay(now);
  const at = now.toISOString();
  const item = { id: newId() };
  const sitting = { itemId: item.id, startedAt: at, seconds: 900, kept: 7, letGo: 5 };
  return [
    (journey) => [...addItem(wardrobe(journey), item.id, 'Oilskins'), ...setHome(item, 'Porch')],
    (journey) => [
      ...saveKomonoAnswers(journey, ANSWERS),
      ...changeKomono(journey, komonoChanges(journey, ANSWERS), now),
    ],
    (journey) => {
      const { plan, problem } = planFrom(journey, CHOICE, today);
      if (problem) throw new Error(`The plan is impossible: ${problem}.`);
      return adoptPlan(journey, plan);
    },
    (journey) => takePause(journey, { from: addDays(today, 20), until: addDays(today, 27) }),
    (journey) => [
      { type: 'sitting', id: newId(), set: sitting },
      ...addBag(journey, newId(), { label: 'Coats', destination: 'donate', leaveBy: today }),
      ...addFarewell(journey, { id: newId(), line: 'Thank you, old kettle', madeAt: at }),
      {
        type: 'checkUp',
        id: newId(),
        set: { categoryId: categoryOf(journey, 'books').id, dueDate: today, answer: 'stillTidy' },
      },
    ],
  ];
}
