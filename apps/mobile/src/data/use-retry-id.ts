import { useState } from 'react';
import { newId } from '@/platform/ids';
import type { Submission } from './use-form';

/**
 * Gives the id for what a form makes. A try whose reply was lost may have arrived, so the id stays
 * the same while the form is open, and also when it is opened again and sent with the same values.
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
