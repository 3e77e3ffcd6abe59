import type { Destination } from '../choices.ts';
import { addDays, type Day } from '../days.ts';
import type { Bag, Journey } from '../journey.ts';
import type { Edit } from '../records.ts';
import { cleanText, textRules } from '../text.ts';

/** What the user chooses about a bag. */
export type BagDetails = Pick<Bag, 'label' | 'destination' | 'leaveBy'>;

/** What a bag asks of the user: nothing yet, to leave, to be donated unsold, or a review. */
export type BagStep = 'wait' | 'leave' | 'donateUnsold' | 'review';

const DAYS_TO_LEAVE: Record<Destination, number> = {
  donate: 7,
  sell: 30,
  give: 7,
  recycle: 7,
  bin: 3,
  notSure: 90,
};

export function suggestedLeaveBy(destination: Destination, today: Day): Day {
  return addDays(today, DAYS_TO_LEAVE[destination]);
}

/** Those still in the home, soonest first. */
export function waitingBags({ bags }: Pick<Journey, 'bags'>): Bag[] {
  return bags
    .filter(({ goneAt }) => goneAt === null)
    .sort((a, b) => Date.parse(a.leaveBy) - Date.parse(b.leaveBy));
}

/** The latest to leave comes first. */
export function goneBags({ bags }: Pick<Journey, 'bags'>): (Bag & { goneAt: string })[] {
  return bags
    .flatMap(({ goneAt, ...bag }) => (goneAt === null ? [] : [{ ...bag, goneAt }]))
    .sort((a, b) => Date.parse(b.goneAt) - Date.parse(a.goneAt));
}

export function bagStep({ destination, leaveBy }: BagDetails, today: Day): BagStep {
  if (today < leaveBy) return 'wait';
  if (destination === 'notSure') return 'review';
  return destination === 'sell' ? 'donateUnsold' : 'leave';
}

export function addBag(journey: Pick<Journey, 'id'>, id: string, details: BagDetails): Edit[] {
  const { destination, leaveBy } = details;
  const label = cleanText(textRules.bagLabel, details.label);
  return [{ type: 'bag', id, set: { planId: journey.id, label, destination, leaveBy } }];
}

/** Sets only what differs, so that another device's change to the other fields is kept. */
export function changeBag(bag: Bag, details: Partial<BagDetails>): Edit[] {
  const { destination = bag.destination, leaveBy = bag.leaveBy } = details;
  const label = cleanText(textRules.bagLabel, details.label ?? bag.label);
  const set = {
    ...(label !== bag.label && { label }),
    ...(destination !== bag.destination && { destination }),
    ...(leaveBy !== bag.leaveBy && { leaveBy }),
  };
  return Object.keys(set).length > 0 ? [{ type: 'bag', id: bag.id, set }] : [];
}

/** Null brings it back among those that wait. */
export function markBagGone({ id }: Pick<Bag, 'id'>, at: Date | null): Edit[] {
  return [{ type: 'bag', id, set: { goneAt: at && at.toISOString() } }];
}

export function deleteBag({ id }: Pick<Bag, 'id'>): Edit[] {
  return [{ type: 'bag', id, set: { deleted: true } }];
}
