import { isDay } from '@tidy/domain';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@/formats/days';
import { formattingLocale } from '@/i18n';
import { DatePicker } from '@/platform/input/date-picker';
import { opacity, useColors, useScheme } from '../theme';
import { Field, useInputStyle } from './field';
import type { FieldWords } from './field';
import { Locked } from './locked';

interface DateFieldProps extends FieldWords {
  /** `YYYY-MM-DD`, or an empty string while what is typed in a browser is no real day. */
  value: string;
  onChange: (day: string) => void;
  onSubmit?: () => void;
}

export function DateField({ value, onChange, onSubmit, ...words }: DateFieldProps): ReactElement {
  const invalid = words.error !== undefined;
  const locked = use(Locked);
  return (
    <Field {...words}>
      <View style={locked && styles.locked}>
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
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none', opacity: opacity.disabled } });
