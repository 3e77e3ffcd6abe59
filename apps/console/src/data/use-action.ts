import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '../ui/toast.tsx';
import { failureMessage } from './messages.ts';
import { queryClient } from './session.ts';

interface Options<Input, Result> {
  onDone?: (result: Result, input: Input) => void;
  /** A form shows its own error beside the field. Any other goes in a toast. */
  inForm?: boolean;
}

/** A change on the server, after which whatever is on screen is read again. */
export function useAction<Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
  { onDone, inForm }: Options<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess: (result, input) => onDone?.(result, input),
    onError: (error) => {
      if (!inForm) showToast(failureMessage(error));
    },
    onSettled: () => queryClient.invalidateQueries(),
  });
}
