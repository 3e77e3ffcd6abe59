import { t } from '@lingui/core/macro';
import { tickItem, untickItem, type Item } from '@tidy/domain';
import { tapHaptic } from '@/platform/input/haptics';
import { itemTitle } from './checklist-text';
import { useChange } from './use-change';

/** Its function gives whether the change was saved. */
export function useSetDone(): (item: Item, done: boolean) => Promise<boolean> {
  const change = useChange();
  return (item, done) => {
    const title = itemTitle(item);
    tapHaptic();
    return done
      ? change(tickItem(item, new Date()), t`${title} done`)
      : change(untickItem(item), t`${title} reopened`);
  };
}
