import { useLingui } from '@lingui/react/macro';
import { use, useId } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputInstance, TextInputProps } from 'react-native';
import { formatCount } from '@/formats/numbers';
import { Text } from '../text';
import {
  maxTextScale,
  size,
  space,
  stroke,
  typography,
  useColors,
  useHasLargeText,
} from '../theme';
import { Field, useInputStyle } from './field';
import type { FieldWords } from './field';
import { Locked } from './locked';

export interface TextFieldProps extends FieldWords, TextInputProps {
  /** Shown as "12 of 80". Typing is never cut off at the limit: an error says so instead. */
  count?: { used: number; limit: number };
  ref?: Ref<TextInputInstance>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, count, style, ...input } = props;
  const { t } = useLingui();
  const colors = useColors();
  const messageId = useId();
  const readOnly = use(Locked) || input.readOnly;
  // A field cuts its placeholder short, so in large text it lies on top as words that wrap.
  const wraps = useHasLargeText() && input.placeholder !== undefined;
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
      <View style={styles.layers}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={maxTextScale}
          placeholderTextColor={wraps ? 'transparent' : colors.soft}
          selectionColor={colors.accent}
          style={[
            useInputStyle(invalid),
            styles.layer,
            { outlineColor: invalid ? colors.danger : colors.accent },
            input.multiline && styles.multiline,
            readOnly && { borderColor: colors.line },
            style,
          ]}
          {...described}
          {...input}
          readOnly={readOnly}
        />
        {wraps && (
          <Text
            aria-hidden
            variant="input"
            color="soft"
            style={[styles.layer, styles.placeholder, input.value !== '' && styles.unseen]}
          >
            {input.placeholder}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row' },
  layer: { width: '100%' },
  placeholder: { marginStart: '-100%', padding: space.md + stroke.hairline, pointerEvents: 'none' },
  // It keeps its room, or the field would shrink at the first letter.
  unseen: { opacity: 0 },
  multiline: { ...typography.input, minHeight: size.textArea, textAlignVertical: 'top' },
});
