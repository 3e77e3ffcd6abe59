import { useEffect, type ReactElement, type RefObject } from 'react';
import { View, type ViewInstance, type ViewProps } from 'react-native';

const SORT_DELAY_MS = 50;
const awaitingSort = new WeakSet<HTMLElement>();

function sortCells(list: HTMLElement): void {
  const cells = [...list.children].filter((cell) => cell instanceof HTMLElement);
  const sorted = [...cells].sort((a, b) => a.offsetTop - b.offsetTop);
  if (sorted.every((cell, index) => cell === cells[index])) return;

  // Moving a cell would take the focus from it, so the others move around that one.
  const fixed = sorted.find((cell) => cell.contains(document.activeElement)) ?? sorted[0];
  if (!fixed) return;
  const place = sorted.indexOf(fixed);
  fixed.before(...sorted.slice(0, place));
  fixed.after(...sorted.slice(place + 1));
}

function sortSoon(list: HTMLElement): void {
  if (awaitingSort.has(list)) return;
  awaitingSort.add(list);
  setTimeout(() => {
    awaitingSort.delete(list);
    sortCells(list);
  }, SORT_DELAY_MS);
}

interface ListCellProps extends ViewProps {
  index: number;
  ref: RefObject<ViewInstance | null>;
}

/**
 * FlashList reuses cells without moving them in the document, whose order Tab and screen readers
 * follow. These cells put themselves back in the order in which they are seen.
 */
export function ListCell({ index, ref, ...props }: ListCellProps): ReactElement {
  useEffect(() => {
    const cell: unknown = ref.current;
    if (cell instanceof HTMLElement && cell.parentElement) sortSoon(cell.parentElement);
  }, [index, ref]);
  return <View ref={ref} {...props} />;
}
