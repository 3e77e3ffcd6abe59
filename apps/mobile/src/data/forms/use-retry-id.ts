import { useState } from 'react';
import { newId } from '@/platform/runtime/ids';
import type { Submission } from './use-form';

/**
 * Returns the id for the thing that a form creates. A try whose reply was lost may have arrived, so
 * the id stays the same while the form is open, and when it is reopened and sent with the same
 * values.
 */
export function useRetryId(): (submission: Submission<object>) => string {
  const [ownId] = useState(newId);
  return ({ values, attempt }) => {
    const tries = attempt<{ id: string; content: string }>();
    const [earlier, content] = [tries.read(), JSON.stringify(values)];
    const id = earlier?.content === content ? earlier.id : ownId;
    tries.write({ id, content });
    return id;
  };
}
