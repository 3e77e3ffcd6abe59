import { useLingui } from '@lingui/react/macro';
import { textRules } from '@tidy/domain';
import type { ComponentProps, ReactElement } from 'react';
import { characterCount, RowGroup, Stack, TextField } from '@/ui';
import { SwitchRow } from '@/ui/switch-row';
import { goalsAudience } from './goals-audience';

type FieldProps = ComponentProps<typeof TextField>;
type Typed = Pick<FieldProps, 'ref' | 'error' | 'onChangeText'> & { value: string };

export function NameField(
  props: Typed & Pick<FieldProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>,
): ReactElement {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Your name`}
      hint={t`What other members will call you.`}
      count={characterCount(textRules.displayName, props.value)}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

interface GoalFieldProps extends Typed, Pick<FieldProps, 'label' | 'placeholder'> {
  /** The switch that keeps the goal private. */
  privacy: Omit<ComponentProps<typeof SwitchRow>, 'icon'>;
}

export function GoalField({ privacy, ...field }: GoalFieldProps): ReactElement {
  return (
    <Stack>
      <TextField
        hint={goalsAudience(privacy.on)}
        count={characterCount(textRules.idealLifeGoal, field.value)}
        multiline
        {...field}
      />
      <RowGroup>
        <SwitchRow icon="lock" {...privacy} />
      </RowGroup>
    </Stack>
  );
}
