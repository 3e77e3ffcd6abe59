import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '@/platform/input/date-picker';
import { Text } from '../text';
import { radius, size, space, stroke, typography, useColors } from '../theme';

export interface FieldWords {
  label: string;
  hint?: string;
  /** Takes the hint's place, and is announced. */
  error?: string;
}

interface FieldProps extends FieldWords {
  count?: string;
  messageId?: string;
  children: ReactNode;
}

/** The label above an input, and its hint, error and count below. */
export function Field({
  label,
  hint,
  error,
  count,
  messageId,
  children,
}: FieldProps): ReactElement {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" color="soft" aria-hidden>
        {label}
      </Text>
      {children}
      {(message ?? count) !== undefined && (
        <View style={styles.below}>
          <Text
            // A new element, because screen readers announce an alert when it appears.
            key={error ? 'error' : 'hint'}
            id={messageId}
            role={error ? 'alert' : undefined}
            variant="small"
            color={error ? 'danger' : 'soft'}
            style={styles.message}
          >
            {message}
          </Text>
          <Text variant="small" color="soft">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

export function useInputStyle(invalid: boolean): DatePickerProps['fieldStyle'] {
  const colors = useColors();
  return {
    minHeight: size.control,
    padding: space.md,
    borderWidth: stroke.hairline,
    borderRadius: radius.control,
    borderColor: invalid ? colors.danger : colors.edge,
    backgroundColor: colors.card,
    color: colors.ink,
    fontSize: typography.input.fontSize,
  };
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  below: { flexDirection: 'row', gap: space.md },
  message: { flex: 1 },
});
