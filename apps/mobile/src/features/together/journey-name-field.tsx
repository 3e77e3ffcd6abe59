import { useLingui } from '@lingui/react/macro';
import { cleanText, textRules } from '@tidy/domain';
import type { ReactElement } from 'react';
import type { TextBinding } from '@/data/forms/use-form';
import { characterCount, textError } from '@/formats/input-errors';
import { TextField } from '@/ui';

const RULE = textRules.journeyName;

export const nameError = (typed: string): string | undefined =>
  typed.trim() === '' ? undefined : textError(RULE, typed);

export const nameFrom = (typed: string): string | null => cleanText(RULE, typed) || null;

interface JourneyNameFieldProps extends TextBinding {
  onSubmitEditing: () => void;
}

export function JourneyNameField(props: JourneyNameFieldProps): ReactElement {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Name (optional)`}
      placeholder={t`The new flat`}
      {...props}
      count={characterCount(RULE, props.value)}
    />
  );
}
