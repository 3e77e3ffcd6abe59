import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';

export interface DatePickerProps {
  label: string;
  /** `YYYY-MM-DD`. A browser also reports half-typed and impossible days, as an empty string. */
  value: string;
  onChange: (day: string) => void;
  /** The value in words, for where the platform has no field of its own. */
  spoken: string;
  invalid: boolean;
  scheme: 'light' | 'dark';
  accentColor: string;
  fieldStyle: {
    minHeight: number;
    padding: number;
    borderWidth: number;
    borderRadius: number;
    borderColor: string;
    backgroundColor: string;
    color: string;
    fontSize: number;
  };
}

export function DatePicker(props: DatePickerProps): ReactElement {
  const { label, value, onChange, spoken, scheme, accentColor, fieldStyle } = props;
  const picker = {
    mode: 'date' as const,
    // Noon exists on every local day, whatever the clocks do.
    value: new Date(`${value}T12:00:00`),
    onValueChange: (_event: unknown, date: Date) => onChange(localDay(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant={scheme}
        accentColor={accentColor}
        style={{ alignSelf: 'flex-start', minHeight: fieldStyle.minHeight }}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={spoken}
      onPress={() => DateTimePickerAndroid.open(picker)}
    >
      <Text style={fieldStyle}>{spoken}</Text>
    </Pressable>
  );
}

function localDay(date: Date): string {
  const sameDayInUtc = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(sameDayInUtc).toISOString().slice(0, 10);
}
