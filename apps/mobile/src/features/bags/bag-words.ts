import { t } from '@lingui/core/macro';
import type { Day, Destination } from '@tidy/domain';
import type { BagDetails } from '@tidy/domain/bags';
import { spokenDay } from '@/formats/days';

export function destinationName(destination: Destination): string {
  return {
    donate: t`Donate`,
    sell: t`Sell`,
    give: t`Give away`,
    recycle: t`Recycle`,
    bin: t`Bin`,
    notSure: t`Not sure`,
  }[destination];
}

/** What a bag is called while it has no label. */
function plainBagName(destination: Destination): string {
  return {
    donate: t`Things to donate`,
    sell: t`Things to sell`,
    give: t`Things to give away`,
    recycle: t`Things to recycle`,
    bin: t`Things for the bin`,
    notSure: t`The “not sure” box`,
  }[destination];
}

export function bagName({ label, destination }: Omit<BagDetails, 'leaveBy'>): string {
  return label || plainBagName(destination);
}

export function leaveByPhrase({ destination, leaveBy }: BagDetails, today: Day): string {
  const day = spokenDay(leaveBy, today);
  if (leaveBy < today) return t`Waiting since ${day}`;
  return destination === 'notSure' ? t`Next look: ${day}` : t`Leaves by ${day}`;
}

export function bagSummary(bag: BagDetails, today: Day): string {
  return `${bagName(bag)} · ${leaveByPhrase(bag, today)}`;
}
