import { addFarewell, findFarewell } from '../finishing/farewells.ts';
import type { Journey } from '../journey.ts';
import { findCategory } from '../journey-queries.ts';
import type { Edit, EditOf } from '../records.ts';
import { idsOn, scheduledDay } from '../schedule.ts';
import { basedOn } from '../record-types/text-fields.ts';
import { carryChecklist, type CarryOver } from './checklist.ts';
import { lostText, type LostText } from './lost-texts.ts';

export { successorOf } from './successor.ts';

/** A plan that was made for the new journey stands. */
function planChanges(
  { pace, finishDate, weekdays, pause, earlierPauses, schedule }: Journey,
  present: Journey,
  itemIds: ReadonlyMap<string, string>,
): EditOf<'plan'>['set'] {
  if (!schedule || present.schedule) return {};
  const days = schedule.days.map((each) =>
    scheduledDay(
      each.day,
      idsOn(each).flatMap((id) => itemIds.get(id) ?? []),
    ),
  );
  return { pace, finishDate, weekdays, pause, earlierPauses, schedule: { ...schedule, days } };
}

function choiceChanges(
  { komonoAnswers, checkUpsOn }: Journey,
  now: Journey,
): EditOf<'plan'>['set'] {
  return {
    ...(komonoAnswers && !now.komonoAnswers && { komonoAnswers }),
    ...(!checkUpsOn && now.checkUpsOn && { checkUpsOn }),
  };
}

function missingCheckUps(earlier: Journey, present: Journey): Edit[] {
  const there = new Set(present.checkUps.map(({ id }) => id));
  return earlier.checkUps.flatMap(({ id, ...checkUp }): Edit[] => {
    const was = earlier.categories.find((category) => category.id === checkUp.categoryId);
    const now = was && findCategory(present, was.kind);
    if (!now || there.has(id)) return [];
    return [{ type: 'checkUp', id, set: { ...checkUp, categoryId: now.id } }];
  });
}

function missingBags(earlier: Journey, present: Journey): Edit[] {
  const there = new Set(present.bags.map(({ id }) => id));
  return earlier.bags
    .filter(({ id }) => !there.has(id))
    .map(({ id, ...bag }) => ({
      type: 'bag',
      id,
      set: { ...bag, planId: present.id },
      base: { label: '' },
    }));
}

function missingSittings(
  earlier: Journey,
  present: Journey,
  itemIds: ReadonlyMap<string, string>,
): Edit[] {
  const carried = new Set(present.sittings.map(({ id }) => id));
  return earlier.sittings.flatMap(({ id, ...sitting }): Edit[] => {
    const itemId = itemIds.get(sitting.itemId);
    return itemId && !carried.has(id) ? [{ type: 'sitting', id, set: { ...sitting, itemId } }] : [];
  });
}

function missingFarewells(earlier: Journey, present: Journey): Edit[] {
  return earlier.farewells
    .filter(({ id }) => !findFarewell(present, id))
    .flatMap((farewell) => basedOn(addFarewell(present, farewell), { line: '' }));
}

function lostLabelsAndLines({ bags, farewells }: Journey, present: Journey): LostText[] {
  const labels = bags.flatMap((was) => {
    const now = present.bags.find(({ id }) => id === was.id);
    return lostText({ type: 'bag', id: was.id, set: {} }, 'label', was, now);
  });
  const lines = farewells.flatMap((was) =>
    lostText({ type: 'farewell', id: was.id, set: {} }, 'line', was, findFarewell(present, was.id)),
  );
  return [...labels, ...lines];
}

/**
 * The edits that bring the work of a journey that the server has lost into a new one. They undo
 * no tick or text of the new journey, so a second device can do the same later.
 */
export function carryOver(earlier: Journey, present: Journey): CarryOver {
  const { edits: checklist, itemIds, lostTexts } = carryChecklist(earlier, present);
  const set = { ...planChanges(earlier, present, itemIds), ...choiceChanges(earlier, present) };
  const edits: Edit[] = [
    ...checklist,
    { type: 'plan', id: present.id, set },
    ...missingBags(earlier, present),
    ...missingCheckUps(earlier, present),
    ...missingFarewells(earlier, present),
    ...missingSittings(earlier, present, itemIds),
  ];
  return {
    edits: edits.filter((edit) => Object.keys(edit.set).length > 0),
    itemIds,
    lostTexts: [...lostTexts, ...lostLabelsAndLines(earlier, present)],
  };
}
