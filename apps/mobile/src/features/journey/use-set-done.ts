import { t } from '@lingui/core/macro';
import { tickItem, untickItem, type Item } from '@tidy/domain';
import { tapHaptic } from '@/platform/haptics';
import { itemTitle } from './checklist-text';
import { useChange } from './use-change';

export function useSetDone(): (item: Item, done: boolean) => void {
  const change = useChange();
  return (item, done) => {
    const title = itemTitle(item);
    tapHaptic();
    void (done
      ? change(tickItem(item, new Date()), t`${title} done`)
      : change(untickItem(item), t`${title} reopened`));
  };
}
