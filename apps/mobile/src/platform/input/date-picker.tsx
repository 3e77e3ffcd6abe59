import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay, localNoon } from '@tidy/domain';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';

export interface DatePickerProps {
  label: string;
  /** `YYYY-MM-DD`. A browser also reports half-typed and impossible days, as an empty string. */
  value: string;
  onChange: (day: string) => void;
  /** Enter, where the day is typed. */
  onSubmit?: () => void;
  /** The value in words, for where the platform has no field of its own. */
  spoken: string;
  /** Only iOS takes it. Android and browsers word their pickers as the device does. */
  locale: string;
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
  const { label, value, onChange, spoken, locale, scheme, accentColor, fieldStyle } = props;
  const picker = {
    mode: 'date' as const,
    value: localNoon(value),
    onValueChange: (_event: unknown, date: Date) => onChange(localDay(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        locale={locale}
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
      accessibilityValue={{ text: spoken }}
      onPress={() => DateTimePickerAndroid.open(picker)}
    >
      <Text style={fieldStyle}>{spoken}</Text>
    </Pressable>
  );
}
