import { useState } from 'react';
import { notSavedMessage } from './use-change';

interface EditFormNeeds {
  /** What keeps the form from being saved as it stands. */
  problem: string | undefined;
  /** Gives whether it was saved. */
  save: () => Promise<boolean>;
  onSaved: () => void;
}

interface EditForm {
  /** The last try met a problem, so even an untouched field may show its own. */
  refused: boolean;
  /** Shown in the sheet, since a toast would lie beneath it. */
  failure: string | undefined;
  submit: () => void;
}

/** A sheet's form that edits the journey. It saves once, however often it is submitted. */
export function useEditForm({ problem, save, onSaved }: EditFormNeeds): EditForm {
  const [attempt, setAttempt] = useState<'none' | 'refused' | 'saving' | 'failed'>('none');

  async function submit(): Promise<void> {
    if (attempt === 'saving') return;
    if (problem) return setAttempt('refused');
    setAttempt('saving');
    if (await save()) onSaved();
    else setAttempt('failed');
  }

  return {
    refused: attempt === 'refused',
    failure: attempt === 'failed' ? notSavedMessage() : undefined,
    submit: () => void submit(),
  };
}
