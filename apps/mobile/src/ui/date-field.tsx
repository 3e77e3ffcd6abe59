import { isDay } from '@tidy/domain';
import type { ReactElement } from 'react';
import { formattingLocale } from '@/i18n';
import { DatePicker } from '@/platform/date-picker';
import { formatDay } from './day-format';
import { Field, useInputStyle } from './field';
import type { FieldWords } from './field';
import { useColors, useScheme } from './theme';

interface DateFieldProps extends FieldWords {
  /** `YYYY-MM-DD`, or an empty string while what is typed in a browser is no real day. */
  value: string;
  onChange: (day: string) => void;
  onSubmit?: () => void;
}

export function DateField({ value, onChange, onSubmit, ...words }: DateFieldProps): ReactElement {
  const invalid = words.error !== undefined;
  return (
    <Field {...words}>
      <DatePicker
        label={words.label}
        value={value}
        onChange={onChange}
        onSubmit={onSubmit}
        spoken={isDay(value) ? formatDay(value, 'full') : ''}
        locale={formattingLocale()}
        invalid={invalid}
        scheme={useScheme()}
        accentColor={useColors().accent}
        fieldStyle={useInputStyle(invalid)}
      />
    </Field>
  );
}
