import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import { describeWriteError, type ErrorMessages } from '../api/errors';

/** A write outside a form. A failure is shown as a toast, and nothing is retried. */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  errorMessages?: ErrorMessages,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onError: (error) => showToast(describeWriteError(error, errorMessages), 'danger'),
  });
}
