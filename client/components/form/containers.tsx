import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldError, type FieldValues } from 'react-hook-form';
import { Screen, type ScreenProps } from '@/components/layout';
import { Button, Notice, Sheet, useConfirmation, type SheetProps } from '@/components/ui';
import { useIsOnline } from '@/shared/connection/connectionStore';
import { FormError } from './fields';
import { DISCARD_QUESTION, useDiscardGuard } from './useDiscardGuard';
import type { ServerForm } from './useServerForm';

interface FormProps<Values extends FieldValues, Input> {
  form: ServerForm<Values, Input>;
  submitLabel?: string;
  isDestructive?: boolean;
}

/** The failure that belongs to no field, above the submit button. */
export function FormFooter<Values extends FieldValues, Input>({
  form,
  submitLabel = 'Save',
  isDestructive,
}: FormProps<Values, Input>): ReactNode {
  const { isSubmitting } = useFormState();
  return (
    <>
      <FormError />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'main'}
        isWrite
        isLoading={isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

/** A choice or a date takes no focus, so its error does not scroll into view. */
function UnfocusableFieldError(): ReactNode {
  const { root, ...fieldErrors } = useFormState().errors;
  const [firstError] = Object.values(fieldErrors) as (FieldError | undefined)[];
  if (!firstError?.message || firstError.ref?.focus) return null;
  return <Notice tone="danger" message="Not saved. Scroll the form to see why." />;
}

/** The guard is off during and after a save, so that `save` can navigate away. */
function DiscardGuard(): ReactNode {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState();
  return useDiscardGuard(isDirty && !isSubmitting && !isSubmitSuccessful);
}

/** A Screen around a form, with its submit button and a question before unsaved text is lost. */
export function FormScreen<Values extends FieldValues, Input>({
  children,
  footer,
  ...props
}: FormProps<Values, Input> & ScreenProps): ReactNode {
  return (
    <FormProvider {...props.form}>
      <Screen
        {...props}
        footer={
          <>
            <UnfocusableFieldError />
            <FormFooter {...props} />
            {footer}
          </>
        }
      >
        {children}
      </Screen>
      <DiscardGuard />
    </FormProvider>
  );
}

/** A sheet covers the screen's ConnectionBanner, so it says by itself why saving is disabled. */
function OfflineNotice(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Notice tone="warning" icon="wifi-off" message="You are offline. What you typed is kept." />
  );
}

/** The Sheet counterpart of FormScreen. */
export function FormSheet<Values extends FieldValues, Input>({
  children,
  footer,
  onClose,
  ...props
}: FormProps<Values, Input> & SheetProps): ReactNode {
  const { isDirty } = useFormState({ control: props.form.control });
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const requestClose = (): void =>
    isDirty ? requestConfirmation({ ...DISCARD_QUESTION, onConfirm: onClose }) : onClose();
  return (
    <FormProvider {...props.form}>
      <Sheet
        {...props}
        onClose={requestClose}
        footer={
          <>
            <OfflineNotice />
            <FormFooter {...props} />
            {footer}
          </>
        }
      >
        {children}
        {confirmationSheet}
      </Sheet>
    </FormProvider>
  );
}
