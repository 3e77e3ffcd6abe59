import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { TextBinding } from '@/data/forms/use-form';
import { Stack, TextField } from '@/ui';
import { goalsAudience } from './goals-audience';

type FieldProps = ComponentProps<typeof TextField>;

export function NameField(
  props: TextBinding & Pick<FieldProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>,
): ReactElement {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Your name`}
      hint={t`What other members will call you.`}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

interface GoalFieldProps extends TextBinding, Pick<FieldProps, 'label' | 'placeholder'> {
  goalsPrivate: boolean;
  /** The switch that keeps the goal private. */
  children: ReactNode;
}

export function GoalField({ goalsPrivate, children, ...field }: GoalFieldProps): ReactElement {
  return (
    <Stack>
      <TextField hint={goalsAudience(goalsPrivate)} multiline {...field} />
      {children}
    </Stack>
  );
}
