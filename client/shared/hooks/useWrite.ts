import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import { describeError, type ErrorMessages } from '../api/errors';

// Without a response, the write may still have been committed.
const UNKNOWN_OUTCOME =
  'The server did not answer, so this may or may not have been saved. Check before you try again.';
const NO_RESPONSE_MESSAGES = { network_error: UNKNOWN_OUTCOME, timeout: UNKNOWN_OUTCOME };

/** A write outside a form. A failure is shown as a toast, and nothing is retried. */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  errorMessages?: ErrorMessages,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onError: (error) =>
      showToast(describeError(error, { ...NO_RESPONSE_MESSAGES, ...errorMessages }), 'danger'),
  });
}
