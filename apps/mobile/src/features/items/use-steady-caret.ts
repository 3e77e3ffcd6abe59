import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { SavedText } from './use-saved-text';

type CaretProps = Pick<
  TextInputProps,
  'selection' | 'onSelectionChange' | 'onChangeText' | 'onBlur'
>;

/** Keeps the caret at the user's own words when another device's arrive. A field would send it to the end. */
export function useSteadyCaret({ value, onChangeText }: SavedText['input']): CaretProps {
  const caret = useRef<number | null>(null);
  const known = useRef(value);
  const [selection, setSelection] = useState<CaretProps['selection']>();

  useLayoutEffect(() => {
    const [before, at] = [known.current, caret.current];
    known.current = value;
    if (before === value || at === null) return;
    const shift = value.startsWith(before.slice(0, at)) ? 0 : value.length - before.length;
    const start = Math.max(0, at + shift);
    caret.current = start;
    setSelection({ start, end: start });
  }, [value]);

  return {
    selection,
    onSelectionChange({ nativeEvent }) {
      caret.current = nativeEvent.selection.end;
      setSelection(undefined);
    },
    onChangeText(text) {
      known.current = text;
      setSelection(undefined);
      onChangeText(text);
    },
    onBlur() {
      caret.current = null;
    },
  };
}
