import { useLingui } from '@lingui/react/macro';
import type { Goal } from '@tidy/api';
import { cleanText, textRules } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { useRetryId } from '@/data/forms/use-retry-id';
import { useUser } from '@/data/session';
import { goalsAudience } from '@/features/accounts';
import { FormSheet, submitsOnEnter, TextField } from '@/ui';
import { profileFailure, requireSameAudience } from './same-audience';
import { useGoalActions } from './use-goal-actions';

interface GoalSheetProps {
  /** The goal to reword. Without one, the sheet adds a goal. */
  goal?: Goal;
  onClose: () => void;
}

export function GoalSheet({ goal, onClose }: GoalSheetProps): ReactElement {
  const { t } = useLingui();
  const goals = useGoalActions();
  const { goalsPrivate } = useUser();
  const idFor = useRetryId();
  const form = useForm({
    draft: `goal.${goal?.id ?? 'new'}`,
    stored: { text: goal?.text ?? '' },
    rules: { text: textRules.goal },
    async send(submission) {
      const { changes } = submission;
      if (changes.text === undefined) return;
      const text = cleanText(textRules.goal, changes.text);
      await requireSameAudience();
      if (goal) return goals.reword(goal, text);
      return goals.add({ id: idFor(submission), text, achieved: false });
    },
    onSent: onClose,
    explain: profileFailure,
  });

  return (
    <FormSheet
      form={form}
      title={goal ? t`Edit goal` : t`Add a goal`}
      submitLabel={goal ? t`Save` : t`Add`}
      onClose={onClose}
      onShow={() => form.focus('text')}
    >
      <TextField
        label={t`Goal`}
        hint={goalsAudience(goalsPrivate)}
        placeholder={t`Have friends over without a rush to clear up`}
        {...form.text('text')}
        {...submitsOnEnter(form)}
      />
    </FormSheet>
  );
}
