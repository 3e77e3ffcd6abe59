import { useLingui } from '@lingui/react/macro';
import { cleanText, textRules } from '@tidy/domain';
import type { ReactElement } from 'react';
import { characterCount, textError, TextField } from '@/ui';

const RULE = textRules.journeyName;

export const nameError = (typed: string): string | undefined =>
  typed.trim() === '' ? undefined : textError(RULE, typed);

export const nameFrom = (typed: string): string | null => cleanText(RULE, typed) || null;

interface JourneyNameFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function JourneyNameField(props: JourneyNameFieldProps): ReactElement {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Name (optional)`}
      placeholder={t`The new flat`}
      count={characterCount(RULE, props.value)}
      error={nameError(props.value)}
      {...props}
    />
  );
}
