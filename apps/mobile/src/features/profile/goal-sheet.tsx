import { useLingui } from '@lingui/react/macro';
import type { Goal } from '@tidy/api';
import { cleanText, textRules } from '@tidy/domain';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useDraft } from '@/data/drafts';
import { useRequest } from '@/data/request';
import { communityFailure } from '@/features/community';
import { newId } from '@/platform/ids';
import { Button, characterCount, Sheet, textError, TextField } from '@/ui';
import { useGoalActions } from './use-goal-actions';

interface GoalSheetProps {
  /** The goal to reword. Without one, the sheet adds a goal. */
  goal?: Goal;
  onClose: () => void;
}

export function GoalSheet({ goal, onClose }: GoalSheetProps): ReactElement {
  const { t } = useLingui();
  const goals = useGoalActions();
  const request = useRequest(communityFailure);
  const field = useRef<TextInputInstance>(null);
  const [id] = useState(newId);
  const [typed, setTyped, discard] = useDraft(`goal.${goal?.id ?? 'new'}`, goal?.text);
  const [tried, setTried] = useState(false);
  const problem = textError(textRules.goal, typed);
  const { failure } = request;

  function submit(): void {
    setTried(true);
    if (problem) return;
    const text = cleanText(textRules.goal, typed);
    request.run(async () => {
      await (goal ? goals.reword(goal, text) : goals.add({ id, text, achieved: false }));
      discard();
      onClose();
    });
  }

  return (
    <Sheet
      title={goal ? t`Edit goal` : t`Add a goal`}
      onClose={onClose}
      onShow={() => field.current?.focus()}
    >
      <TextField
        ref={field}
        label={t`Goal`}
        placeholder={t`Have friends over without a rush to clear up`}
        value={typed}
        onChangeText={setTyped}
        error={(tried || typed.trim() !== '' ? problem : undefined) ?? failure}
        count={characterCount(textRules.goal, typed)}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      <Button label={goal ? t`Save` : t`Add`} busy={request.busy} onPress={submit} />
    </Sheet>
  );
}
