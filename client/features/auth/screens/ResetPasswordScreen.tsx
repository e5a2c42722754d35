import { resetConfirmationSchema, resetRequestSchema } from '@turnwell/domain/inputs';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen, useServerForm } from '@/components/form';
import { goToTab } from '@/components/layout';
import { Button, Card, Notice, showToast } from '@/components/ui';
import { AccessCodeFields, type AccessCodeParams } from '../components/AccessCodeFields';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { SignedInNotice } from '../components/SignedInNotice';
import { requestPasswordReset, resetPassword } from '../services/auth.service';

/** `step` is in the address because a phone may reload the page while its user reads the mail. */
type ResetParams = AccessCodeParams & { step?: 'sent' | 'code' };

function showStep(step: ResetParams['step'], email: string): void {
  router.setParams({ step, email, code: undefined });
}

function ResetRequestForm({ email = '' }: ResetParams): ReactNode {
  const form = useServerForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    save: (input) => requestPasswordReset(input).then(() => showStep('sent', input.email)),
  });
  return (
    <FormScreen form={form} title="Reset your password" submitLabel="Send code">
      <Card>
        <EmailField
          hint="We will e-mail you a code and a link."
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </Card>
      <Button
        label="I already have a code"
        variant="ghost"
        isCompact
        onPress={() => showStep('code', form.getValues('email'))}
      />
    </FormScreen>
  );
}

function NewPasswordForm({ email = '', code = '', step }: ResetParams): ReactNode {
  const form = useServerForm({
    schema: resetConfirmationSchema,
    defaultValues: { email, code, password: '' },
    save: async (input) => {
      const isSignedIn = await resetPassword(input);
      showToast('Password changed');
      goToTab(isSignedIn ? '/' : '/sign-in');
    },
  });
  return (
    <FormScreen form={form} title="Choose a new password" submitLabel="Save and sign in">
      <SignedInNotice />
      {step === 'sent' && (
        <Notice
          icon="mail"
          message="If this address has an account, a code is on its way. Check your spam folder too."
        />
      )}
      <Card>
        <AccessCodeFields nextFieldName="password" />
        <PasswordField isNew onSubmitEditing={form.submit} />
      </Card>
      <Button
        label="Get a new code"
        variant="ghost"
        isCompact
        onPress={() => showStep(undefined, form.getValues('email'))}
      />
    </FormScreen>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const params = useLocalSearchParams<ResetParams>();
  return params.code || params.step ? (
    <NewPasswordForm key={params.code} {...params} />
  ) : (
    <ResetRequestForm email={params.email} />
  );
}
