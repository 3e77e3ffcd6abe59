import type { Edit } from '@tidy/domain';
import { useForm, type Form, type FormOptions, type Submission } from '@/data/forms/use-form';
import { mayMake, NotAllowedError, useRole } from '@/data/journeys';
import { editFailureMessage, useChange } from '@/features/journeys';

interface EditFormOptions<Values> extends Omit<FormOptions<Values>, 'send' | 'explain'> {
  /** With no edits, the form closes without a word. */
  toEdits: (values: Values, submission: Submission<Values>) => Edit[];
  confirmation: (values: Values) => string;
}

/** A form that edits the journey, and confirms that with Undo in a toast. */
export function useEditForm<Values extends object>(options: EditFormOptions<Values>): Form<Values> {
  const change = useChange();
  const role = useRole();
  return useForm({
    ...options,
    async send(submission) {
      const { values } = submission;
      const edits = options.toEdits(values, submission);
      if (edits.length === 0) return;
      // The role may have changed while the form was open.
      if (!mayMake(role, edits)) throw new NotAllowedError();
      if (!(await change(edits, options.confirmation(values)))) throw new Error('Not stored.');
    },
    explain: editFailureMessage,
  });
}
