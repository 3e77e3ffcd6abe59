import { EARLIEST_DAY, LATEST_DAY } from '@tidy/domain';
import type { ReactElement } from 'react';
import type { DatePickerProps } from './date-picker';

export function DatePicker(props: DatePickerProps): ReactElement {
  const { label, value, onChange, onSubmit, invalid, scheme, accentColor, fieldStyle } = props;
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={EARLIEST_DAY}
      max={LATEST_DAY}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => {
        if (event.key !== 'Enter' || !onSubmit) return;
        event.preventDefault();
        onSubmit();
      }}
      style={{
        ...fieldStyle,
        // Otherwise Safari on an iPhone ignores the width and height.
        appearance: 'none',
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        fontFamily: 'system-ui, sans-serif',
        colorScheme: scheme,
        outlineColor: accentColor,
      }}
    />
  );
}
