import { plural, t } from '@lingui/core/macro';
import type { Journey } from '@tidy/domain';
import { totalsOf } from '@tidy/domain/looking-back';
import { formatCount } from '@/formats/numbers';
import { formatMinutes } from '@/formats/times';
import type { Figure } from '@/ui/figures';

/** From here on, the minutes only make the figure harder to read. */
const LONG_MINUTES = 600;

/** Only what has happened: a zero would read as a reproach. */
export function journeyFigures(journey: Journey): Figure[] {
  const { itemsDone, letGo, minutes, bagsGone } = totalsOf(journey);
  const figure = (amount: number, label: string, value = formatCount(amount)): Figure[] =>
    amount > 0 ? [{ value, label }] : [];
  const spent = minutes < LONG_MINUTES ? minutes : Math.round(minutes / 60) * 60;
  return [
    ...figure(itemsDone, plural(itemsDone, { one: 'Item done', other: 'Items done' })),
    ...figure(letGo, plural(letGo, { one: 'Thing let go', other: 'Things let go' })),
    ...figure(minutes, t`Time spent`, formatMinutes(spent)),
    ...figure(bagsGone, plural(bagsGone, { one: 'Bag gone', other: 'Bags gone' })),
  ];
}
