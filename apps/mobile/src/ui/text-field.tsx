import { useLingui } from '@lingui/react/macro';
import { useId } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputInstance, TextInputProps } from 'react-native';
import { Field, useInputStyle } from './field';
import type { FieldWords } from './field';
import { formatCount } from './number-format';
import { maxTextScale, size, typography, useColors } from './theme';

interface TextFieldProps extends FieldWords, TextInputProps {
  /** Shown as "12 of 80". Typing is never cut off at the limit: an error says so instead. */
  count?: { used: number; limit: number };
  ref?: Ref<TextInputInstance>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, count, style, ...input } = props;
  const { t } = useLingui();
  const colors = useColors();
  const messageId = useId();
  const invalid = error !== undefined;
  const described = { 'aria-invalid': invalid, 'aria-describedby': (error ?? hint) && messageId };
  const [used, limit] = count ? [count.used, count.limit].map(formatCount) : [];
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      count={count && t`${used} of ${limit}`}
      messageId={messageId}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={maxTextScale}
        placeholderTextColor={colors.soft}
        selectionColor={colors.accent}
        style={[
          useInputStyle(invalid),
          { outlineColor: invalid ? colors.danger : colors.accent },
          input.multiline && styles.multiline,
          input.readOnly && { borderColor: colors.line },
          style,
        ]}
        {...described}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { ...typography.input, minHeight: size.textArea, textAlignVertical: 'top' },
});
