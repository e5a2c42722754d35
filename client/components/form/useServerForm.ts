import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { ApiError, describeError, type ErrorMessages } from '@/shared/api/errors';

interface ServerFormOptions<Values extends FieldValues, Input> {
  schema: ZodType<Input, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Sends the valid input and acts on the result. A rejection is shown in the form. */
  save: (input: Input) => Promise<unknown>;
  errorMessages?: ErrorMessages;
}

export type ServerForm<Values extends FieldValues, Input> = UseFormReturn<
  Values,
  unknown,
  Input
> & { submit: () => void };

/** Puts a 422 on its fields, and any other failure in FormError. */
function showServerError<Values extends FieldValues, Input>(
  form: UseFormReturn<Values, unknown, Input>,
  error: unknown,
  errorMessages?: ErrorMessages,
): void {
  const fieldErrors = (error instanceof ApiError ? error.fieldErrors : [])
    .map(({ field, message }) => ({
      name: field.replace(/\[(\d+)\]/g, '.$1') as Path<Values>,
      message,
    }))
    .filter(({ name }) => get(form.getValues(), name) !== undefined);
  fieldErrors.forEach(({ name, message }, index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0)
    form.setError('root', { message: describeError(error, errorMessages) });
}

/** A form that is checked by a domain schema and saved by one request at a time. */
export function useServerForm<Values extends FieldValues, Input>({
  schema,
  defaultValues,
  save,
  errorMessages,
}: ServerFormOptions<Values, Input>): ServerForm<Values, Input> {
  const form = useForm<Values, unknown, Input>({ resolver: zodResolver(schema), defaultValues });
  const isSubmitting = useRef(false);

  const submit = (): void => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    const saveInput = (input: Input): Promise<unknown> =>
      save(input).catch((error: unknown) => showServerError(form, error, errorMessages));
    void form
      .handleSubmit(saveInput)()
      .finally(() => (isSubmitting.current = false));
  };
  return { ...form, submit };
}
